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
      <View
        className={`h-6 w-6 items-center justify-center rounded-full border-2 ${fixed ? "border-done bg-done" : "border-outline bg-paper"}`}
      >
        {fixed && <Icon name="check" size={15} color={colors.paper} />}
      </View>
      {waiting && <Icon name="upload-cloud" size={14} color={colors.muted} />}
    </Pressable>
  );
}
