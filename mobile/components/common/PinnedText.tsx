import type { ComponentProps, ReactElement } from "react";
import { Text } from "./Text";

const CAPS = {
  label: "web:text-[min(1rem,20px)]",
  smallStrong: "web:text-[min(0.875rem,17.5px)]",
  caption: "web:text-[min(0.75rem,15px)]",
  captionStrong: "web:text-[min(0.75rem,15px)]",
};

interface Props extends ComponentProps<typeof Text> {
  variant: keyof typeof CAPS;
}

/** For bars that never scroll away. Like the header's, their text grows by a quarter at most. */
export function PinnedText({ className = "", ...rest }: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={1.25}
      className={`${CAPS[rest.variant]} web:leading-[1.35] ${className}`}
      {...rest}
    />
  );
}
