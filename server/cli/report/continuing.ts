// How the findings of a correction relate to those of the report that it replaces.
import type { Report } from "@bidcheck/contract";
import type { Problem } from "./draft";

export type Numbered = Record<string, unknown> | null;

/** The server names only the first of these. */
export function numberProblems(
  findings: Numbered[],
  current: Report,
): Problem[] {
  const known = new Set(current.findings.map(({ number }) => number));
  const seen = new Set<number>();
  function faultOf(finding: Numbered): string | undefined {
    const number = finding?.number;
    if (typeof number !== "number")
      return !number && finding?.keepTick === true
        ? "Is needed to keep a tick"
        : undefined;
    if (!known.has(number))
      return "Is not in the report. Leave it empty for a new finding";
    if (seen.has(number))
      return "Stands twice. Leave it empty for a new finding";
    seen.add(number);
  }
  return findings.flatMap((finding, index) => {
    const message = faultOf(finding);
    return message ? { path: ["findings", index, "number"], message } : [];
  });
}

const TEXTS = ["title", "documentName", "quote", "recommendation"] as const;

const asInCell = (text: unknown): string =>
  String(text).replace(/\r\n?/g, "\n").trim().normalize();

/** A cell loses its outer spaces and its kind of line end. That is no correction to tell a bidder of. */
export function restoreUntouchedText(
  findings: Numbered[],
  current: Report,
): void {
  const byNumber = new Map<unknown, Report["findings"][number]>(
    current.findings.map((finding) => [finding.number, finding]),
  );
  for (const finding of findings) {
    const stored = byNumber.get(finding?.number);
    if (!(finding && stored)) continue;
    for (const field of TEXTS) {
      const [written, kept] = [finding[field], stored[field]];
      if (written && kept && asInCell(written) === asInCell(kept))
        finding[field] = kept;
    }
  }
}
