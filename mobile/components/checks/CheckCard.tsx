import type { Check } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Card, Divider } from "@/components/common/Card";
import { Deadline } from "@/components/common/Deadline";
import { Text } from "@/components/common/Text";
import { StatusChip } from "./StatusChip";

interface Props {
  check: Check;
  onPress?: () => void;
}

export function CheckCard({ check, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} className="gap-3">
      <StatusChip status={check.status} />
      <Text variant="label" numberOfLines={3}>
        {check.tenderTitle}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={2}>
        {check.authority}
      </Text>
      <Divider />
      <Deadline check={check} />
    </Card>
  );
}
