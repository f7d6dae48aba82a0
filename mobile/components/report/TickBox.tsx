import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { colors } from "@/constants/theme";
import type { TickState } from "@/hooks/useTick";
import { useWords } from "@/hooks/useWords";
import { haptics } from "@/utils/haptics";
import { pressOnSpace } from "@/utils/pressOnSpace";

interface Props {
  label: string;
  tick: TickState;
  dense: boolean;
  tabStop: boolean;
}

const CIRCLE = "h-6 w-6 items-center justify-center rounded-full border-2";
// Shared elements, so that a recycled row redraws its mark only when that differs.
const UNTICKED = <View className={`${CIRCLE} border-outline bg-paper`} />;
const TICKED = (
  <View className={`${CIRCLE} border-done bg-done`}>
    <Icon name="check" size={15} color={colors.paper} />
  </View>
);

export function TickBox({ label, tick, dense, tabStop }: Props): ReactElement {
  const words = useWords();
  const { fixed } = tick;
  const waiting = tick.waitingSince !== undefined;
  const toggle = (): void => {
    haptics.press();
    tick.set(!fixed);
  };
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={fixed}
      accessibilityHint={waiting ? words.report.waiting : undefined}
      onPress={toggle}
      tabIndex={tabStop ? 0 : -1}
      className={`items-center active:opacity-60 web:-outline-offset-2 ${dense ? "w-11 pt-2 pl-1" : "w-14 gap-1.5 rounded-2xl pt-3.5"}`}
      {...pressOnSpace(toggle)}
    >
      {fixed ? TICKED : UNTICKED}
      {waiting && <Icon name="upload-cloud" size={14} color={colors.muted} />}
    </Pressable>
  );
}
