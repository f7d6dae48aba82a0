import type { Words } from "@bidcheck/catalogue";
import { type FileRefusal, MAX_UPLOAD_BYTES } from "@bidcheck/contract";
import { formatSize } from "@/utils/formatSize";
import type { MissingFile } from "./outbox";

type Reason =
  | FileRefusal
  | "empty"
  | "too_large"
  | "too_many"
  | "unreadable"
  | "unreadable_photo";

/** Why a chosen file is not added. The reason is stored as a code, since it may be read in another language. */
export class Refusal extends Error {
  constructor(
    readonly reason: Reason,
    readonly bytes?: number,
  ) {
    super(reason);
  }
}

export function whyNotAdded(
  words: Words,
  { reason = "", refusedBytes = 0 }: MissingFile,
): string {
  const { upload, errors, fileRefusals } = words;
  const size = formatSize(words, refusedBytes);
  const sentences: Partial<Record<string, string>> = {
    ...fileRefusals,
    empty: errors.codes.empty_file,
    // Just over the limit, the rounded size would read as the limit itself.
    too_large:
      size === formatSize(words, MAX_UPLOAD_BYTES)
        ? upload.tooLarge
        : upload.tooLargeAt({ size }),
    too_many: errors.codes.too_many_files,
    unreadable_photo: upload.unreadablePhoto,
  };
  return sentences[reason] ?? upload.unreadable;
}
