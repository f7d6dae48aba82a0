// The rules of a correction: what becomes of each finding, its number and its tick.
import { randomUUID } from "node:crypto";
import type { Evidence, WithdrawnFinding } from "@bidcheck/contract";
import { invalidField } from "../infra/errors";
import type { CorrectedFinding, FindingChanges } from "../provider-api/schemas";
import { isSameName, wordingOf } from "./citations";
import type { StoredFinding } from "./storedFindings";

export interface Revision {
  revision: number;
  findings: StoredFinding[];
  withdrawn: WithdrawnFinding[];
}

/** A finding as the reviewer sent it, and the one that it continues. */
export interface Pair {
  draft: CorrectedFinding;
  earlier?: StoredFinding;
}

/** A spreadsheet may change spacing and line ends by itself, and that must cost no tick. */
function isSameText(a: string | null, b: string | null): boolean {
  const plain = (text: string | null): string | undefined =>
    text?.normalize().replace(/\s+/g, " ").trim();
  return a === b || plain(a) === plain(b);
}

export function pairByNumber(
  { findings, withdrawn }: Revision,
  drafts: CorrectedFinding[],
): Pair[] {
  const unclaimed = new Map(findings.map((one) => [one.number, one]));

  function whyUnusable(wanted: number): string {
    const has = (list: WithdrawnFinding[]): boolean =>
      list.some(({ number }) => number === wanted);
    if (has(findings)) return `Finding ${wanted} is given twice`;
    const state = has(withdrawn) ? "was withdrawn" : "is not in the report";
    return `Finding ${wanted} ${state}. Leave the number out to add it as a new one`;
  }

  return drafts.map((draft, index) => {
    const field = `findings.${index}.number`;
    if (!draft.number) {
      if (!draft.keepTick) return { draft };
      throw invalidField(field, "keepTick needs the number of its finding");
    }
    const earlier = unclaimed.get(draft.number);
    if (!earlier) throw invalidField(field, whyUnusable(draft.number));
    unclaimed.delete(draft.number);
    return { draft, earlier };
  });
}

/** The same passage needs no second check, which its file may no longer allow. */
export function keepsEvidence({ draft, earlier }: Pair): boolean {
  if (!earlier) return false;
  const sameDocument = draft.documentId
    ? draft.documentId === earlier.evidence?.documentId
    : isSameName(draft.documentName, earlier.documentName);
  return (
    sameDocument &&
    draft.page === earlier.page &&
    isSameText(draft.quote, earlier.quote)
  );
}

function givesOtherAdvice(
  draft: CorrectedFinding,
  earlier: StoredFinding,
): boolean {
  const earlierFile = earlier.evidence?.documentId;
  const fileChanged =
    draft.documentId && earlierFile && draft.documentId !== earlierFile;
  return (
    Boolean(fileChanged) ||
    draft.category !== earlier.category ||
    !isSameName(draft.documentName, earlier.documentName) ||
    !isSameText(draft.quote, earlier.quote) ||
    !isSameText(draft.recommendation, earlier.recommendation)
  );
}

/** The revision after `current`. `evidence` runs beside `pairs`. */
export function revise(
  current: Revision,
  pairs: Pair[],
  evidence: (Evidence | null)[],
): Revision & { changes: FindingChanges } {
  const revision = current.revision + 1;
  const changes: FindingChanges = {
    added: [],
    changed: [],
    ticksCleared: [],
    withdrawn: [],
  };
  // Every number ever given is in one of the two lists.
  let lastNumber = current.findings.length + current.withdrawn.length;

  function identityOf({
    draft,
    earlier,
  }: Pair): Pick<StoredFinding, "id" | "number" | "revision" | "addedIn"> {
    if (!earlier) {
      changes.added.push(++lastNumber);
      return {
        id: randomUUID(),
        number: lastNumber,
        revision,
        addedIn: revision,
      };
    }
    const { id, number, addedIn } = earlier;
    if (!givesOtherAdvice(draft, earlier))
      return { id, number, revision: earlier.revision, addedIn };
    changes.changed.push(number);
    if (draft.keepTick) return { id, number, revision, addedIn };
    // Under a new id, so that a tick still on its way cannot close advice that nobody has read.
    changes.ticksCleared.push(number);
    return { id: randomUUID(), number, revision, addedIn };
  }

  const findings = pairs.map(
    (pair, order): StoredFinding => ({
      ...identityOf(pair),
      ...wordingOf(pair.draft),
      references: [],
      previous: null,
      order,
      evidence: evidence[order] ?? null,
    }),
  );

  const continued = new Set(pairs.map(({ earlier }) => earlier));
  const leftOut = current.findings
    .filter((finding) => !continued.has(finding))
    .map(({ number, title }) => ({ number, title }));
  changes.withdrawn = leftOut.map(({ number }) => number);
  const withdrawn = [...current.withdrawn, ...leftOut].sort(
    (a, b) => a.number - b.number,
  );
  return { revision, findings, withdrawn, changes };
}
