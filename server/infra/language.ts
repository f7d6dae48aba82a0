import type { IncomingHttpHeaders } from "node:http";
import { matchLanguage } from "@bidcheck/catalogue";
import type { Language } from "@bidcheck/contract";
import Negotiator from "negotiator";

/** The first of ours that `Accept-Language` names. */
export function namedLanguage(
  headers: IncomingHttpHeaders,
): Language | undefined {
  return matchLanguage(new Negotiator({ headers }).languages());
}

/** For what a call makes at once: the code mail, a PDF, the export. */
export function askedLanguage(headers: IncomingHttpHeaders): Language {
  return namedLanguage(headers) ?? "en";
}
