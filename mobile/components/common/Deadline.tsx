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
import { PinnedText } from "./PinnedText";
import { Caption, Text } from "./Text";

interface Countdown {
  now: number;
  tone: "muted" | "accent" | "ink";
  days: string;
  /** In the last 48 hours. */
  hours: string | undefined;
}

function useCountdown(check: Check): Countdown {
  const { common } = useWords();
  const now = useNow();
  const left = timeLeft(check, now);
  const over = isOver(check, now);
  const count = over ? undefined : hoursLeft(check, now);
  const final =
    left.kind === "passed" ? common.deadlinePassed : common.dueToday;
  const lastHour = count === 0 ? common.lastHour : undefined;
  return {
    now,
    tone: over ? "muted" : left.urgent ? "accent" : "ink",
    days: left.kind === "days" ? common.daysLeft({ count: left.days }) : final,
    hours: count ? common.hoursLeft({ count }) : lastHour,
  };
}

/** The days left, with the exact time in the tender country beside them. */
export function Deadline({ check }: { check: Check }): ReactElement {
  const words = useWords();
  const { now, tone, days, hours } = useCountdown(check);
  const { submissionDeadline: at } = check;
  const tenderTime = words.terms.tenderTime[check.country];
  return (
    <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-0.5">
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon name="clock" size={14} color={colors[tone]} />
        <Text variant="smallStrong" tone={tone} className="shrink">
          {days}
        </Text>
      </View>
      <View className="max-w-full pt-0.5">
        <Caption>
          {isDayBefore(check, now)
            ? words.common.deadlineTomorrow({
                time: tenderTime({ when: at.slice(11, 16) }),
              })
            : tenderTime({ when: formatWallTime(words, at, now) })}
        </Caption>
        {hours !== undefined && (
          <Text variant="captionStrong" tone="accent">
            {hours}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The same in one line that never scrolls away, with the hours in place of the days. It wraps rather than be cut. */
export function DeadlineLine({ check }: { check: Check }): ReactElement {
  const words = useWords();
  const { common } = words;
  const { now, tone, days, hours } = useCountdown(check);
  const { submissionDeadline: at } = check;
  const time = at.slice(11, 16);
  const when = isDayBefore(check, now)
    ? common.deadlineTomorrow({ time })
    : timeLeft(check, now).kind === "today"
      ? common.deadlineToday({ time })
      : formatWallTime(words, at, now, "day");
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <PinnedText variant="captionStrong" tone={tone}>
        {hours ?? days}
      </PinnedText>
      <PinnedText variant="caption" tone="muted">
        {common.timeIn({ when, country: words.terms.countries[check.country] })}
      </PinnedText>
    </View>
  );
}
