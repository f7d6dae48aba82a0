import { useWindowDimensions } from "react-native";
import { useTextScale } from "./useTextScale";

/** The width, in points of text at its usual size, that a long word needs between two icons. */
const ROOMY_FROM = 240;

/** Whether text is so large for this window that it needs the whole width. */
export function useLargeText(): boolean {
  return useWindowDimensions().width / useTextScale() < ROOMY_FROM;
}
