// Which state of a check a saved PDF shows, so that the app can tell offline that it is behind.

import type { Check, Language, Report } from "@bidcheck/contract";

/** Why a saved PDF is behind, the gravest reason first. A copy from 1.0 says nothing of itself. */
export type PdfLag =
  "revision" | "unknown" | "deadline" | "ticks" | "language" | "details";

/** Fit for a folder's name. The summary or the report may be the one that was loaded last. */
export function editionOf(
  language: Language,
  { report: summary, submissionDeadline, updatedAt }: Check,
  report?: Report,
): string {
  if (!summary) return "";
  const newest =
    report && report.tickVersion > summary.tickVersion ? report : summary;
  const providerPdf =
    summary.providerPdf && newest.revision === summary.revision;
  return [
    newest.revision,
    Number(providerPdf),
    Date.parse(submissionDeadline),
    newest.tickVersion,
    Date.parse(updatedAt),
    language,
  ].join(".");
}

/** `current` is the edition that a download would give now. */
export function lagOf(
  saved: string | undefined,
  current: string,
  hasQueuedTicks = false,
): PdfLag | null {
  const [revision, providerPdf, deadline, tickVersion, updatedAt, language] =
    current.split(".");
  const was = saved?.split(".") ?? ["1"];
  if (was[0] !== revision) return "revision";
  if (!saved) return "unknown";
  if (was[1] !== providerPdf) return "details";
  // The provider's own file follows neither ticks nor the deadline, but any change may be a new file.
  if (providerPdf === "1") return was[4] === updatedAt ? null : "unknown";
  if (was[2] !== deadline) return "deadline";
  if (was[3] !== tickVersion || hasQueuedTicks) return "ticks";
  if (was[5] !== language) return "language";
  return saved === current ? null : "details";
}
