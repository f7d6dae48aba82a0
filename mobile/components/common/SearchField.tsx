import type { ComponentProps, ReactElement } from "react";
import { TextField } from "./TextField";

/** Match what is typed with `utils/search`. */
export function SearchField(
  props: ComponentProps<typeof TextField>,
): ReactElement {
  return (
    <TextField
      hideLabel
      icon="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      clearButtonMode="always"
      enterKeyHint="search"
      {...props}
    />
  );
}
