import type { View } from "react-native";

let wanted = false;

/** The row that opens next takes the keyboard's focus. It may be on a tab that is not drawn yet. */
export function focusNextOpenRow(): void {
  wanted = true;
}

/** The `ref` of the open finding's row. */
export function openRowRef(row: View | null): void {
  if (!row || !wanted) return;
  wanted = false;
  // A tab that has just been chosen shows in the next frame.
  requestAnimationFrame(() => row.focus());
}
