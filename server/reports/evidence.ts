import {
  type Evidence,
  PDF_TYPE,
  type QuoteProblem,
  removalReasonOf,
} from "@bidcheck/contract";
import type { NewFinding } from "@bidcheck/contract/provider";
import { asc, eq } from "drizzle-orm";
import { nameOf } from "../documents/records";
import { withWholeFile } from "../documents/storedFile";
import { type DocumentRow, documents } from "../documents/tables";
import type { Context } from "../infra/context";
import { ApiError } from "../infra/errors";
import { readingIn } from "../reading/reading";
import { citationsAmong } from "./citations";

interface Quoted {
  index: number;
  page: number | null;
  quote: string;
  evidence: Evidence;
}

/** Each finding's evidence, or a refusal that lists every quote that is not where it is said to be. */
export async function gatherEvidence(
  context: Context,
  checkId: string,
  findings: NewFinding[],
): Promise<(Evidence | null)[]> {
  const { db, checkKeys, workers, now } = context;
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
  const allEvidence = findings.map((finding, index) => {
    const citation = citationOf(finding);
    if (!citation) return null;
    if ("problem" in citation) {
      problems.push({ index, reason: citation.problem, foundOnPages: [] });
      return null;
    }
    const { file } = citation;
    const { page, quote, unverified } = finding;
    const evidence: Evidence = {
      documentId: file.id,
      verified: false,
      boxes: [],
      nextPageBoxes: [],
      pageCount: file.pageCount,
    };
    if (
      unverified ||
      file.removed ||
      file.mimeType !== PDF_TYPE ||
      file.pageCount === 0
    )
      return evidence;

    if (quote !== null) {
      const quotes = quotesByFile.get(file) ?? [];
      quotes.push({ index, page, quote, evidence });
      quotesByFile.set(file, quotes);
    } else if (page !== null && page > file.pageCount) {
      problems.push({ index, reason: "page_out_of_range", foundOnPages: [] });
    }
    return evidence;
  });

  for (const [file, quotes] of quotesByFile) {
    const { locations } = await withWholeFile(context, file, (whole) =>
      readingIn(workers).locateQuotes(
        whole,
        quotes.map(({ page, quote }) => ({ page, quote })),
      ),
    );
    quotes.forEach(({ index, evidence }, place) => {
      const location = locations[place];
      if (location?.outcome === "found") {
        Object.assign(evidence, {
          verified: true,
          boxes: location.boxes,
          nextPageBoxes: location.nextPageBoxes,
        });
      } else if (location?.outcome === "problem") {
        problems.push({
          index,
          reason: location.reason,
          foundOnPages: location.foundOnPages,
        });
      }
    });
  }

  if (problems.length === 0) return allEvidence;
  throw new ApiError(
    "quote_mismatch",
    "Nothing was published: some findings do not match their documents. Correct each, or mark it unverified.",
    {
      problems: problems.sort((a, b) => a.index - b.index),
    },
  );
}
