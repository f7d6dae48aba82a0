import type { View } from "react-native";

/** Only a browser is wide enough for panes. */
export function revealQuote(_excerpt: View | null): void {}
