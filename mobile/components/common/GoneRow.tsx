import type { ReactElement } from "react";
import { View } from "react-native";
import { Caption, Text } from "./Text";

interface Props {
  /** Why it is gone. */
  title: string;
  /** What stood here, where that is still known. */
  name?: string;
  /** Of what stood here, with its gaps. */
  height: number | undefined;
  /** The gaps, as padding. */
  className: string;
}

/** Keeps the place of a row that has left a held list. It does nothing when tapped. */
export function GoneRow({
  title,
  name,
  height,
  className,
}: Props): ReactElement {
  return (
    <View className={className} style={{ minHeight: height }}>
      <View className="grow justify-center rounded-2xl border border-outline/60 border-dashed px-4 py-1">
        <Text variant="smallStrong" tone="muted" className="text-center">
          {title}
        </Text>
        {name && (
          <Caption numberOfLines={1} className="text-center">
            {name}
          </Caption>
        )}
      </View>
    </View>
  );
}
