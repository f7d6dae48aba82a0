// Telling which words leave ink takes two drawings of a page. Reading ahead keeps the result for checking quotes.
import pLimit from "p-limit";
import type { Context } from "../infra/context";
import type { KnownPages } from "../reading/reader";
import { READING_VERSION } from "../reading/version";
import { keepExtract, readExtract } from "./extracts";
import type { DocumentRow } from "./tables";

const PAGES_AT_ONCE = 4;
/** All go to the worker in one message. It reads any further ones from the file. */
const MAX_BYTES = 32 * 1024 * 1024;

function nameFor(page: number): string {
  return `seen/${page}, version ${READING_VERSION}`;
}

export function keepSeenText(
  context: Context,
  file: DocumentRow,
  page: number,
  seen: Uint8Array,
): Promise<void> {
  return keepExtract(context, file, nameFor(page), seen);
}

export async function keptSeenText(
  context: Context,
  file: DocumentRow,
  pages: (number | null)[],
): Promise<KnownPages> {
  const known: KnownPages = new Map();
  let bytes = 0;
  await pLimit(PAGES_AT_ONCE).map(new Set(pages), async (page) => {
    if (!page || page > file.pageCount || bytes > MAX_BYTES) return;
    const kept = await readExtract(context, file, nameFor(page));
    if (!kept) return;
    known.set(page, kept);
    bytes += kept.length;
  });
  return known;
}
