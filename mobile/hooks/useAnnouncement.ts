import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has VoiceOver read a message as it appears. iOS has no live regions; the web uses those instead. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
