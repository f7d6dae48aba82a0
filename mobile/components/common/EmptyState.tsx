import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { colors, TONES, type Tone } from "@/constants/theme";
import { useLargeText } from "@/hooks/useLargeText";
import { Icon, type IconName } from "./Icon";
import { Hint, Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** Two drawn sheets of a bid, with a badge that names the situation. */
export function EmptyState({
  icon,
  title,
  message,
  tone = "neutral",
  children,
}: Props): ReactElement {
  const { color } = TONES[tone];
  const margin = useLargeText() ? "" : "px-4";
  const sheet = { width: 64, height: 82, rx: 10, fill: colors.paper };
  return (
    <View className={`grow items-center justify-center gap-2 py-10 ${margin}`}>
      <View aria-hidden className="mb-3">
        <Svg width={160} height={140}>
          <Circle cx={80} cy={70} r={68} fill={color} opacity={0.07} />
          <Rect
            {...sheet}
            x={38}
            y={30}
            opacity={0.7}
            transform="rotate(-10 70 70)"
          />
          <Rect {...sheet} x={52} y={26} stroke={colors.hairline} />
          <Path
            d="M66 46h24M66 60h36M66 74h30M66 88h16"
            stroke={colors.hairline}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </Svg>
        <View
          className="absolute right-6 bottom-4 h-11 w-11 items-center justify-center rounded-full"
          style={{ backgroundColor: color }}
        >
          <Icon name={icon} size={20} color={colors.paper} />
        </View>
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Hint className="max-w-full text-center">{message}</Hint>
      ) : null}
      {children ? (
        <View className="mt-3 w-full max-w-64 gap-2">{children}</View>
      ) : null}
    </View>
  );
}
