import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
} from "react";
import { Modal, PanResponder, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "@/hooks/useWords";
import { KeyboardAvoidingView } from "@/lib/keyboard";
import { MovingView, useSlide } from "@/lib/motion";
import { IconButton } from "./IconButton";
import { COLUMN } from "./Screen";
import { TapCover } from "./TapCover";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const RISE = 160;
/** A drag closes the sheet when it goes this far, or is flicked this fast (points a millisecond). */
const CLOSING = { distance: 90, speed: 0.7 };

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
  const words = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const [slide, slid] = useSlide(RISE);
  useEffect(() => {
    if (visible) {
      slide.jumpTo(RISE);
      slide.glideTo(0);
    } else slide.glideBy(RISE);
  }, [visible, slide]);

  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });
  const drag = useMemo(() => {
    const settle = (): void => slide.glideTo(0);
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dy }) => slide.jumpTo(Math.max(dy, 0)),
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dy, vy }) {
        settle();
        const flicked = dy > CLOSING.distance / 4 && vy > CLOSING.speed;
        if (flicked || dy > CLOSING.distance) latestOnClose.current();
      },
    });
  }, [slide]);

  return (
    <Modal
      transparent
      animationType="fade"
      visible={visible}
      onRequestClose={onClose}
      aria-label={title}
    >
      <Tappable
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
        <MovingView style={[{ flexShrink: 1 }, slid]}>
          <View
            onAccessibilityEscape={onClose}
            className={`${COLUMN} shrink rounded-t-3xl bg-paper`}
          >
            <View
              {...drag.panHandlers}
              className="gap-2 px-5 pt-2 pb-3 web:cursor-grab web:touch-none web:select-none"
            >
              <View className="h-1 w-10 self-center rounded-full bg-hairline" />
              <View className="flex-row items-center gap-3">
                <Text
                  variant="heading"
                  level={2}
                  maxFontSizeMultiplier={1.5}
                  className="flex-1 web:text-[min(1.125rem,27px)] web:leading-[1.55]"
                >
                  {title}
                </Text>
                <IconButton
                  icon="x"
                  variant="round"
                  label={words.common.close}
                  onPress={onClose}
                />
              </View>
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View
                className="gap-3 px-5"
                style={{ paddingBottom: Math.max(bottom, 20) }}
              >
                {children}
              </View>
            </ScrollView>
          </View>
        </MovingView>
      </KeyboardAvoidingView>
      <TapCover />
    </Modal>
  );
}
