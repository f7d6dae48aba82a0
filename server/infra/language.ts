import type { IncomingHttpHeaders } from "node:http";
import { matchLanguage } from "@bidcheck/catalogue";
import type { Country, Language } from "@bidcheck/contract";
import Negotiator from "negotiator";

const TENDER_LANGUAGES: Record<Country, Language> = { RO: "ro", RS: "sr-Latn" };

/** For what a call makes at once: the code mail, a PDF, the export. */
export function askedLanguage(headers: IncomingHttpHeaders): Language {
  return matchLanguage(new Negotiator({ headers }).languages()) ?? "en";
}

/** For other mail and push: the account's language, or else that of the tender's country. */
export function bidderLanguage(
  ofAccount: Language | null | undefined,
  country: Country | undefined,
): Language {
  return ofAccount ?? (country ? TENDER_LANGUAGES[country] : "en");
}
