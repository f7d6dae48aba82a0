// Holds citations against the check's files. A finding's own and its references are all alike here.
import type { Country, Evidence, QuoteProblem } from "@bidcheck/contract";
import { findCheck } from "../check-record/access";
import { recordReading } from "../check-record/history";
import { keptTurns } from "../documents/recognisedWords";
import { keptSeenText } from "../documents/seenText";
import { workingCopyOf } from "../documents/storedFile";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { NewCitation, UnverifiedReason } from "../provider-api/schemas";
import type { QuoteLocation } from "../reading/reader";
import { readingIn } from "../reading/reading";
import { citationsAmong } from "./citations";
import { filesOfCheck, type NamedFile } from "./files";
import { type LocatedQuote, lookAtPictures } from "./recognised";

export interface CitationOutcome
  extends Pick<QuoteProblem, "foundOnPages" | "closest"> {
  evidence: Evidence | null;
  /** Why it cannot be published. */
  problem: QuoteProblem["reason"] | null;
  /** Why its quote would be published unverified. */
  unverified: UnverifiedReason | null;
}

/** `index` is what an error calls it: its place in the list, unless given. */
type Asked = NewCitation & { index?: number };

interface Cited extends NewCitation {
  index: number;
  file: NamedFile;
  outcome: CitationOutcome & { evidence: Evidence };
}

const NOTHING_KNOWN: CitationOutcome = {
  evidence: null,
  problem: null,
  unverified: null,
  foundOnPages: [],
  closest: null,
};

function isToBeFound(cited: Cited): cited is Cited & { quote: string } {
  const { quote, unverified, file, outcome } = cited;
  return (
    quote !== null && !(unverified || file.removalReason || outcome.problem)
  );
}

function withoutFile({ quote, unverified }: NewCitation): CitationOutcome {
  const reason = unverified ? "marked_unverified" : "no_document";
  return { ...NOTHING_KNOWN, unverified: quote === null ? null : reason };
}

/** How it stands unless its quote is looked for. */
function beforeReading(
  { page, quote, area }: NewCitation,
  { id, pageCount, removalReason }: NamedFile,
): Cited["outcome"] {
  const hasPage = page === null ? pageCount === 1 : pageCount > 0;
  const reason = removalReason ? "file_removed" : "marked_unverified";
  return {
    ...NOTHING_KNOWN,
    problem: area && !hasPage ? "no_page_to_mark" : null,
    unverified: quote === null ? null : reason,
    evidence: {
      documentId: id,
      verified: false,
      boxes: area ? [area] : [],
      nextPageBoxes: [],
      sheet: null,
      cell: null,
      pageCount,
    },
  };
}

function takeLocation({
  outcome,
  location,
  turns,
}: Cited & LocatedQuote): void {
  if (turns) outcome.evidence.turns = turns;
  outcome.problem = location.outcome === "problem" ? location.reason : null;
  outcome.unverified =
    location.outcome === "unreadable" ? location.reason : null;
  outcome.closest = ("closest" in location && location.closest) || null;
  if (location.outcome === "problem")
    outcome.foundOnPages = location.foundOnPages;
  if (location.outcome !== "found") return;
  const { outcome: _, ...place } = location;
  Object.assign(outcome.evidence, { verified: true, ...place });
}

async function refusePagesPastTheEnd(
  context: Context,
  file: NamedFile,
  citations: Cited[],
): Promise<void> {
  const past = citations.filter(({ page }) => (page ?? 0) > file.pageCount);
  if (past.length === 0 || file.pageCount === 0) return;
  if (!file.removalReason) {
    const { problem } = await readingIn(context.workers).inspect(
      workingCopyOf(context, file),
    );
    // Its page count is its placeholder's.
    if (problem === "dynamic_form") return;
  }
  for (const { outcome } of past) outcome.problem = "page_out_of_range";
}

/** From what has been recognised already, since these citations ask for no recognition. */
async function turnUpright(
  context: Context,
  file: NamedFile,
  citations: Cited[],
): Promise<void> {
  const known = new Map<number, number | undefined>();
  for (const { page: given, outcome } of citations) {
    const page = given ?? 1;
    if (page > file.pageCount) continue;
    if (!known.has(page)) known.set(page, await keptTurns(context, file, page));
    const turns = known.get(page);
    if (turns) outcome.evidence.turns = turns;
  }
}

async function locateInText(
  context: Context,
  file: NamedFile,
  quotes: (Cited & { quote: string })[],
  country: Country,
): Promise<(Cited & LocatedQuote)[]> {
  const { locations } = await readingIn(context.workers).locateQuotes(
    workingCopyOf(context, file),
    quotes.map(({ page, quote, at }) => ({ page, quote, at })),
    country,
    await keptSeenText(
      context,
      file,
      quotes.map(({ page }) => page),
    ),
  );
  return quotes.map((quote, place) => ({
    ...quote,
    location: locations[place] as QuoteLocation,
  }));
}

/**
 * An outcome for each citation, in their order. `onProblemsKnown` may throw to save
 * the time of recognition, which is slow and finds no further problem.
 */
export async function checkCitations(
  context: Context,
  actor: Actor,
  checkId: string,
  citations: Asked[],
  onProblemsKnown?: (outcomes: CitationOutcome[]) => void,
): Promise<CitationOutcome[]> {
  const { db, checkKeys, now } = context;
  const { country } = await findCheck(db, actor, checkId);
  const key = await checkKeys.get(checkId);
  const fileOf = citationsAmong(await filesOfCheck(db, key, checkId, now()));

  const byFile = new Map<NamedFile, Cited[]>();
  const outcomes = citations.map((citation, index): CitationOutcome => {
    const named = fileOf(citation);
    if (!named) return withoutFile(citation);
    if ("problem" in named) return { ...NOTHING_KNOWN, ...named };
    const { file } = named;
    const outcome = beforeReading(citation, file);
    const cited = byFile.get(file) ?? [];
    cited.push({ index, ...citation, file, outcome });
    byFile.set(file, cited);
    return outcome;
  });

  const located: (Cited & LocatedQuote)[] = [];
  for (const [file, cited] of byFile) {
    const unsought = cited.filter((one) => !isToBeFound(one));
    await refusePagesPastTheEnd(context, file, unsought);
    await turnUpright(context, file, unsought);
    const quotes = cited.filter(isToBeFound);
    if (quotes.length === 0) continue;
    const deed = { actor, checkId, documentId: file.id };
    await recordReading(context, { ...deed, action: "document_read" });
    for (const quote of await locateInText(context, file, quotes, country))
      located.push(quote);
  }
  located.forEach(takeLocation);
  onProblemsKnown?.(outcomes);

  await lookAtPictures(context, country, located);
  located.forEach(takeLocation);
  return outcomes;
}
