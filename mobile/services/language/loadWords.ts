import type { Words } from "@bidcheck/catalogue";
import { english } from "@bidcheck/catalogue/en";
import { romanian } from "@bidcheck/catalogue/ro";
import { serbianCyrillic, serbianLatin } from "@bidcheck/catalogue/sr";
import type { Language } from "@bidcheck/contract";

const WORDS: Record<Language, Words> = {
  en: english,
  ro: romanian,
  "sr-Cyrl": serbianCyrillic,
  "sr-Latn": serbianLatin,
};

export async function loadWords(language: Language): Promise<Words> {
  return WORDS[language];
}
