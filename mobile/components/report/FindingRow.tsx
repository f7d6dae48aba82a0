import type { Finding } from "@bidcheck/contract";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { strings } from "@/constants/strings";
import { colors } from "@/constants/theme";
import { useTick } from "@/hooks/useTick";
import { TickBox } from "./TickBox";

interface Props {
  checkId: string;
  finding: Finding;
  onOpen: (findingId: string) => void;
}

// One element for all rows, so that a recycled row does not draw it again.
const CHEVRON = (
  <View className="absolute inset-y-0 right-2.5 justify-center">
    <Icon name="chevron-right" color={colors.outline} />
  </View>
);

/** Ticking changes colours only, so the row keeps its size and place. */
export const FindingRow = memo(function FindingRow({
  checkId,
  finding,
  onOpen,
}: Props): ReactElement {
  const text = strings.report;
  const tick = useTick(checkId, finding);
  return (
    <Card flush className="mt-2.5 flex-row">
      <TickBox label={text.tick(finding.title)} tick={tick} />
      <Pressable
        role="button"
        onPress={() => onOpen(finding.id)}
        className="flex-1 justify-center gap-1 py-3.5 pr-8 active:opacity-60"
      >
        <Text
          variant="label"
          tone={tick.fixed ? "muted" : "ink"}
          numberOfLines={3}
        >
          {finding.title}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {`${text.page(finding.page)} · ${finding.documentName}`}
        </Text>
        {CHEVRON}
      </Pressable>
    </Card>
  );
});
