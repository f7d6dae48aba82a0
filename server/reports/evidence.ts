import {
  type Evidence,
  type QuoteProblem,
  removalReasonOf,
} from "@bidcheck/contract";
import { asc, eq } from "drizzle-orm";
import { findCheck } from "../check-record/access";
import { nameOf } from "../documents/records";
import { workingCopyOf } from "../documents/storedFile";
import { type DocumentRow, documents } from "../documents/tables";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import { ApiError } from "../infra/errors";
import type {
  NewFinding,
  UnverifiedQuote,
  UnverifiedReason,
} from "../provider-api/schemas";
import type { QuoteLocation } from "../reading/reader";
import { readingIn } from "../reading/reading";
import { citationsAmong } from "./citations";
import { type LocatedQuote, lookAtPictures } from "./recognised";

type CitedFile = DocumentRow & { removed: boolean };

interface Quoted {
  index: number;
  page: number | null;
  quote: string;
  evidence: Evidence;
}

function byIndex(a: { index: number }, b: { index: number }): number {
  return a.index - b.index;
}

export interface GatheredEvidence {
  evidence: (Evidence | null)[];
  /** Every finding that has a quote which was not found. */
  unverified: UnverifiedQuote[];
}

async function locateInText(
  context: Context,
  quotesByFile: Map<DocumentRow, Quoted[]>,
): Promise<(Quoted & LocatedQuote)[]> {
  const located = [];
  for (const [file, quotes] of quotesByFile) {
    const { locations } = await readingIn(context.workers).locateQuotes(
      workingCopyOf(context, file),
      quotes.map(({ page, quote }) => ({ page, quote })),
    );
    for (const [place, quote] of quotes.entries())
      located.push({
        ...quote,
        file,
        location: locations[place] as QuoteLocation,
      });
  }
  return located;
}

/** A dynamic form's page count is its placeholder's, so no page of it is known to be past the end. */
async function hasKnownEnd(
  context: Context,
  file: CitedFile,
): Promise<boolean> {
  if (file.removed) return true;
  const { problem } = await readingIn(context.workers).inspect(
    workingCopyOf(context, file),
  );
  return problem !== "dynamic_form";
}

/** Each finding's evidence, or a refusal that lists every quote that is not where it is said to be. */
export async function gatherEvidence(
  context: Context,
  checkId: string,
  findings: NewFinding[],
): Promise<GatheredEvidence> {
  const { db, checkKeys, now } = context;
  const key = await checkKeys.get(checkId);
  const rows = await db
    .select()
    .from(documents)
    .where(eq(documents.checkId, checkId))
    .orderBy(asc(documents.id));
  const citationOf = citationsAmong(
    rows.map((row) => ({
      ...row,
      name: nameOf(key, row),
      removed: removalReasonOf(row, now()) !== null,
    })),
  );

  const problems: QuoteProblem[] = [];
  const quotesByFile = new Map<DocumentRow, Quoted[]>();
  const unverified: UnverifiedQuote[] = [];
  const pastTheEnd = new Map<CitedFile, number[]>();
  const allEvidence = findings.map((finding, index) => {
    const { page, quote } = finding;
    const leaveUnverified = (reason: UnverifiedReason): void => {
      if (quote !== null)
        unverified.push({ index, reference: null, closest: null, reason });
    };
    const citation = citationOf(finding);
    if (!citation) {
      leaveUnverified(finding.unverified ? "marked_unverified" : "no_document");
      return null;
    }
    if ("problem" in citation) {
      problems.push({
        index,
        reference: null,
        closest: null,
        reason: citation.problem,
        foundOnPages: [],
      });
      return null;
    }
    const { file } = citation;
    const evidence: Evidence = {
      documentId: file.id,
      verified: false,
      boxes: [],
      nextPageBoxes: [],
      sheet: null,
      cell: null,
      pageCount: file.pageCount,
    };
    const isPastTheEnd = file.pageCount > 0 && (page ?? 0) > file.pageCount;
    const isChecked = quote !== null && !finding.unverified && !file.removed;
    if (isChecked) {
      const quotes = quotesByFile.get(file) ?? [];
      quotes.push({ index, page, quote, evidence });
      quotesByFile.set(file, quotes);
    } else {
      if (isPastTheEnd)
        pastTheEnd.set(file, [...(pastTheEnd.get(file) ?? []), index]);
      leaveUnverified(file.removed ? "file_removed" : "marked_unverified");
    }
    return evidence;
  });

  for (const [file, indexes] of pastTheEnd) {
    if (!(await hasKnownEnd(context, file))) continue;
    for (const index of indexes)
      problems.push({
        index,
        reference: null,
        closest: null,
        reason: "page_out_of_range",
        foundOnPages: [],
      });
  }
  const located = await locateInText(context, quotesByFile);
  for (const { index, location } of located) {
    if (location.outcome !== "problem") continue;
    const { reason, foundOnPages } = location;
    problems.push({
      index,
      reference: null,
      closest: null,
      reason,
      foundOnPages,
    });
  }
  // Before recognition, which is slow and refuses nothing.
  if (problems.length > 0) {
    throw new ApiError(
      "quote_mismatch",
      "Nothing was published: some findings do not match their documents. Correct each, or mark it unverified.",
      { problems: problems.sort(byIndex) },
    );
  }

  const { country } = await findCheck(db, SYSTEM, checkId);
  await lookAtPictures(context, country, located);
  for (const { index, location, evidence } of located) {
    if (location.outcome === "found") {
      const { outcome: _, ...place } = location;
      Object.assign(evidence, { verified: true, ...place });
    } else if (location.outcome === "unreadable") {
      unverified.push({
        index,
        reference: null,
        closest: null,
        reason: location.reason,
      });
    }
  }
  return { evidence: allEvidence, unverified: unverified.sort(byIndex) };
}
