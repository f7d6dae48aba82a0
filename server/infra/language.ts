import type { IncomingHttpHeaders } from "node:http";
import { matchLanguage } from "@bidcheck/catalogue";
import type { Language } from "@bidcheck/contract";
import Negotiator from "negotiator";

/** For what a call makes at once: the code mail, a PDF, the export. */
export function askedLanguage(headers: IncomingHttpHeaders): Language {
  return matchLanguage(new Negotiator({ headers }).languages()) ?? "en";
}
