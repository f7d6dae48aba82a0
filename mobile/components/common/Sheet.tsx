import { type ReactElement, type ReactNode, useEffect } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { strings } from "@/constants/strings";
import { IconButton } from "./IconButton";
import { COLUMN } from "./Screen";
import { Text } from "./Text";

const RISE = 160;

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const offset = useSharedValue(RISE);
  useEffect(() => {
    offset.set(withTiming(visible ? 0 : RISE, { duration: 220 }));
  }, [visible, offset]);
  const rise = useAnimatedStyle(() => ({
    flexShrink: 1,
    transform: [{ translateY: offset.get() }],
  }));

  return (
    <Modal
      transparent
      animationType="fade"
      visible={visible}
      onRequestClose={onClose}
      aria-label={title}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-ink/50"
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          justifyContent: "flex-end",
          marginTop: top + 24,
          pointerEvents: "box-none",
        }}
      >
        <Animated.View style={rise}>
          <View
            onAccessibilityEscape={onClose}
            className={`${COLUMN} shrink rounded-t-3xl bg-paper`}
          >
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-hairline" />
            <ScrollView keyboardShouldPersistTaps="handled">
              <View
                className="gap-3 px-5 pt-2"
                style={{ paddingBottom: Math.max(bottom, 20) }}
              >
                <View className="flex-row items-center gap-3">
                  <Text variant="heading" level={2} className="flex-1">
                    {title}
                  </Text>
                  <IconButton
                    icon="x"
                    variant="round"
                    label={strings.common.close}
                    onPress={onClose}
                  />
                </View>
                {children}
              </View>
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
