import type { ReactElement } from "react";
import { View } from "react-native";
import { TONES, type Tone } from "@/constants/theme";
import { Icon, type IconName } from "./Icon";
import { PinnedText } from "./PinnedText";
import { Tappable } from "./Tappable";

export interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; repeats?: boolean };
}

/** News that arrives by itself. It goes under the content (`Screen`'s `notice`), where it moves no row. */
export function Notice({
  icon,
  title,
  message,
  tone = "neutral",
  action,
}: NoticeProps): ReactElement {
  const { tint, color } = TONES[tone];
  return (
    <View
      role="status"
      className={`mx-4 my-1.5 min-h-11 flex-row items-center gap-3 rounded-2xl pl-4 ${tint}`}
    >
      <Icon name={icon} size={16} color={color} />
      {/* The action goes under the text when it would leave the text too little room. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="shrink grow basis-40 py-2 pr-1">
          <PinnedText
            variant="smallStrong"
            tone={tone === "neutral" ? "ink" : tone}
          >
            {title}
          </PinnedText>
          {message ? (
            <PinnedText variant="caption">{message}</PinnedText>
          ) : null}
        </View>
        {action && (
          <Tappable
            role="button"
            onPress={action.onPress}
            repeats={action.repeats}
            className="min-h-11 justify-center pr-4 active:opacity-60"
          >
            <PinnedText variant="smallStrong" className="underline">
              {action.label}
            </PinnedText>
          </Tappable>
        )}
      </View>
    </View>
  );
}
