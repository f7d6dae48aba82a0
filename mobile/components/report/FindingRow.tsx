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
import { Pressable, View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { strings } from "@/constants/strings";
import { colors } from "@/constants/theme";
import { type TickState, useTick } from "@/hooks/useTick";
import { TickBox } from "./TickBox";

const RowContent = createContext<{ finding: Finding; tick: TickState } | null>(
  null,
);

function RowTick(): ReactElement | null {
  const row = use(RowContent);
  return (
    row && (
      <TickBox label={strings.report.tick(row.finding.title)} tick={row.tick} />
    )
  );
}

function RowText(): ReactElement | null {
  const row = use(RowContent);
  if (!row) return null;
  return (
    <>
      <Text
        variant="label"
        tone={row.tick.fixed ? "muted" : "ink"}
        numberOfLines={3}
      >
        {row.finding.title}
      </Text>
      <Text
        variant="small"
        tone="muted"
        numberOfLines={2}
      >{`${strings.report.page(row.finding.page)} · ${row.finding.documentName}`}</Text>
    </>
  );
}

interface Props {
  checkId: string;
  finding: Finding;
  onOpen: (number: number) => void;
}

/** Ticking changes colours only, so the row keeps its size and place. */
export const FindingRow = memo(function FindingRow({
  checkId,
  finding,
  onOpen,
}: Props): ReactElement {
  const tick = useTick(checkId, finding);
  const shownNumber = useRef(finding.number);
  useLayoutEffect(() => {
    shownNumber.current = finding.number;
  }, [finding.number]);

  // Drawn once. A tick, or a search that recycles the row, redraws only what reads the context.
  const frame = useMemo(
    () => (
      <Card flush className="mt-2.5 flex-row">
        <RowTick />
        <Pressable
          role="button"
          onPress={() => onOpen(shownNumber.current)}
          className="flex-1 justify-center gap-1 py-3.5 pr-8 active:opacity-60"
        >
          <RowText />
          <View className="absolute inset-y-0 right-2.5 justify-center">
            <Icon name="chevron-right" color={colors.outline} />
          </View>
        </Pressable>
      </Card>
    ),
    [onOpen],
  );
  return <RowContent value={{ finding, tick }}>{frame}</RowContent>;
});
