import type { ReactElement } from "react";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { colors } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { spoken } from "@/utils/spokenStates";

interface Props {
  count: number;
  unfolded: boolean;
  onPress: () => void;
}

export function PastChecksHeading({
  count,
  unfolded,
  onPress,
}: Props): ReactElement {
  const words = useWords();
  return (
    <Tappable
      role="button"
      {...spoken.expanded(unfolded, words)}
      repeats
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 px-1 active:opacity-60"
    >
      <Text variant="smallStrong" tone="muted" className="flex-1">
        {words.checks.past({ count })}
      </Text>
      <Icon
        name={unfolded ? "chevron-up" : "chevron-down"}
        color={colors.muted}
      />
    </Tappable>
  );
}
