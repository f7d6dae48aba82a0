import { type ReactElement, type ReactNode, useState } from "react";
import { RefreshControl, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/constants/theme";
import { KeyboardAwareScrollView } from "@/lib/keyboard";
import { Header, type HeaderProps } from "./Header";

/** Keeps content readable on a wide screen. */
export const COLUMN = "w-full max-w-column self-center";

/** Spins for the user's own pull only, not for refetches in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
  };
}

interface ScrollProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Room kept between the focused field and the keyboard, for the button under the field. */
  keyboardGap?: number;
}

export function Scroll({
  children,
  onRefresh,
  keyboardGap = 120,
}: ScrollProps): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardGap}
      keyboardShouldPersistTaps="handled"
      // A page of text alone must still scroll from a hardware keyboard.
      tabIndex={0}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={
        onRefresh && <RefreshControl tintColor={colors.muted} {...pull} />
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

interface Props extends HeaderProps, Omit<ScrollProps, "keyboardGap"> {
  /** False when the content is a list or a viewer that fills the screen. It then minds the bottom inset itself. */
  scroll?: boolean;
  /** `Notice`s. They go under the content, so that nothing moves when one appears. */
  notice?: ReactNode;
  /** Takes the whole width of a wide screen. */
  wide?: boolean;
  /** Stays at the bottom, clear of the home bar. */
  footer?: ReactNode;
}

export function Screen({
  children,
  scroll = true,
  notice,
  wide = false,
  footer,
  onRefresh,
  ...header
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const column = wide ? "" : COLUMN;
  return (
    <View role="main" className="flex-1 bg-canvas" style={{ paddingTop: top }}>
      <View className={column}>
        <Header {...header} />
      </View>
      {scroll ? (
        <Scroll onRefresh={onRefresh}>
          <View
            className={`${COLUMN} grow gap-4 px-4 pt-1`}
            style={{ paddingBottom: 24 + (footer || notice ? 0 : bottom) }}
          >
            {children}
          </View>
        </Scroll>
      ) : (
        <View className={`${column} flex-1`}>{children}</View>
      )}
      {notice ? (
        <View className={column} style={{ paddingBottom: footer ? 0 : bottom }}>
          {notice}
        </View>
      ) : null}
      {footer ? (
        <View
          className="border-hairline border-t bg-paper"
          style={{ paddingBottom: Math.max(bottom, 12) }}
        >
          <View className={`${COLUMN} gap-2 px-4 pt-3`}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}
