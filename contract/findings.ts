// What the app and the PDF both say about a finding.
import type { Finding } from "./reports";

/** What corrections have made of a finding. Null while it stands as first published. */
export function changeOf({
  revision,
  addedIn,
}: Pick<Finding, "revision" | "addedIn">): "new" | "changed" | null {
  if (revision > addedIn) return "changed";
  return addedIn > 1 ? "new" : null;
}

export function isQuoteUnchecked({
  quote,
  evidence,
}: Pick<Finding, "quote" | "evidence">): boolean {
  return quote !== null && evidence?.verified === false;
}
