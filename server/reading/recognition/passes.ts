import type { PictureSize } from "../reader";

export interface Pass {
  /** What it has read is kept under this name. A pass that reads differently needs a new one. */
  name: string;
  size: PictureSize;
  /** Slower: larger letters, whole rows, every language tried, and both Serbian scripts at once. */
  isThorough: boolean;
}

/** The second runs only where the first leaves a quote unfound. They seldom misread the same word. */
export const PASSES: readonly Pass[] = [
  { name: "quick-2", size: "normal", isThorough: false },
  { name: "thorough-2", size: "large", isThorough: true },
];
