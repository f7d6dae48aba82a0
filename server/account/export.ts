import { addAbortSignal, Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { promisify } from "node:util";
import { WORDS } from "@bidcheck/catalogue/server";
import {
  checkDetailSchema,
  EXPORT_ENDING,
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
import { ApiError, notFound } from "../infra/errors";
import type { Download } from "../infra/http/download";
import { hangUpOf } from "../infra/http/hangUp";
import type { Bidder } from "../infra/http/routes";
import { askedLanguage } from "../infra/language";
import { logError } from "../infra/log";
import { onBehalfOf } from "../infra/workers/callers";
import { readReportPdf } from "../reports/pdf";
import { readReport } from "../reports/read";
import { folderNamer } from "./archiveNames";

/** Short, since Windows limits the whole path. */
const FOLDER_NAME_BYTES = 100;

/** An entry without a mode counts as made on DOS, and `unzip` then garbles its diacritics. */
const FILE_MODE = 0o644;

interface Entry {
  name: string;
  content: Readable | Uint8Array;
  date?: string;
  /** Documents and PDFs are compressed already. */
  compress?: boolean;
}

function asJson(name: string, value: unknown): Entry {
  const content = Buffer.from(JSON.stringify(value, null, 2));
  return { name, content, compress: true };
}

/** Each part is read as the bidder when its turn comes. */
async function* entriesOf(
  context: Context,
  bidder: Bidder,
  language: Language,
  checkIds: string[],
): AsyncGenerator<Entry> {
  const names = WORDS[language].archive;
  const email = context.keyring.unseal("address", bidder.sealedEmail);
  yield asJson(names.account, {
    email: email.toString(),
    pushEnabled: bidder.pushEnabled,
    language: bidder.language,
    exportedAt: context.now(),
  });

  const nameFolder = folderNamer(FOLDER_NAME_BYTES);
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
      const { body } = await readReportPdf(
        context,
        bidder,
        check.report.id,
        language,
      );
      yield { name: `${folder}/${names.report}`, content: body };
    }
    const nameFile = folderNamer();
    for (const file of check.documents) {
      if (file.deletedAt) continue;
      const name = `${folder}/${names.files}/${nameFile(file.fileName)}`;
      const { body } = await downloadDocument(context, bidder, file.id);
      yield { name, content: body, date: file.uploadedAt };
    }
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

  const zip = new ZipStream({ comment: EXPORT_ENDING });
  const add = promisify(zip.entry.bind(zip));
  const signal = hangUpOf(request);
  const asBidder = onBehalfOf(context, request);
  const entries = entriesOf(asBidder, bidder, language, ids);
  async function write(): Promise<void> {
    for await (const { name, content, compress, date = now() } of entries) {
      const source =
        content instanceof Readable ? content : Readable.from([content]);
      // zip-stream hears only a source's first error, and answers only while it is read.
      await Promise.all([
        finished(addAbortSignal(signal, source)),
        add(source, { name, date, mode: FILE_MODE, store: !compress }),
      ]);
      // So that nothing added after a sign-out gets in.
      await request.recheckSession();
    }
    zip.finalize();
  }
  write().catch((error: Error) => {
    const isRefusal =
      error instanceof ApiError && error.body.code !== "unavailable";
    if (!signal.aborted && !isRefusal) logError(log, "An export failed", error);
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
