// The rules of a correction: what becomes of each finding, its number and its tick.
import { randomUUID } from "node:crypto";
import {
  type Advice,
  type Citation,
  citationsOf,
  type ReferenceKind,
  type WithdrawnFinding,
} from "@bidcheck/contract";
import { invalidField } from "../infra/errors";
import type { CorrectedFinding, FindingChanges } from "../provider-api/schemas";
import { isSameName, isSameText } from "./citations";
import type { StoredFinding } from "./storedFindings";
import type { Revision } from "./storedPreface";

type Numbered = Pick<Revision, "revision" | "findings" | "withdrawn">;

/** A finding as the reviewer sent it, and the one that it continues. */
export interface Pair {
  draft: CorrectedFinding;
  earlier?: StoredFinding;
}

export interface AdvisedPair extends Pair {
  /** What the draft says, with its evidence. */
  advice: Advice;
}

export function pairByNumber(
  { findings, withdrawn }: Numbered,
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

type Cited = Citation & { kind?: ReferenceKind };

/** Where in the file it is shown is no part of the advice. */
function saysTheSame(a: Cited, b?: Cited): boolean {
  if (!b || a.kind !== b.kind || !isSameText(a.quote, b.quote)) return false;
  return a.evidence && b.evidence
    ? a.evidence.documentId === b.evidence.documentId
    : isSameName(a.documentName, b.documentName);
}

function isSameAdvice(advice: Advice, earlier: Advice): boolean {
  const citedBefore = citationsOf(earlier);
  return (
    advice.category === earlier.category &&
    isSameText(advice.recommendation, earlier.recommendation) &&
    advice.references.length === earlier.references.length &&
    citationsOf(advice).every((one, at) => saysTheSame(one, citedBefore[at]))
  );
}

/** The revision after `current`. */
export function revise(
  current: Numbered,
  pairs: AdvisedPair[],
): Numbered & { changes: FindingChanges } {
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
    advice,
  }: AdvisedPair): Omit<StoredFinding, keyof Advice | "title" | "order"> {
    if (!earlier) {
      changes.added.push(++lastNumber);
      return {
        id: randomUUID(),
        number: lastNumber,
        revision,
        addedIn: revision,
        previous: null,
      };
    }
    const {
      id,
      number,
      revision: changedIn,
      addedIn,
      previous,
      title,
      order,
      ...said
    } = earlier;
    if (isSameAdvice(advice, said))
      return { id, number, revision: changedIn, addedIn, previous };
    changes.changed.push(number);
    const changed = { id, number, revision, addedIn, previous: said };
    if (draft.keepTick) return changed;
    // Under a new id, so that a tick still on its way cannot close advice that nobody has read.
    changes.ticksCleared.push(number);
    return { ...changed, id: randomUUID() };
  }

  const findings = pairs.map(
    (pair, order): StoredFinding => ({
      ...identityOf(pair),
      title: pair.draft.title,
      ...pair.advice,
      order,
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
