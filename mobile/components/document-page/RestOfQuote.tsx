import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { PinnedText } from "@/components/common/PinnedText";
import { colors } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import type { Direction } from "@/utils/viewport";

/** Lies over a frame that cuts the highlight. One cut between two cells would look whole. */
export function RestOfQuote({ lies }: { lies: Direction }): ReactElement {
  const text = useWords().finding;
  return (
    <View
      aria-hidden
      className="absolute bottom-2 left-2 flex-row items-center gap-1.5 rounded-2xl bg-ink px-2.5 py-1"
      style={{ pointerEvents: "none" }}
    >
      <PinnedText variant="caption" tone="paper">
        {text.highlightContinues}
      </PinnedText>
      <Icon name={`arrow-${lies}`} size={12} color={colors.paper} />
    </View>
  );
}
