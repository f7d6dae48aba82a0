import { memo, type ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { TONES, type Tone } from "@/constants/theme";

const VARIANTS = {
  display: "font-heavy text-3xl tracking-tight",
  title: "font-heavy text-2xl tracking-tight",
  heading: "font-heavy text-lg",
  name: "font-heavy text-base/5",
  label: "font-strong text-base",
  body: "font-regular text-base",
  small: "font-regular text-sm",
  smallStrong: "font-strong text-sm",
  caption: "font-regular text-xs",
  captionStrong: "font-strong text-xs",
  overline: "font-strong text-xs uppercase tracking-wide",
};

const PLAIN_TONES = {
  ink: "text-ink",
  muted: "text-muted",
  paper: "text-paper",
};

export type TextTone = Tone | keyof typeof PLAIN_TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

/** Choose size, weight and colour by `variant` and `tone`; `className` is for layout. */
export const Text = memo(function Text({
  variant = "body",
  tone = "ink",
  level,
  className = "",
  ...rest
}: Props): ReactElement {
  const color =
    tone in TONES
      ? TONES[tone as Tone].text
      : PLAIN_TONES[tone as keyof typeof PLAIN_TONES];
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${color} ${className}`}
      {...(level && { role: "heading", "aria-level": level })}
      {...rest}
    />
  );
});

export function Hint(props: TextProps): ReactElement {
  return <Text variant="small" tone="muted" {...props} />;
}

export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" tone="muted" {...props} />;
}
