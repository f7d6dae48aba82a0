import * as en from "./en/desk";
import { appWordsWith } from "./extended";
import * as ro from "./ro/desk";
import * as sr from "./sr/desk";

export const DESK_WORDS = appWordsWith(en, ro, sr);

/** The app's topics, and those that only the desk needs. */
export type DeskWords = typeof DESK_WORDS.en;
