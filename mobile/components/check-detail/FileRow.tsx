import type { ReactElement, ReactNode } from "react";
import { Image, View } from "react-native";
import { type IconName, IconTile } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Caption, Text } from "@/components/common/Text";
import { colors, type Tone } from "@/constants/theme";
import { useLargeText } from "@/hooks/useLargeText";
import { useWords } from "@/hooks/useWords";

const THUMBNAIL = {
  width: 64,
  height: 64,
  borderRadius: 12,
  borderWidth: 1,
  borderColor: colors.hairline,
};

interface Props {
  name: string;
  hint: string;
  icon?: IconName;
  tone?: Tone;
  /** The address of a picture to show in the icon's place. */
  picture?: string;
  onOpen?: () => void;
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
  picture,
  onOpen,
  action,
  children,
}: Props): ReactElement {
  const words = useWords();
  const large = useLargeText();
  const layout = "min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pl-4";
  const content = (
    <>
      {picture ? (
        <Image
          accessible
          accessibilityLabel={words.upload.previewOf({ name })}
          source={{ uri: picture }}
          resizeMode="contain"
          style={THUMBNAIL}
        />
      ) : (
        !large && <IconTile name={icon} tone={tone} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="smallStrong">{name}</Text>
        <Caption>{hint}</Caption>
        {children}
      </View>
    </>
  );
  return (
    <View
      className={`flex-row items-center gap-3 ${action ? "pr-1.5" : "pr-4"}`}
    >
      {onOpen ? (
        <Tappable
          role="button"
          accessibilityHint={words.upload.openHint}
          onPress={onOpen}
          className={`${layout} active:opacity-60`}
        >
          {content}
        </Tappable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {action}
    </View>
  );
}
