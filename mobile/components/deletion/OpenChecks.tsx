import { type Check, isUnfinished, sortByDeadline } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { OpenCounts } from "@/components/checks/OpenCounts";
import { Deadline } from "@/components/common/Deadline";
import { Group } from "@/components/common/Row";
import { Hint, Text } from "@/components/common/Text";
import { useNow } from "@/hooks/useNow";
import { useWords } from "@/hooks/useWords";

/** The checks that the bidder may still need: the work goes on, or there is a report and the deadline is ahead. */
export function OpenChecks({
  checks,
}: {
  checks: Check[];
}): ReactElement | null {
  const words = useWords();
  const text = words.deletion;
  const now = useNow();
  const open = sortByDeadline(checks, now).filter(
    ({ status, submissionDeadline }) =>
      isUnfinished(status) ||
      (status === "report_ready" && Date.parse(submissionDeadline) > now),
  );
  const unfinished = open.filter(({ status }) => isUnfinished(status)).length;
  if (open.length === 0) return null;
  return (
    <Group
      title={text.open}
      footnote={
        unfinished > 0 ? text.unfinished({ count: unfinished }) : undefined
      }
    >
      {open.map((check) => (
        <View key={check.id} className="gap-2 px-4 py-3">
          <View className="gap-0.5">
            <Text variant="label" numberOfLines={2}>
              {check.tenderTitle}
            </Text>
            <Hint>
              {text.standing({
                orderRef: check.orderRef,
                status: words.checks.status[check.status],
              })}
            </Hint>
          </View>
          {check.report && <OpenCounts check={check} />}
          <Deadline check={check} />
        </View>
      ))}
    </Group>
  );
}
