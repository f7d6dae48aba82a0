import type { Check } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Flag } from "./Flag";
import { StatusChip } from "./StatusChip";

export function CheckBadges({ check }: { check: Check }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <StatusChip status={check.status} />
      <Flag country={check.country} />
    </View>
  );
}
