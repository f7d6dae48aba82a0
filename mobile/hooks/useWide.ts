import { useWindowDimensions } from "react-native";

/** Whether there is room for the list, the finding and its page side by side. */
export function useWide(): boolean {
  return useWindowDimensions().width >= 1_000;
}
