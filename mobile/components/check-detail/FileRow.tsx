import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { type IconName, IconTile } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import type { Tone } from "@/constants/theme";

interface Props {
  name: string;
  hint: string;
  icon?: IconName;
  tone?: Tone;
  action?: ReactNode;
  /** Under the hint. */
  children?: ReactNode;
}

/** Denser than a Row, since file names run long and come by the dozen. */
export function FileRow({
  name,
  hint,
  icon = /\.(jpe?g|png)$/i.test(name) ? "image" : "file-text",
  tone,
  action,
  children,
}: Props): ReactElement {
  return (
    <View
      className={`min-h-16 flex-row items-center gap-3 py-2.5 pl-4 ${action ? "pr-1.5" : "pr-4"}`}
    >
      <IconTile name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="smallStrong">{name}</Text>
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
        {children}
      </View>
      {action}
    </View>
  );
}
