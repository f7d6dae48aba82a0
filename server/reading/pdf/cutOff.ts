import type { FileInPieces } from "../../infra/workers/scratchFile";

/** Mail programs and signing tools put padding or a signature after the end marker. */
const TAIL_BYTES = 65_536;

/** PDFium opens what there is of such a file, with pages that are blank or missing. */
export function isCutOff(file: Uint8Array | FileInPieces): boolean {
  const start = Math.max(0, file.length - TAIL_BYTES);
  const tail = Buffer.from(
    "read" in file
      ? file.read(start, file.length - start)
      : file.subarray(start),
  );
  return tail.lastIndexOf("%%EOF") <= tail.lastIndexOf(" 0 obj");
}
