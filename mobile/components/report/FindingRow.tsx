import type { Finding } from "@bidcheck/contract";
import {
  createContext,
  memo,
  type ReactElement,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
} from "react";
import { View } from "react-native";
import { Card, LIFT } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { ChangeMark } from "@/components/correction/ChangeMark";
import { colors } from "@/constants/theme";
import { useLargeText } from "@/hooks/useLargeText";
import { type TickState, useTick } from "@/hooks/useTick";
import { useWords } from "@/hooks/useWords";
import { sourceOf } from "@/services/reports/place";
import { haptics } from "@/utils/haptics";
import { pressOnSpace } from "@/utils/pressOnSpace";
import { spoken } from "@/utils/spokenStates";
import { openRowRef } from "./rowFocus";

interface Look {
  /** A line of a laptop's list instead of a card. */
  dense: boolean;
  tabStop: boolean;
}

const RowContent = createContext<{ finding: Finding; tick: TickState } | null>(
  null,
);

const RING = { boxShadow: `0 0 0 1.5px ${colors.outline}` };
const CIRCLE = "h-6 w-6 items-center justify-center rounded-full border-2";
// Shared elements, so that a recycled row redraws its mark only when that differs.
const UNTICKED = <View className={`${CIRCLE} border-outline bg-paper`} />;
const TICKED = (
  <View className={`${CIRCLE} border-done bg-done`}>
    <Icon name="check" size={15} color={colors.paper} />
  </View>
);

function RowTick({ dense, tabStop }: Look): ReactElement | null {
  const words = useWords();
  const row = use(RowContent);
  if (!row) return null;
  const { finding, tick } = row;
  const { fixed } = tick;
  const waiting = tick.waitingSince !== undefined;
  const toggle = (): void => {
    haptics.press();
    tick.set(!fixed);
  };
  return (
    <Tappable
      {...spoken.checkbox(fixed)}
      aria-label={words.report.tick(finding)}
      accessibilityHint={waiting ? words.report.waiting : undefined}
      repeats
      onPress={toggle}
      tabIndex={tabStop ? 0 : -1}
      className={`items-center active:opacity-60 web:-outline-offset-2 ${dense ? "w-11 pt-2 pl-1" : "w-14 gap-1.5 rounded-2xl pt-3.5"}`}
      {...pressOnSpace(toggle)}
    >
      {fixed ? TICKED : UNTICKED}
      {waiting && <Icon name="upload-cloud" size={14} color={colors.muted} />}
    </Tappable>
  );
}

function RowText({ dense }: Pick<Look, "dense">): ReactElement | null {
  const words = useWords();
  const row = use(RowContent);
  const large = useLargeText();
  const lines = large ? 6 : 3;
  if (!row) return null;
  const small = dense || large;
  // Where it takes no height, so that a correction's mark moves no row. Large text leaves no such place.
  const mark = (place: string): ReactElement => (
    <ChangeMark finding={row.finding} className={place} />
  );
  return (
    <>
      {!dense && mark(large ? "self-start" : "absolute -top-2.5 right-3")}
      <Text
        variant={small ? "smallStrong" : "label"}
        tone={row.tick.fixed ? "muted" : "ink"}
        numberOfLines={dense ? 2 : lines}
      >
        {words.report.numbered(row.finding)}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text
          variant={small ? "caption" : "small"}
          tone="muted"
          numberOfLines={dense ? 1 : lines - 1}
          className="flex-1"
        >
          {sourceOf(words, row.finding)}
        </Text>
        {dense && mark("-mt-0.5 -mb-1.5")}
      </View>
    </>
  );
}

interface Props extends Look {
  /** It is open beside the list, or was the last one open over it. */
  current: boolean;
  checkId: string;
  finding: Finding;
  onOpen: (number: number) => void;
}

/** Ticking changes colours only, so the row keeps its size and place. */
export const FindingRow = memo(function FindingRow({
  checkId,
  finding,
  onOpen,
  dense,
  current,
  tabStop,
}: Props): ReactElement {
  const tick = useTick(checkId, finding);
  const shownNumber = useRef(finding.number);
  useLayoutEffect(() => {
    shownNumber.current = finding.number;
  }, [finding.number]);

  // Drawn once. A tick, or a search that recycles the row, redraws only what reads the context.
  const frame = useMemo(() => {
    const parts = (
      <>
        <RowTick dense={dense} tabStop={tabStop} />
        <Tappable
          ref={current ? openRowRef : undefined}
          role="button"
          aria-current={current || undefined}
          tabIndex={tabStop ? 0 : -1}
          repeats={dense}
          onPress={() => onOpen(shownNumber.current)}
          className={`flex-1 justify-center active:opacity-60 ${dense ? "gap-0.5 py-2.5 pr-3 pl-1.5 web:-outline-offset-2" : "gap-1 py-3.5 pr-8"}`}
        >
          <RowText dense={dense} />
          {!dense && (
            <View className="absolute inset-y-0 right-2.5 justify-center">
              <Icon name="chevron-right" color={colors.outline} />
            </View>
          )}
        </Tappable>
      </>
    );
    return dense ? (
      <View
        className={`flex-row border-b border-b-hairline border-l-[3px] ${current ? "border-l-ink bg-ink/5" : "border-l-transparent"}`}
      >
        {parts}
      </View>
    ) : (
      <Card flush className="mt-2.5 flex-row" style={current ? RING : LIFT}>
        {parts}
      </Card>
    );
  }, [onOpen, dense, current, tabStop]);
  return <RowContent value={{ finding, tick }}>{frame}</RowContent>;
});
