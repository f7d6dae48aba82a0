import type { Language } from "@bidcheck/contract";
import { type Compiled, compile, type Translation } from "./compile";
import { english } from "./en";
import * as en from "./en/serverTopics";
import { GRAMMARS } from "./grammars";
import { romanian } from "./ro";
import * as ro from "./ro/serverTopics";
import { serbianCyrillic, serbianLatin } from "./sr";
import * as sr from "./sr/serverTopics";
import type { Words } from "./words";

type ServerTopics = typeof en;

/** The app's topics, and those that only the server needs. */
export type ServerWords = Words & Compiled<ServerTopics>;

function extend(
  words: Words,
  topics: ServerTopics | Translation<ServerTopics>,
): ServerWords {
  return {
    ...words,
    ...compile<ServerTopics>(topics, GRAMMARS[words.language]),
  };
}

export const WORDS: Record<Language, ServerWords> = {
  en: extend(english, en),
  ro: extend(romanian, ro),
  "sr-Cyrl": extend(serbianCyrillic, sr),
  "sr-Latn": extend(serbianLatin, sr),
};
