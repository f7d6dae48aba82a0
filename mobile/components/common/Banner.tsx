import type { ReactElement } from "react";
import { View } from "react-native";
import { TONES } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Icon, type IconName } from "./Icon";
import type { NoticeProps } from "./Notice";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props extends Omit<NoticeProps, "icon"> {
  icon?: IconName;
  /** For news, such as a failure: screen readers speak it as it appears. */
  announce?: boolean;
}

export function Banner({
  title,
  message,
  icon = "info",
  tone = "neutral",
  action,
  announce = false,
}: Props): ReactElement {
  useAnnouncement(announce ? `${title} ${message ?? ""}`.trim() : undefined);
  const { tint, color } = TONES[tone];
  return (
    <View
      role={announce ? "alert" : undefined}
      className={`flex-row gap-3 rounded-2xl px-4 py-3 ${tint}`}
    >
      <View className="pt-0.5">
        <Icon name={icon} size={16} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="smallStrong" tone={tone === "neutral" ? "ink" : tone}>
          {title}
        </Text>
        {message ? <Text variant="small">{message}</Text> : null}
        {action && (
          <Tappable
            role="button"
            onPress={action.onPress}
            className="-mb-3 -mt-1 min-h-11 max-w-full justify-center self-start py-2 pr-4 active:opacity-60"
          >
            <Text variant="smallStrong" className="underline">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}
