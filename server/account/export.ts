import { addAbortSignal, Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { promisify } from "node:util";
import { WORDS } from "@bidcheck/catalogue/server";
import {
  checkDetailSchema,
  EXPORT_ENDING,
  EXPORT_WITH_GAPS,
  type Language,
  ZIP_TYPE,
} from "@bidcheck/contract";
import { and, asc, gt, max } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import ZipStream from "zip-stream";
import { visibleTo } from "../check-record/access";
import { checks, deletions } from "../check-record/tables";
import { readCheckDetail } from "../check-routes/views";
import { downloadDocument } from "../documents/storedFile";
import type { Context } from "../infra/context";
import { isAnyOf } from "../infra/database/sql";
import { isRefusal, notFound } from "../infra/errors";
import type { Download } from "../infra/http/download";
import { hangUpOf } from "../infra/http/hangUp";
import type { Bidder } from "../infra/http/routes";
import { askedLanguage } from "../infra/language";
import { logError } from "../infra/log";
import { isMissingObject } from "../infra/objects/openObject";
import { onBehalfOf } from "../infra/workers/callers";
import { readReportPdf } from "../reports/pdf";
import { readReport } from "../reports/read";
import { folderNamer, NAME_LENGTHS } from "./archiveNames";

/**
 * A reader that goes front to back finds the end of a streamed entry only if it is deflated.
 * Level 0 does that cheaply, and documents are compressed already.
 */
const DEFLATING = { level: 0, chunkSize: 128 * 1024 };

/** An entry without a mode counts as made on DOS, and `unzip` then garbles its diacritics. */
const FILE_MODE = 0o644;

interface Entry {
  name: string;
  content: Readable | Uint8Array;
  date?: string;
}

function asJson(name: string, value: unknown): Entry {
  return { name, content: Buffer.from(JSON.stringify(value, null, 2)) };
}

/** Each part is read as the bidder when its turn comes. Lost files go to `gaps`, or else fail. */
async function* entriesOf(
  context: Context,
  bidder: Bidder,
  language: Language,
  checkIds: string[],
  gaps?: string[],
): AsyncGenerator<Entry> {
  const names = WORDS[language].archive;
  async function* stored(
    name: string,
    download: Promise<Download>,
    date?: string,
  ): AsyncGenerator<Entry> {
    try {
      yield { name, content: (await download).body, date };
    } catch (error) {
      if (!gaps || !isMissingObject(error)) throw error;
      gaps.push(name);
    }
  }

  const email = context.keyring.unseal("address", bidder.sealedEmail);
  yield asJson(names.account, {
    email: email.toString(),
    pushEnabled: bidder.pushEnabled,
    language: bidder.language,
    exportedAt: context.now(),
  });

  const nameFolder = folderNamer(NAME_LENGTHS.folder);
  for (const id of checkIds) {
    // The schema leaves out the provider's fields.
    const check = checkDetailSchema.parse(
      await readCheckDetail(context, bidder, id),
    );
    const folder = nameFolder(`${check.orderRef} ${check.tenderTitle}`);
    yield asJson(`${folder}/${names.check}`, check);
    if (check.report) {
      const { json } = await readReport(
        context,
        bidder.emailHash,
        check.report.id,
      );
      yield asJson(`${folder}/${names.findings}`, JSON.parse(String(json)));
      yield* stored(
        `${folder}/${names.report}`,
        readReportPdf(context, bidder, check.report.id, language),
      );
    }
    const nameFile = folderNamer(NAME_LENGTHS.file);
    for (const file of check.documents) {
      if (file.deletedAt) continue;
      yield* stored(
        `${folder}/${names.files}/${nameFile(file.fileName)}`,
        downloadDocument(context, bidder, file.id),
        file.uploadedAt,
      );
    }
  }
  if (gaps?.length) {
    const note = [names.missingNote, "", ...gaps, ""].join("\r\n");
    yield { name: names.missing, content: Buffer.from(note) };
  }
}

/**
 * All of the bidder's data as a ZIP, made one entry at a time and only as fast as it is read.
 * If any part fails the stream fails, before the ZIP's directory and ending are written.
 */
export async function exportAccount(
  context: Context,
  request: FastifyRequest,
): Promise<Download> {
  const { db, log, now } = context;
  const { bidder } = request;
  const language = askedLanguage(request.headers);
  const [last] = await db
    .select({ at: max(deletions.position) })
    .from(deletions);
  const owned = await db
    .select({ id: checks.id })
    .from(checks)
    .where(visibleTo(bidder))
    .orderBy(asc(checks.orderRef));
  const ids = owned.map(({ id }) => id);
  const deletedSince = and(
    gt(deletions.position, last?.at ?? 0),
    isAnyOf(deletions.checkId, ids),
  );

  const zip = new ZipStream({ zlib: DEFLATING });
  const add = promisify(zip.entry.bind(zip));
  const signal = hangUpOf(request);
  const asBidder = onBehalfOf(context, request);
  const gaps: string[] | undefined =
    request.headers.prefer === EXPORT_WITH_GAPS.preference ? [] : undefined;
  const entries = entriesOf(asBidder, bidder, language, ids, gaps);
  async function write(): Promise<void> {
    for await (const { name, content, date = now() } of entries) {
      const source =
        content instanceof Readable ? content : Readable.from([content]);
      // zip-stream hears only a source's first error, and answers only while it is read.
      await Promise.all([
        finished(addAbortSignal(signal, source)),
        add(source, { name, date, mode: FILE_MODE, store: false }),
      ]);
      // So that nothing added after a sign-out gets in.
      await request.recheckSession();
    }
    zip.setComment(gaps?.length ? EXPORT_WITH_GAPS.ending : EXPORT_ENDING);
    zip.finalize();
  }
  write().catch((error: Error) => {
    if (!signal.aborted && !isRefusal(error))
      logError(log, "An export failed", error);
    zip.destroy(error);
  });
  return {
    body: zip,
    mimeType: ZIP_TYPE,
    fileName: WORDS[language].archive.fileName,
    async recheck() {
      if (await db.$count(deletions, deletedSince)) throw notFound();
    },
  };
}
