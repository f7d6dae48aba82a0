import {
  type Check,
  hoursLeft,
  isDayBefore,
  isOver,
  timeLeft,
} from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { colors } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";
import { useWords } from "@/hooks/useWords";
import { formatWallTime } from "@/utils/dates";
import { Icon } from "./Icon";
import { Caption, Text } from "./Text";

/** The days left, with the exact time in the tender country beside them. */
export function Deadline({ check }: { check: Check }): ReactElement {
  const words = useWords();
  const { common } = words;
  const now = useNow();
  const left = timeLeft(check, now);
  const passed = left.kind === "passed";
  const over = isOver(check, now);
  const tone = over ? "muted" : left.urgent ? "accent" : "ink";
  const hours = over ? undefined : hoursLeft(check, now);
  const { submissionDeadline: at } = check;
  const tenderTime = words.terms.tenderTime[check.country];
  const final = passed ? common.deadlinePassed : common.dueToday;
  return (
    <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-0.5">
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon name="clock" size={14} color={colors[tone]} />
        <Text variant="smallStrong" tone={tone} className="shrink">
          {left.kind === "days" ? common.daysLeft({ count: left.days }) : final}
        </Text>
      </View>
      <View className="max-w-full pt-0.5">
        <Caption>
          {isDayBefore(check, now)
            ? common.deadlineTomorrow({
                time: tenderTime({ when: at.slice(11, 16) }),
              })
            : tenderTime({ when: formatWallTime(words, at, now) })}
        </Caption>
        {hours !== undefined && (
          <Text variant="captionStrong" tone="accent">
            {hours > 0 ? common.hoursLeft({ count: hours }) : common.lastHour}
          </Text>
        )}
      </View>
    </View>
  );
}
