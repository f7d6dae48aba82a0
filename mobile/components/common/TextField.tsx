import { type ReactElement, type Ref, useId, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { colors } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props extends Omit<TextInputProps, "onFocus"> {
  label: string;
  /** For a search field, whose icon and placeholder say what it is. */
  hideLabel?: boolean;
  icon?: IconName;
  hint?: string;
  /** Replaces the hint, and is announced. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  icon,
  hint,
  error,
  onBlur,
  ...input
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  useAnnouncement(error);
  const resting = focused ? "border-ink" : "border-outline";
  return (
    <View className="gap-2">
      {!hideLabel && (
        <Text variant="smallStrong" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2.5 rounded-2xl border bg-paper pl-4 ${error ? "border-accent" : resting}`}
      >
        {icon && <Icon name={icon} color={colors.muted} />}
        {/* No line height: iOS would push the text off centre. */}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          className="min-h-12 min-w-0 flex-1 py-3 pr-4 font-regular text-[1rem] text-ink web:text-ellipsis web:outline-none"
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
      </View>
      {note ? (
        <Text
          key={error}
          id={noteId}
          role={error ? "alert" : undefined}
          variant="small"
          tone={error ? "accent" : "muted"}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
