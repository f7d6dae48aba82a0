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

/** A JPEG. Check access first. */
export async function pictureOfPage(
  context: Context,
  file: DocumentRow,
  page: number,
  size: PictureSize,
): Promise<Uint8Array> {
  requirePage(file, page);
  const name = `pictures/${size}/${page % PLACES[size]}, format 1`;
  const kept = await readExtract(context, file, name);
  if (kept?.readUInt32BE() === page) return kept.subarray(NUMBER_BYTES);

  return shareWork(context, `${file.id}/${size}/${page}`, async (shared) => {
    const picture = await readingIn(shared.workers).drawPage(
      workingCopyOf(context, file),
      page,
      size,
    );
    if (typeof picture === "string") throw unreadablePage(picture);
    const numbered = Buffer.concat([Buffer.alloc(NUMBER_BYTES), picture.bytes]);
    numbered.writeUInt32BE(page);
    await keepExtract(context, file, name, numbered).catch((error: unknown) =>
      logError(context.log, "A page's picture could not be kept", error),
    );
    return picture.bytes;
  });
}
