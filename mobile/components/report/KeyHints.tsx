import type { ReactElement } from "react";
import { View } from "react-native";
import { PinnedText } from "@/components/common/PinnedText";
import { useWords } from "@/hooks/useWords";

export function KeyHints(): ReactElement {
  const { move, tick, search, space } = useWords().report.keys;
  const hints = [
    ["↑ ↓", move],
    [space, tick],
    ["/", search],
  ];
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1 px-1">
      {hints.map(([keys, action]) => (
        <View key={keys} className="flex-row items-center gap-1.5">
          <PinnedText
            variant="captionStrong"
            tone="muted"
            className="rounded-md border border-hairline bg-canvas px-1.5"
          >
            {keys}
          </PinnedText>
          <PinnedText variant="caption" tone="muted">
            {action}
          </PinnedText>
        </View>
      ))}
    </View>
  );
}
