// How the findings of a correction relate to those of the report that it replaces.
import type { Reference, Report } from "@bidcheck/contract";
import { asSent } from "../../reports/citations";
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
function restoreUntouchedText(
  written: Record<string, unknown>,
  stored: Record<string, unknown>,
): void {
  for (const field of TEXTS) {
    const [text, kept] = [written[field], stored[field]];
    if (text && kept && asInCell(text) === asInCell(kept))
      written[field] = kept;
  }
}

/** The reference that a row holds. */
export function requirementAmong<One extends Pick<Reference, "kind">>(
  references: One[] = [],
): One | undefined {
  return references.find(({ kind }) => kind === "requirement");
}

/** The row's requirement, if it has one, takes the place of the one that it was saved with. */
function withOtherReferences(
  written: Record<string, unknown>[],
  stored: Reference[],
): object[] {
  const shown = requirementAmong(stored);
  if (shown && written[0]) restoreUntouchedText(written[0], shown);
  const all = stored.flatMap((one): object[] =>
    one === shown ? written : [{ kind: one.kind, ...asSent(one) }],
  );
  return shown ? all : [...written, ...all];
}

/** Gives a sheet's findings back what the sheet could not hold. */
export function restoreWhatSheetsLose(
  findings: Numbered[],
  current: Report,
): void {
  const byNumber = new Map<unknown, Report["findings"][number]>(
    current.findings.map((finding) => [finding.number, finding]),
  );
  for (const finding of findings) {
    const stored = byNumber.get(finding?.number);
    if (!(finding && stored)) continue;
    restoreUntouchedText(finding, stored);
    if (Array.isArray(finding.references))
      finding.references = withOtherReferences(
        finding.references,
        stored.references,
      );
  }
}
