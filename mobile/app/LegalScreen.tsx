import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Screen } from "@/components/common/Screen";
import { Text } from "@/components/common/Text";
import { SupportGroup } from "@/components/support/SupportGroup";
import type { ScreenProps } from "@/constants/routes";
import { useLargeText } from "@/hooks/useLargeText";
import { useWords } from "@/hooks/useWords";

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
      <Card flush className={`gap-5 ${padding}`}>
        {Object.values(sections).map(({ heading, body }) => (
          <View key={heading} className="gap-1">
            <Text variant="label" level={2}>
              {heading}
            </Text>
            <Text tone="muted" selectable>
              {body}
            </Text>
          </View>
        ))}
      </Card>
      <SupportGroup title={words.support.legalHeading} />
    </Screen>
  );
}
