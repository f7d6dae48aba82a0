import type { ReactElement } from "react";
import { View } from "react-native";
import { Mark } from "@/components/common/Mark";
import { Text } from "@/components/common/Text";
import { useWords } from "@/hooks/useWords";

export function Welcome(): ReactElement {
  const words = useWords();
  return (
    <View className="items-center gap-2 pt-6 pb-4">
      <Mark />
      <Text
        variant="display"
        level={1}
        maxFontSizeMultiplier={2}
        className="max-w-full text-center"
      >
        {words.common.appName}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {words.signIn.tagline}
      </Text>
    </View>
  );
}
