// Pictures of pages. Each is drawn once, and kept with its file.
import type { Context } from "../infra/context";
import { ApiError } from "../infra/errors";
import { logError } from "../infra/log";
import { shareWork } from "../infra/workers/callers";
import type { PictureSize, WhyUnreadable } from "../reading/reader";
import { readingIn } from "../reading/reading";
import { keepExtract, readExtract } from "./extracts";
import { workingCopyOf } from "./storedFile";
import type { DocumentRow } from "./tables";

/** A file has this many places for pictures. Pages that lie so far apart share one, and the newer stays. */
const PLACES: Record<PictureSize, number> = { normal: 250, large: 25 };
/** A kept picture starts with its page's number. */
const NUMBER_BYTES = 4;

export function requirePage(file: DocumentRow, page: number): void {
  if (page > file.pageCount)
    throw new ApiError("not_found", "There is no such page to draw.", {
      detail: "no_such_page",
    });
}

export function unreadablePage(detail: WhyUnreadable): ApiError {
  return new ApiError("not_found", "This page cannot be drawn.", { detail });
}

function sharedPlace(page: number, size: PictureSize): string {
  return `pictures/${size}/${page % PLACES[size]}, format 1`;
}

/** Where no other page replaces it. In a short file that is its usual place. */
function citedPlace(file: DocumentRow, page: number): string {
  return file.pageCount > PLACES.normal
    ? `pictures/cited/${page}, format 1`
    : sharedPlace(page, "normal");
}

async function keptAt(
  context: Context,
  file: DocumentRow,
  page: number,
  place: string,
): Promise<Uint8Array | null> {
  const kept = await readExtract(context, file, place);
  return kept?.readUInt32BE() === page ? kept.subarray(NUMBER_BYTES) : null;
}

async function drawInto(
  context: Context,
  file: DocumentRow,
  page: number,
  size: PictureSize,
  place: string,
): Promise<Uint8Array> {
  const picture = await readingIn(context.workers).drawPage(
    workingCopyOf(context, file),
    page,
    size,
  );
  if (typeof picture === "string") throw unreadablePage(picture);
  const numbered = Buffer.concat([Buffer.alloc(NUMBER_BYTES), picture.bytes]);
  numbered.writeUInt32BE(page);
  await keepExtract(context, file, place, numbered).catch((error: unknown) =>
    logError(context.log, "A page's picture could not be kept", error),
  );
  return picture.bytes;
}

/** A JPEG. Check access first. */
export async function pictureOfPage(
  context: Context,
  file: DocumentRow,
  page: number,
  size: PictureSize,
): Promise<Uint8Array> {
  requirePage(file, page);
  const usual = sharedPlace(page, size);
  const cited = size === "normal" ? citedPlace(file, page) : usual;
  for (const place of new Set([cited, usual])) {
    const kept = await keptAt(context, file, page, place);
    if (kept) return kept;
  }
  return shareWork(context, `${file.id}/${size}/${page}`, (shared) =>
    drawInto(shared, file, page, size, usual),
  );
}

/** The work is not shared, since a bidder who joined it would wait behind long jobs. */
export async function prepareCitedPage(
  context: Context,
  file: DocumentRow,
  page: number,
): Promise<void> {
  const place = citedPlace(file, page);
  if (!(await keptAt(context, file, page, place)))
    await drawInto(context, file, page, "normal", place);
}
