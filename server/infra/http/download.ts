import { addAbortSignal, PassThrough, pipeline, Readable } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import { callbackify } from "node:util";
import contentDisposition from "content-disposition";
import type { FastifyReply } from "fastify";
import { MINUTE_MS } from "../time";
import { hangUpOf } from "./hangUp";
import type { Recheck } from "./routes";

const RECHECK_MS = 2_000;
const UNREAD_MS = 5 * MINUTE_MS;

export interface Download {
  /** A stream goes without a length, so a failure at its very end still breaks the download visibly. */
  body: Readable | Uint8Array;
  mimeType: string;
  fileName: string;
  recheck: Recheck;
}

/** Goes on only while the caller's session lasts and the content is still theirs to read. */
export function sendDownload(
  reply: FastifyReply,
  { body, mimeType, fileName, recheck }: Download,
): FastifyReply {
  const { request, raw } = reply;
  const signal = hangUpOf(request);
  async function recheckAccess(): Promise<void> {
    await request.recheckSession();
    await recheck();
  }
  async function watch(): Promise<void> {
    while ((await sleep(RECHECK_MS, true, { signal })) && !raw.writableFinished)
      await recheckAccess();
  }
  // A reset also discards what the system has queued for a stalled reader.
  watch().catch(() => raw.writableFinished || request.socket.resetAndDestroy());
  raw.setTimeout(UNREAD_MS);

  const attachment = contentDisposition(fileName.replace(/[/\\]/g, "-"));
  reply.type(mimeType).header("content-disposition", attachment);
  if (!(body instanceof Readable)) return reply.send(body);
  const checkedAtEnd = new PassThrough({ flush: callbackify(recheckAccess) });
  // Fastify hears of any error from the last stream.
  pipeline(body, checkedAtEnd, () => {});
  return reply.send(addAbortSignal(signal, checkedAtEnd));
}
