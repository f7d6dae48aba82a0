import type { Words } from "@bidcheck/catalogue";
import { english } from "@bidcheck/catalogue/en";

/**
 * Every word of the interface, in the current language. Its topics are replaced when that changes,
 * so read them while rendering: never at module level, and never into stored state.
 */
export const strings: Words = { ...english };

/** For the sentences that differ between the iPhone app and the web version. */
export const CLIENT = process.env.EXPO_OS === "web" ? "web" : "app";

/** A sentence that is kept for later, and worded when it is shown. */
export type Sentence = () => string;
