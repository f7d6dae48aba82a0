import { type ReactElement, useSyncExternalStore } from "react";
import { AppState, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useWords } from "@/hooks/useWords";
import { Mark } from "./Mark";
import { Text } from "./Text";

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function isAway(): boolean {
  return ["inactive", "background"].includes(AppState.currentState);
}

/** Keeps bids out of the app switcher, and out of the picture that iOS saves for it. */
export function PrivacyCover(): ReactElement | null {
  const words = useWords();
  if (!useSyncExternalStore(watchAppState, isAway)) return null;
  return (
    // Sheets are presented above the app's own views. This goes above them too.
    <FullWindowOverlay>
      <View className="flex-1 items-center justify-center gap-2 bg-canvas">
        <Mark />
        <Text variant="heading">{words.common.appName}</Text>
      </View>
    </FullWindowOverlay>
  );
}
