import { type Check, TENDER_ZONES, timeLeft } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { strings } from "@/constants/strings";
import { colors } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";
import { formatWallTime } from "@/utils/dates";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  check: Pick<Check, "country" | "submissionDeadline" | "deadlineDayStartsAt">;
}

/** The days left, with the exact time in the tender country beside them. */
export function Deadline({ check }: Props): ReactElement {
  const { common } = strings;
  const now = useNow();
  const left = timeLeft(check, now);
  const passed = left.kind === "passed";
  const calm = passed ? "muted" : "ink";
  const final = passed ? common.deadlinePassed : common.dueToday;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0.5">
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon
          name="clock"
          size={14}
          color={colors[left.urgent ? "accent" : calm]}
        />
        <Text
          variant="smallStrong"
          tone={left.urgent ? "accent" : calm}
          className="shrink"
        >
          {left.kind === "days" ? common.daysLeft(left.days) : final}
        </Text>
      </View>
      <Text variant="caption" tone="muted" className="max-w-full">
        {common.deadlineAt(
          formatWallTime(check.submissionDeadline, now),
          TENDER_ZONES[check.country].city,
        )}
      </Text>
    </View>
  );
}
