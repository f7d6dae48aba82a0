import type { Check } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CheckBadges } from "@/components/checks/CheckBadges";
import { Card, Divider } from "@/components/common/Card";
import { Deadline } from "@/components/common/Deadline";
import { Caption, Text } from "@/components/common/Text";
import { useWords } from "@/hooks/useWords";
import { formatWallTime } from "@/utils/dates";

/** Past this, a title in heading type would fill the screen. */
const LONG_TITLE = 120;

function Fact({ label, value }: Record<string, string>): ReactElement {
  return (
    <View>
      <Caption>{label}</Caption>
      <Text variant="small" selectable>
        {value}
      </Text>
    </View>
  );
}

export function TenderCard({ check }: { check: Check }): ReactElement {
  const words = useWords();
  const text = words.checks;
  const long = check.tenderTitle.length > LONG_TITLE;
  return (
    <Card className="gap-3">
      <CheckBadges check={check} />
      <Text variant={long ? "label" : "heading"} level={2} selectable>
        {check.tenderTitle}
      </Text>
      <Fact label={words.terms.authority} value={check.authority} />
      <Fact label={words.terms.tenderRef} value={check.tenderRef} />
      <Divider />
      <Deadline check={check} />
      {check.previousDeadline && (
        <Text variant="captionStrong" tone="waiting">
          {text.previousDeadline({
            when: words.terms.tenderTime[check.country]({
              when: formatWallTime(words, check.previousDeadline),
            }),
          })}
        </Text>
      )}
    </Card>
  );
}
