import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Freeze } from "react-freeze";
import { Platform } from "react-native";

/**
 * A browser gives a covered screen no size, so its list would draw every row to fill itself.
 * iOS keeps the layout, and must show the list during the swipe back.
 */
export function WhileVisible({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const covered = !useIsFocused() && Platform.OS === "web";
  return <Freeze freeze={covered}>{children}</Freeze>;
}
