import type { Language } from "@bidcheck/contract";
import { type Compiled, compile, type Translation } from "./compile";
import { english } from "./en";
import { GRAMMARS } from "./grammars";
import { romanian } from "./ro";
import { serbianCyrillic, serbianLatin } from "./sr";
import type { Words } from "./words";

/** The app's words in every language, with topics that the app does not carry. */
export function appWordsWith<Topics extends object>(
  en: Topics,
  ro: Translation<NoInfer<Topics>>,
  sr: Translation<NoInfer<Topics>>,
): Record<Language, Words & Compiled<Topics>> {
  const extend = (
    words: Words,
    topics: Topics | typeof ro,
  ): Words & Compiled<Topics> =>
    Object.assign(
      {},
      words,
      compile(topics as Topics, GRAMMARS[words.language]),
    );
  return {
    en: extend(english, en),
    ro: extend(romanian, ro),
    "sr-Cyrl": extend(serbianCyrillic, sr),
    "sr-Latn": extend(serbianLatin, sr),
  };
}
