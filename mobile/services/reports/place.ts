import type { Finding } from "@bidcheck/contract";
import { hasCode } from "@/api/errors";
import { strings } from "@/constants/strings";

/** Where in its file a finding stands. */
export function placeOf({ page, evidence }: Finding): string {
  if (evidence?.sheet && evidence.cell)
    return strings.excerpt.cell({ sheet: evidence.sheet, cell: evidence.cell });
  return page === null
    ? strings.report.pageless
    : strings.report.page({ page });
}

/** Why the server has no picture of a page, where it has said so. */
export function whyNotDrawn(error: unknown): string | undefined {
  const causes: Partial<Record<string, string>> = strings.finding.notDrawn;
  return hasCode(error, "not_found")
    ? causes[error.details.detail ?? ""]
    : undefined;
}
