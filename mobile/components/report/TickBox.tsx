import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { strings } from "@/constants/strings";
import { colors } from "@/constants/theme";
import type { TickState } from "@/hooks/useTick";
import { haptics } from "@/utils/haptics";
import { pressOnSpace } from "@/utils/pressOnSpace";

interface Props {
  label: string;
  tick: TickState;
}

const CIRCLE = "h-6 w-6 items-center justify-center rounded-full border-2";
// Shared elements, so that a recycled row redraws its mark only when that differs.
const UNTICKED = <View className={`${CIRCLE} border-outline bg-paper`} />;
const TICKED = (
  <View className={`${CIRCLE} border-done bg-done`}>
    <Icon name="check" size={15} color={colors.paper} />
  </View>
);

export function TickBox({ label, tick }: Props): ReactElement {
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
      accessibilityHint={waiting ? strings.report.waiting : undefined}
      onPress={toggle}
      className="w-14 items-center gap-1.5 rounded-2xl pt-3.5 active:opacity-60"
      {...pressOnSpace(toggle)}
    >
      {fixed ? TICKED : UNTICKED}
      {waiting && <Icon name="upload-cloud" size={14} color={colors.muted} />}
    </Pressable>
  );
}
