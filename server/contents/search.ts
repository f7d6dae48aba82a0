import type { SearchAnswer, SearchHit } from "@bidcheck/contract/desk/reading";
import { and, asc, eq } from "drizzle-orm";
import type { CheckRow } from "../check-record/tables";
import { isStillHeld } from "../documents/records";
import { documents } from "../documents/tables";
import type { Context } from "../infra/context";
import { type Batch, type BatchContent, batchesOf, readBatch } from "./batches";
import { queueReading } from "./readAhead";
import { type Hit, hitsIn, patternOf, type WordIndex } from "./wordIndex";

const MAX_HITS = 200;
const BATCHES_AT_ONCE = 6;

async function* batchesOfCheck(
  context: Context,
  checkId: string,
): AsyncGenerator<Batch & BatchContent> {
  const files = await context.db
    .select()
    .from(documents)
    .where(and(eq(documents.checkId, checkId), isStillHeld(context.now())))
    .orderBy(asc(documents.id));
  const batches = files.flatMap(batchesOf);
  while (batches.length > 0)
    yield* await Promise.all(
      batches.splice(0, BATCHES_AT_ONCE).map(async (batch) => ({
        ...batch,
        ...(await readBatch(context, batch)),
      })),
    );
}

/** A scan's readings mostly find the same words, so only the one that finds most is used. */
function hitsOnPage(
  readings: WordIndex[],
  pattern: RegExp,
  most: number,
): Hit[] {
  const found = readings.map((index) => hitsIn(index, pattern, most));
  return found.sort((a, b) => b.length - a.length)[0] ?? [];
}

/** Searches what has been read, and has the rest read, which a refund has ruled out. Check access first. */
export async function searchCheck(
  context: Context,
  check: CheckRow,
  query: string,
): Promise<SearchAnswer> {
  const pattern = patternOf(query);
  const hits: SearchHit[] = [];
  const progress = { pagesRead: 0, pagesToRead: 0 };
  const unreadable = new Set<string>();
  const unfinished = new Set<string>();

  for await (const batch of batchesOfCheck(context, check.id)) {
    const { file, firstPage, pageCount, pages } = batch;
    progress.pagesRead += pages.length;
    progress.pagesToRead += pageCount;
    const isUnread = pages.length < pageCount;
    if (isUnread && check.status === "refunded") unreadable.add(file.id);
    else if (isUnread && !unfinished.has(file.id)) {
      unfinished.add(file.id);
      await queueReading(context, batch);
    }
    for (const [at, readings] of pages.entries()) {
      if (readings.length === 0 || file.problem) unreadable.add(file.id);
      if (!pattern || hits.length > MAX_HITS) continue;
      const page = file.pageCount > 0 ? firstPage + at : null;
      for (const hit of hitsOnPage(readings, pattern, MAX_HITS + 1))
        hits.push({ documentId: file.id, page, ...hit });
    }
  }
  return {
    hits: hits.slice(0, MAX_HITS),
    more: hits.length > MAX_HITS,
    complete: unfinished.size === 0,
    progress,
    unreadable: [...unreadable],
  };
}
