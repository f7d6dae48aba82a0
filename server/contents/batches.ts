// What has been read ahead is kept in batches of pages, so that a search fetches few objects.
import { deserialize, serialize } from "node:v8";
import { keepExtract, readExtract } from "../documents/extracts";
import type { DocumentRow } from "../documents/tables";
import type { Context } from "../infra/context";
import { READING_VERSION } from "../reading/version";
import type { WordIndex } from "./wordIndex";

const BATCH_PAGES = 25;

export interface Batch {
  file: DocumentRow;
  firstPage: number;
  pageCount: number;
}

export interface BatchContent {
  /** The readings of each page that has been read, in order. One that cannot be read has none. */
  pages: WordIndex[][];
  /** How often the next page has failed. */
  failures: number;
}

/** A file without pages counts as one page. */
export function batchesOf(file: DocumentRow): Batch[] {
  const pages = Math.max(1, file.pageCount);
  return Array.from({ length: Math.ceil(pages / BATCH_PAGES) }, (_, at) => ({
    file,
    firstPage: at * BATCH_PAGES + 1,
    pageCount: Math.min(BATCH_PAGES, pages - at * BATCH_PAGES),
  }));
}

function nameOf({ firstPage, pageCount }: Batch): string {
  return `search/${firstPage}+${pageCount}, version ${READING_VERSION}`;
}

export async function readBatch(
  context: Context,
  batch: Batch,
): Promise<BatchContent> {
  const kept = await readExtract(context, batch.file, nameOf(batch));
  return kept ? deserialize(kept) : { pages: [], failures: 0 };
}

/** Not as JSON, whose decoding would take longer than the search. */
export function keepBatch(
  context: Context,
  batch: Batch,
  content: BatchContent,
): Promise<void> {
  return keepExtract(context, batch.file, nameOf(batch), serialize(content));
}
