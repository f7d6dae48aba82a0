import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LIFT } from "@/components/common/Card";
import { Scroll } from "@/components/common/Screen";

interface Props {
  children: ReactNode;
  keyboardGap: number;
}

/** The page behind both sign-in steps: soft circles under a narrow column. */
export function Backdrop({ children, keyboardGap }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 overflow-hidden bg-canvas"
      style={{ paddingTop: top }}
    >
      <View className="absolute inset-0 overflow-hidden">
        <View className="absolute -top-24 -right-24 h-64 w-64 rounded-full bg-accent/10" />
        <View className="absolute top-48 -left-44 h-80 w-80 rounded-full bg-accent/5" />
        <View className="absolute -right-16 -bottom-16 h-44 w-44 rounded-full bg-accent/5" />
      </View>
      <Scroll keyboardGap={keyboardGap}>
        <View
          className="w-full max-w-form grow gap-4 self-center px-4 pt-3"
          style={{ paddingBottom: Math.max(bottom, 16) }}
        >
          {children}
        </View>
      </Scroll>
    </View>
  );
}

export function FormCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="gap-4 rounded-3xl bg-paper p-5" style={LIFT}>
      {children}
    </View>
  );
}
