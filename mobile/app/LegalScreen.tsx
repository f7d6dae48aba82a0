import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Screen } from "@/components/common/Screen";
import { Text } from "@/components/common/Text";
import { SupportGroup } from "@/components/support/SupportGroup";
import type { ScreenProps } from "@/constants/routes";
import { useLargeText } from "@/hooks/useLargeText";
import { useWords } from "@/hooks/useWords";

interface SectionProps {
  heading: string;
  body: string;
  points?: Record<string, string>;
}

function Section({ heading, body, points = {} }: SectionProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label" level={2}>
        {heading}
      </Text>
      <Text tone="muted" selectable>
        {body}
      </Text>
      {Object.values(points).map((point) => (
        <View key={point} className="flex-row gap-2 pt-1">
          <Text tone="muted" aria-hidden>
            •
          </Text>
          <Text tone="muted" selectable className="flex-1">
            {point}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function LegalScreen({ route }: ScreenProps<"Legal">): ReactElement {
  const words = useWords();
  const padding = useLargeText() ? "px-2 py-4" : "p-5";
  const { legal } = words;
  const { topic } = route.params;
  // On the web the topic comes from the address bar, where anything can be typed.
  const { title, sections } =
    legal[Object.hasOwn(legal, topic) ? topic : "terms"];
  return (
    <Screen title={title}>
      <SupportGroup title={words.support.legalHeading} />
      <Card flush className={`gap-5 ${padding}`}>
        {Object.values(sections).map((section) => (
          <Section key={section.heading} {...section} />
        ))}
      </Card>
    </Screen>
  );
}
