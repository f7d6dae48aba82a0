import type { Language } from "@bidcheck/contract";
// Hermes has no Intl.PluralRules.
import { en, ro, sr } from "make-plural/cardinals";
import type { Grammar } from "./compile";
import { toLatin } from "./latin";

export const GRAMMARS: Record<Language, Grammar> = {
  en: { pluralOf: en },
  ro: { pluralOf: ro },
  "sr-Cyrl": { pluralOf: sr },
  "sr-Latn": { pluralOf: sr, respell: toLatin },
};
