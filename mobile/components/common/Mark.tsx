import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { MARK } from "@/constants/mark";
import { colors } from "@/constants/theme";
import { LIFT } from "./Card";

/** The app's mark on a white tile. */
export function Mark(): ReactElement {
  return (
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
  );
}
