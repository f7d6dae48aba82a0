import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useWords } from "@/hooks/useWords";
import { toastStore } from "@/services/toast";
import { Text } from "./Text";

/** Above the tab bar and footers. */
const CLEARANCE = 112;

/** Shows what `showToast` is given. Mounted once, and never in the way of a tap. */
export function Toast(): ReactElement {
  const words = useWords();
  const message = useStore(toastStore).sentence?.(words);
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View
      role="status"
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + CLEARANCE, pointerEvents: "none" }}
    >
      {message && (
        <View className="max-w-form rounded-2xl bg-ink px-4 py-3">
          <Text variant="smallStrong" tone="paper">
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}
