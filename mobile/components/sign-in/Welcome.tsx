import type { ReactElement } from "react";
import { View } from "react-native";
import { Mark } from "@/components/common/Mark";
import { Text } from "@/components/common/Text";
import { strings } from "@/constants/strings";

export function Welcome(): ReactElement {
  return (
    <View className="items-center gap-2 pt-6 pb-4">
      <Mark />
      <Text
        variant="display"
        level={1}
        maxFontSizeMultiplier={2}
        className="max-w-full text-center"
      >
        {strings.common.appName}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {strings.signIn.tagline}
      </Text>
    </View>
  );
}
