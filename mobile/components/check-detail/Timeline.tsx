import type { CheckDetail, CheckStatus } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { STATUS_LOOKS } from "@/components/checks/CheckBadges";
import { Icon } from "@/components/common/Icon";
import { Group } from "@/components/common/Row";
import { Caption, Text } from "@/components/common/Text";
import { colors, TONES } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { formatDateTime } from "@/utils/dates";

const STEPS_AHEAD: Partial<Record<CheckStatus, CheckStatus[]>> = {
  waiting_for_documents: ["being_checked", "report_ready"],
  being_checked: ["report_ready"],
};

interface StepProps {
  status: CheckStatus;
  /** Missing for a step that is still ahead. */
  at?: string;
  current: boolean;
  last: boolean;
}

function Step({ status, at, current, last }: StepProps): ReactElement {
  const words = useWords();
  const text = words.checks;
  const { icon, tone } = STATUS_LOOKS[status];
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <View
          className={`h-6 w-6 items-center justify-center rounded-full ${at ? "bg-ink/10" : "border-2 border-hairline"}`}
          style={current ? { backgroundColor: TONES[tone].color } : undefined}
        >
          {at && (
            <Icon
              name={current ? icon : "check"}
              size={12}
              color={current ? colors.paper : colors.muted}
            />
          )}
        </View>
        {!last && <View className="w-0.5 flex-1 bg-hairline" />}
      </View>
      <View className={`flex-1 pt-0.5 ${last ? "" : "pb-3"}`}>
        <Text
          variant={current ? "smallStrong" : "small"}
          tone={at ? "ink" : "muted"}
        >
          {text.status[status]}
        </Text>
        <Caption>{at ? formatDateTime(words, at) : text.stepAhead}</Caption>
      </View>
    </View>
  );
}

export function Timeline({ check }: { check: CheckDetail }): ReactElement {
  const words = useWords();
  const ahead = (STEPS_AHEAD[check.status] ?? []).map((status) => ({ status }));
  const steps: Pick<StepProps, "status" | "at">[] = [
    ...check.timeline,
    ...ahead,
  ];
  return (
    <Group title={words.checks.timeline}>
      <View className="p-4">
        {steps.map((step, index) => (
          <Step
            key={`${step.status} ${step.at}`}
            {...step}
            current={index === check.timeline.length - 1}
            last={index === steps.length - 1}
          />
        ))}
      </View>
    </Group>
  );
}
