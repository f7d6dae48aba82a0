import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "@/hooks/useWords";
import { IconButton } from "./IconButton";
import { PinnedText } from "./PinnedText";
import { Text } from "./Text";

export interface HeaderProps {
  title: string;
  /** The title is a tender's name, which may be of any length: it is smaller, and cut after two lines. */
  longTitle?: boolean;
  /** One line; what does not fit is cut. */
  subtitle?: string;
  /** False on the first screen of a stack. */
  back?: boolean;
  /** Icon buttons at the right. */
  action?: ReactNode;
}

export function Header({
  title,
  longTitle = false,
  subtitle,
  back = true,
  action,
}: HeaderProps): ReactElement {
  const words = useWords();
  const navigation = useNavigation();
  return (
    <View
      className={`flex-row items-center gap-3 px-4 ${longTitle ? "pt-3 pb-2" : "py-3"}`}
    >
      {back && (
        <IconButton
          icon="arrow-left"
          label={words.common.back}
          onPress={() => navigation.goBack()}
        />
      )}
      {/* It never scrolls away, so its text grows less than the content's. */}
      <View className="flex-1">
        <Text
          variant={longTitle ? "name" : "title"}
          level={1}
          maxFontSizeMultiplier={1.25}
          numberOfLines={longTitle ? 2 : undefined}
          className={
            longTitle
              ? "web:text-[min(1rem,20px)] web:leading-[1.25]"
              : "web:text-[min(1.5rem,30px)] web:leading-[1.3]"
          }
        >
          {title}
        </Text>
        {subtitle ? (
          <PinnedText variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </PinnedText>
        ) : null}
      </View>
      {action}
    </View>
  );
}
