import * as en from "./en/serverTopics";
import { appWordsWith } from "./extended";
import * as ro from "./ro/serverTopics";
import * as sr from "./sr/serverTopics";

export const WORDS = appWordsWith(en, ro, sr);

/** The app's topics, and those that only the server needs. */
export type ServerWords = typeof WORDS.en;
