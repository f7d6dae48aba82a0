import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { Tappable } from "./Tappable";

/** The faint shadow of everything white that lies on the canvas. */
export const LIFT = { boxShadow: "0 1px 4px rgba(32, 34, 44, 0.06)" };

interface Props extends ViewProps {
  onPress?: () => void;
  /** Leaves the padding to the content. */
  flush?: boolean;
}

export function Card({
  onPress,
  flush,
  className = "",
  ...rest
}: Props): ReactElement {
  const look = `rounded-2xl bg-paper ${flush ? "" : "p-4"} ${className}`;
  return onPress ? (
    <Tappable
      role="button"
      onPress={onPress}
      className={`${look} active:opacity-70`}
      style={LIFT}
      {...rest}
    />
  ) : (
    <View className={look} style={LIFT} {...rest} />
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-hairline" />;
}
