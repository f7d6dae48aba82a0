import type { Words } from "@bidcheck/catalogue";
import { english } from "@bidcheck/catalogue/en";

/**
 * Every word of the interface, in the current language. Its topics are replaced when that changes,
 * so read them while rendering: never at module level, and never into stored state.
 */
export const strings: Words = { ...english };

/** The iPhone app or the web version, as sentences and ticks name them. */
export const CLIENT = process.env.EXPO_OS === "web" ? "web" : "app";

/** A sentence that is kept for later, and worded when it is shown. */
export type Sentence = () => string;
