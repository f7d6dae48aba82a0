import { Readable } from "node:stream";
import { createWorkerPool } from "../../infra/workers/pool";
import { lendOnce } from "../../infra/workers/scratchFile";
import type { CitedQuote, DocumentFile, PictureSize } from "../reader";
import { readingIn } from "../reading";

const toRead = ({ bytes, mimeType }: DocumentFile) => ({
  mimeType,
  lend: lendOnce(async () => Readable.from([Buffer.from(bytes)])),
});

/** Reading in a worker of its own, of files that are given as bytes. */
export function startReading(limits = {}) {
  const workers = createWorkerPool({ workers: 1, ...limits });
  const reading = readingIn(workers);
  return {
    ...reading,
    inspect: (file: DocumentFile) => reading.inspect(toRead(file)),
    drawPage: (file: DocumentFile, page: number, size?: PictureSize) =>
      reading.drawPage(toRead(file), page, size),
    locateQuotes: (file: DocumentFile, quotes: CitedQuote[]) =>
      reading.locateQuotes(toRead(file), quotes, "RO"),
    workers,
    close: workers.close,
  };
}
