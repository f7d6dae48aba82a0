import { useWindowDimensions } from "react-native";

/** The reader's text size: 1 is the usual one. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
