import { CODE_LENGTH } from "@bidcheck/contract";
import { type ReactElement, type Ref, useState } from "react";
import { TextInput, View } from "react-native";
import { Pulse } from "@/components/common/Pulse";
import { Text } from "@/components/common/Text";
import { useWords } from "@/hooks/useWords";

const PLACES = [...Array(CODE_LENGTH).keys()];

interface Props {
  entry: string;
  onChangeText: (text: string) => void;
  invalid: boolean;
  ref: Ref<TextInput>;
}

/** One real input, unseen, over six drawn boxes: autofill, paste and VoiceOver see a plain field. */
export function CodeBoxes({
  entry,
  onChangeText,
  invalid,
  ref,
}: Props): ReactElement {
  const words = useWords();
  const [focused, setFocused] = useState(false);
  const resting = invalid ? "border-accent" : "border-outline";
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {PLACES.map((place) => {
          const active = focused && place === entry.length;
          return (
            <View
              key={place}
              className={`min-h-14 flex-1 items-center justify-center rounded-xl ${active ? "border-2 border-ink" : `border ${resting}`} ${invalid ? "bg-accent/5" : "bg-paper"}`}
            >
              {active ? (
                <Pulse to={0.1} durationMs={550}>
                  <View className="h-6 w-0.5 rounded-full bg-accent" />
                </Pulse>
              ) : (
                <Text variant="title" maxFontSizeMultiplier={1.8}>
                  {entry[place]}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      {/* No maxLength: it would cut a pasted "012 345" before it is cleaned. */}
      <TextInput
        ref={ref}
        autoFocus
        caretHidden
        aria-label={words.signIn.codeLabel}
        aria-invalid={invalid}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        autoCorrect={false}
        selectionColor="transparent"
        value={entry}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        // iOS ignores taps on a view without opacity, and Safari zooms in on text under 16 px.
        // The indent puts the digits out of reach, so that a click leaves the caret after them.
        className="absolute inset-0 text-[1px] text-transparent web:-indent-24 web:text-[16px] web:opacity-0"
      />
    </View>
  );
}
