// From findings as they were sent to what they tell the bidder. In a correction, a citation
// of the same passage keeps what the sender left unsaid, and as a rule its evidence.
import { isDeepStrictEqual } from "node:util";
import {
  type Advice,
  type Citation,
  isQuoteUnchecked,
  type QuoteProblem,
} from "@bidcheck/contract";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import { ApiError } from "../infra/errors";
import type {
  NewCitation,
  NewReference,
  UnverifiedQuote,
  UnverifiedReason,
} from "../provider-api/schemas";
import { asSent, isSamePassage } from "./citations";
import { type CitationOutcome, checkCitations } from "./evidence";
import type { AdvisedPair, Pair } from "./revise";

/** A citation on its way: where it stands in the request, what it continues, and what its check gave. */
interface Entry<Draft = NewCitation> {
  index: number;
  reference: number | null;
  draft: Draft;
  earlier?: Citation;
  outcome?: CitationOutcome;
}

/** Takes the first of `unclaimed` that cites the same passage. */
function continuing<Draft extends NewCitation>(
  sent: Draft,
  unclaimed: Citation[],
): Pick<Entry<Draft>, "draft" | "earlier"> {
  const earlier = unclaimed.find((one) => isSamePassage(sent, one));
  if (earlier) unclaimed.splice(unclaimed.indexOf(earlier), 1);
  const { at = earlier?.at, area = earlier?.area } = sent;
  return {
    draft: { ...sent, at: at ?? undefined, area: area ?? undefined },
    earlier,
  };
}

function entriesOf(
  { draft, earlier }: Pair,
  index: number,
): [Entry, ...Entry<NewReference>[]] {
  const unclaimed = [...(earlier?.references ?? [])];
  const references =
    draft.references ??
    unclaimed.map((one) => ({ kind: one.kind, ...asSent(one) }));
  return [
    { index, reference: null, ...continuing(draft, earlier ? [earlier] : []) },
    ...references.map((sent, reference) => ({
      index,
      reference,
      ...continuing(sent, unclaimed),
    })),
  ];
}

function needsCheck({ draft, earlier }: Entry, isOutdated: boolean): boolean {
  if (!earlier || (isOutdated && earlier.evidence?.verified)) return true;
  return !isDeepStrictEqual([draft.at, draft.area], [earlier.at, earlier.area]);
}

/** A second check is of the same file, and makes no unverified quote verified. */
function toCheck({
  index,
  draft,
  earlier,
}: Entry): NewCitation & { index: number } {
  if (!earlier) return { ...draft, index };
  const unverified = draft.unverified || !earlier.evidence?.verified;
  const documentId = earlier.evidence?.documentId;
  return { ...draft, index, documentId, unverified };
}

/** A quote that was published as found refuses no correction. */
function problemOf(entry: Entry): QuoteProblem | [] {
  const { index, reference, earlier, outcome } = entry;
  if (!outcome?.problem) return [];
  const { problem: reason, foundOnPages, closest } = outcome;
  if (earlier?.evidence?.verified && reason !== "no_page_to_mark") return [];
  return { index, reference, reason, foundOnPages, closest };
}

function citationOf({ draft, earlier, outcome }: Entry): Citation {
  const { documentName, page, quote, at, area } = draft;
  // What was found stays found when its file can no longer be asked.
  const stands =
    earlier?.evidence?.verified && outcome?.unverified === "file_removed";
  return {
    documentName,
    page,
    quote,
    ...(at && { at }),
    ...(area && { area }),
    ...(earlier?.fileRemoved && { fileRemoved: true }),
    evidence: (stands ? earlier : (outcome ?? earlier))?.evidence ?? null,
  };
}

function whyUnverified({ earlier, outcome }: Entry): UnverifiedReason {
  if (earlier && !earlier.evidence?.verified) return "carried_over";
  return outcome?.unverified ?? "no_longer_found";
}

function unverifiedOf(entry: Entry): UnverifiedQuote | [] {
  if (!isQuoteUnchecked(citationOf(entry))) return [];
  const { index, reference, outcome } = entry;
  const closest = outcome?.closest ?? null;
  return { index, reference, reason: whyUnverified(entry), closest };
}

/** Refuses with a list of every citation that does not match. `isOutdated` has earlier evidence checked again. */
export async function checkAdvice(
  context: Context,
  actor: Actor,
  checkId: string,
  pairs: Pair[],
  isOutdated = false,
): Promise<{ advised: AdvisedPair[]; unverified: UnverifiedQuote[] }> {
  const findings = pairs.map((pair, index) => ({
    pair,
    entries: entriesOf(pair, index),
  }));
  const all: Entry[] = findings.flatMap(({ entries }) => entries);
  const due = all.filter((entry) => needsCheck(entry, isOutdated));

  function take(outcomes: CitationOutcome[]): void {
    for (const [place, entry] of due.entries()) entry.outcome = outcomes[place];
    const problems = due.flatMap(problemOf);
    if (problems.length === 0) return;
    throw new ApiError(
      "quote_mismatch",
      "Nothing was published: some findings do not match their documents. Correct each, or mark it unverified.",
      { problems },
    );
  }
  take(await checkCitations(context, actor, checkId, due.map(toCheck), take));

  const advised = findings.map(({ pair, entries: [own, ...references] }) => {
    const advice: Advice = {
      category: pair.draft.category,
      ...citationOf(own),
      references: references.map((entry) => ({
        kind: entry.draft.kind,
        ...citationOf(entry),
      })),
      recommendation: pair.draft.recommendation,
    };
    return { ...pair, advice };
  });
  return { advised, unverified: all.flatMap(unverifiedOf) };
}
