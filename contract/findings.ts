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

/** A finding's own citation, then its references. */
export function citationsOf<Own extends { references?: unknown[] }>(
  finding: Own,
): (Own | NonNullable<Own["references"]>[number])[] {
  return [finding, ...(finding.references ?? [])];
}
