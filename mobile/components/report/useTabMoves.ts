import type { Category, Report } from "@bidcheck/contract";
import {
  type NavigationHelpers,
  TabActions,
  type TabNavigationState,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useLastRead } from "@/hooks/useReportView";
import { useTapPause } from "@/hooks/useTapPause";
import { useWide } from "@/hooks/useWide";
import { useWords } from "@/hooks/useWords";
import { bestMatch, shownOn } from "@/services/reports/shown";
import { isSearching, setLastRead } from "@/services/reports/view";
import { focusNextOpenRow } from "./rowFocus";
import type { TabRoutes } from "./tabRoutes";

export interface Tabs {
  state: TabNavigationState<TabRoutes>;
  navigation: NavigationHelpers<TabRoutes>;
}

interface TabMoves {
  category: Category;
  /** The number of the finding that is open beside the list. */
  named: string | undefined;
  /** The tab has just changed by itself. */
  paused: boolean;
  chooseTab(category: Category): void;
  /** Opens the best match. False if the search has none. */
  leaveSearch(): boolean;
}

/** Which tab shows. It follows the finding that is being read, wherever a link, Next or a correction puts that. */
export function useTabMoves(
  report: Report,
  { state, navigation }: Tabs,
): TabMoves {
  const { checkId, findings } = report;
  const words = useWords();
  const wide = useWide();
  const { name: category = "rejection_risk", params } =
    state.routes[state.index] ?? {};
  const named = params?.finding;
  const lastRead = useLastRead(checkId);
  const read = wide
    ? findings.find(({ number }) => String(number) === named)
    : lastRead;

  const home = read?.category ?? category;
  const { paused, pause } = useTapPause();
  useEffect(() => {
    if (home === category) return;
    // After the navigator's own effects, which on a page load would overwrite the change.
    const timer = setTimeout(() => {
      // Unlike `navigate`, it leaves a finding's screen on top of the report.
      navigation.dispatch(
        TabActions.jumpTo(home, wide ? { finding: named } : undefined),
      );
      if (wide) pause();
    });
    return () => clearTimeout(timer);
  }, [home, category, wide, named, navigation, pause]);

  return {
    category,
    named,
    paused,
    chooseTab(tab) {
      setLastRead(checkId, undefined);
      if (tab === category) return;
      const before = state.routes.find(({ name }) => name === tab)?.params;
      const resumes =
        wide &&
        !isSearching(checkId) &&
        shownOn(words, report, [tab]).some(
          ({ number }) => String(number) === before?.finding,
        );
      navigation.navigate(tab, resumes ? before : undefined);
    },
    leaveSearch() {
      if (!isSearching(checkId)) return true;
      const match = bestMatch(words, report);
      if (match && match !== read) {
        focusNextOpenRow();
        navigation.navigate(match.category, { finding: String(match.number) });
      }
      return match !== undefined;
    },
  };
}
