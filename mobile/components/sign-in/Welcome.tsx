import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { LIFT } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { MARK } from "@/constants/mark";
import { strings } from "@/constants/strings";
import { colors } from "@/constants/theme";

export function Welcome(): ReactElement {
  return (
    <View className="items-center gap-2 pt-6 pb-4">
      <View aria-hidden className="mb-3 rounded-3xl bg-paper p-3" style={LIFT}>
        <Svg width={68} height={68} viewBox="0 0 96 96">
          <Path d={MARK.page} fill={colors.accent} />
          <Path d={MARK.fold} fill={colors.paper} opacity={0.35} />
          <Path
            d={MARK.strokes}
            fill="none"
            stroke={colors.paper}
            strokeWidth={MARK.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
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
