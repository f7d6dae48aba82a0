import type { Language } from "@bidcheck/contract";

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ro: "Română",
  "sr-Latn": "Srpski",
  "sr-Cyrl": "Српски",
};

function languageOf(tag: string): Language | undefined {
  const [base, ...rest] = tag.trim().toLowerCase().split(/[-_]/);
  if (base === "en" || base === "ro") return base;
  if (base !== "sr") return;
  // Without a script CLDR, and so iOS and browsers, mean Cyrillic, except in Montenegro.
  const latin =
    rest.includes("latn") || (rest.includes("me") && !rest.includes("cyrl"));
  return latin ? "sr-Latn" : "sr-Cyrl";
}

/** The first of someone's language tags, best first, that the product speaks. */
export function matchLanguage(tags: readonly string[]): Language | undefined {
  return tags.map(languageOf).find(Boolean);
}
