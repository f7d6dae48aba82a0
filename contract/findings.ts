// What the app and the PDF both say about a finding.
import type { Finding } from "./reports";

export const CHANGE_MARKS = { new: "New", changed: "Changed" };

/** What corrections have made of a finding. Null while it stands as first published. */
export function changeOf({
  revision,
  addedIn,
}: Pick<Finding, "revision" | "addedIn">): keyof typeof CHANGE_MARKS | null {
  if (revision > addedIn) return "changed";
  return addedIn > 1 ? "new" : null;
}

export const QUOTE_NOT_CHECKED =
  "The quote could not be checked against this file.";

export function isQuoteUnchecked({
  quote,
  evidence,
}: Pick<Finding, "quote" | "evidence">): boolean {
  return quote !== null && evidence?.verified === false;
}
