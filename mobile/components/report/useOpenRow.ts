import type { Finding, Report } from "@bidcheck/contract";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useShortcuts } from "@/hooks/useShortcuts";
import { useWide } from "@/hooks/useWide";
import { useWords } from "@/hooks/useWords";
import { isFinding, keyOf, type ListItem } from "@/services/reports/listItems";
import { bestMatch, beyondTab } from "@/services/reports/shown";
import { isSearching } from "@/services/reports/view";
import { focusNextOpenRow } from "./rowFocus";
import type { TabRoutes } from "./tabRoutes";

interface OpenRow {
  /** The number of the finding that is open beside the list. */
  current: number | undefined;
  open: (number: number) => void;
}

/** Opens a tab's findings: by a press, by the address and by the arrow keys. */
export function useOpenRow(
  report: Report,
  items: ListItem[],
  { route, navigation }: BottomTabScreenProps<TabRoutes>,
): OpenRow {
  const { checkId } = report;
  const words = useWords();
  const wide = useWide();
  const focused = useIsFocused();
  const named = route.params?.finding;
  const current = (wide && Number(named)) || undefined;

  const open = useCallback(
    (number: number | string) => {
      const finding = String(number);
      if (wide) navigation.setParams({ finding });
      else navigation.getParent()?.navigate("Finding", { checkId, finding });
    },
    [wide, navigation, checkId],
  );

  // A wide screen always has a finding open. On a narrow one, a named finding gets its own screen.
  const first = items.find(isFinding)?.number;
  useEffect(() => {
    if (!focused) return;
    // After the navigator's own effects, which on a page load would overwrite the change.
    const timer = setTimeout(() => {
      if (wide && !named && first) open(first);
      if (!wide && named) {
        navigation.setParams({ finding: undefined });
        open(named);
      }
    });
    return () => clearTimeout(timer);
  }, [focused, wide, named, first, open, navigation]);

  const neighbour = (direction: 1 | -1): Finding | undefined => {
    const place = items.findIndex((item) => keyOf(item) === current);
    if (place < 0 && isSearching(checkId)) return bestMatch(words, report);
    const ahead =
      direction === 1 || place < 0
        ? items.slice(place + 1)
        : items.slice(0, place).reverse();
    return (
      ahead.find(isFinding) ?? beyondTab(words, report, route.name, direction)
    );
  };
  const move = (direction: 1 | -1) => (): void => {
    const next = neighbour(direction);
    if (!next) return;
    focusNextOpenRow();
    navigation.navigate(next.category, { finding: String(next.number) });
  };
  const [down, up] = [move(1), move(-1)];
  useShortcuts(
    { ArrowDown: down, ArrowRight: down, ArrowUp: up, ArrowLeft: up },
    wide,
  );
  return { current, open };
}
