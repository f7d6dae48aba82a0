import type { Words } from "@bidcheck/catalogue";
import type { Finding } from "@bidcheck/contract";
import { hasCode } from "@/api/errors";

/** Where in its file a finding stands. */
export function placeOf(words: Words, { page, evidence }: Finding): string {
  if (evidence?.sheet && evidence.cell)
    return words.excerpt.cell({ sheet: evidence.sheet, cell: evidence.cell });
  return page === null ? words.report.pageless : words.report.page({ page });
}

/** Why the server has no picture of a page, where it has said so. */
export function whyNotDrawn(words: Words, error: unknown): string | undefined {
  const causes: Partial<Record<string, string>> = words.finding.notDrawn;
  return hasCode(error, "not_found")
    ? causes[error.details.detail ?? ""]
    : undefined;
}
