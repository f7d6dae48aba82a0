import type { Country, Language } from "@bidcheck/contract";

const TENDER_LANGUAGES: Record<Country, Language> = { RO: "ro", RS: "sr-Latn" };

/** For push, and every mail but the code: the account's language, or else that of the tender's country. */
export function bidderLanguage(
  ofAccount: Language | null | undefined,
  country: Country | undefined,
): Language {
  return ofAccount ?? (country ? TENDER_LANGUAGES[country] : "en");
}
