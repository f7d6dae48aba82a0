// Excerpts are the bidder's document, so they are kept with the file and never in the report.
import { type Excerpt, hasExcerpt, type Report } from "@bidcheck/contract";
import { findCheck, found } from "../check-record/access";
import { keepExtract, readExtract } from "../documents/extracts";
import { findPresentDocument } from "../documents/records";
import { workingCopyOf } from "../documents/storedFile";
import type { DocumentRow } from "../documents/tables";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import { notFound } from "../infra/errors";
import type { Bidder } from "../infra/http/routes";
import { shareWork } from "../infra/workers/callers";
import { readingIn } from "../reading/reading";
import { readReport } from "./read";

const EXTRACT_NAME = "excerpts, format 1";

type ByQuote = [quote: string, excerpt: Excerpt | null][];

async function readKept(context: Context, file: DocumentRow): Promise<ByQuote> {
  const kept = await readExtract(context, file, EXTRACT_NAME);
  return kept ? JSON.parse(kept.toString()) : [];
}

/** All at once, since one costs a reading of the whole file. */
async function makeAll(
  context: Context,
  file: DocumentRow,
  quotes: string[],
): Promise<ByQuote> {
  const { country } = await findCheck(context.db, SYSTEM, file.checkId);
  const excerpts = await readingIn(context.workers).makeExcerpts(
    workingCopyOf(context, file),
    quotes.map((quote) => ({ quote })),
    country,
  );
  const made: ByQuote = quotes.map((quote, at) => [
    quote,
    excerpts[at] ?? null,
  ]);
  await keepExtract(context, file, EXTRACT_NAME, JSON.stringify(made));
  return made;
}

export async function readExcerpt(
  context: Context,
  bidder: Bidder,
  reportId: string,
  findingId: string,
  knownRevision?: number,
): Promise<Excerpt> {
  const { json } = await readReport(context, bidder.emailHash, reportId);
  const report: Report = JSON.parse(String(json));
  const cited = report.findings.flatMap(({ id, revision, quote, evidence }) =>
    quote !== null && evidence && hasExcerpt(evidence)
      ? [{ id, revision, quote, documentId: evidence.documentId }]
      : [],
  );
  const { quote, documentId } = found(
    cited.filter(
      ({ id, revision }) =>
        id === findingId && revision === (knownRevision ?? revision),
    ),
  );
  const file = await findPresentDocument(context, bidder, documentId);
  const quotes = cited
    .filter((one) => one.documentId === documentId)
    .map((one) => one.quote);

  const isWanted = ([one]: ByQuote[number]): boolean => one === quote;
  const made = (): Promise<ByQuote> =>
    shareWork(context, `${file.id}/excerpts/${report.revision}`, (shared) =>
      makeAll(shared, file, [...new Set(quotes)]),
    );
  const [, excerpt] =
    (await readKept(context, file)).find(isWanted) ??
    found((await made()).filter(isWanted));
  if (!excerpt) throw notFound();
  return excerpt;
}
