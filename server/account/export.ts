import { addAbortSignal, PassThrough, Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import { WORDS } from "@bidcheck/catalogue/server";
import {
  checkDetailSchema,
  EXPORT_ENDING,
  type Language,
} from "@bidcheck/contract";
import { asc } from "drizzle-orm";
import ZipStream from "zip-stream";
import { visibleTo } from "../check-record/access";
import { checks } from "../check-record/tables";
import { readCheckDetail } from "../check-routes/views";
import { findDocument, requirePresent } from "../documents/records";
import { openDocument } from "../documents/storedFile";
import type { Context } from "../infra/context";
import type { Bidder } from "../infra/http/routes";
import { logError } from "../infra/log";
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

/** Each part is read as the bidder when its turn comes, so a deletion stops an export under way. */
async function* entriesOf(
  context: Context,
  bidder: Bidder,
  language: Language,
): AsyncGenerator<Entry> {
  const { db, now } = context;
  const names = WORDS[language].archive;
  const owned = await db
    .select({ id: checks.id })
    .from(checks)
    .where(visibleTo(bidder))
    .orderBy(asc(checks.orderRef));
  const email = context.keyring.unseal("address", bidder.sealedEmail);
  yield asJson(names.account, {
    email: email.toString(),
    pushEnabled: bidder.pushEnabled,
    language: bidder.language,
    exportedAt: now(),
  });

  const nameFolder = folderNamer(FOLDER_NAME_BYTES);
  for (const { id } of owned) {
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
      const row = requirePresent(
        await findDocument(db, bidder, file.id),
        now(),
      );
      yield {
        name: `${folder}/${names.files}/${nameFile(file.fileName)}`,
        content: await openDocument(context, row),
        date: file.uploadedAt,
      };
    }
  }
}

/**
 * All of the bidder's data as a ZIP, made one entry at a time and only as fast as it is read.
 * If any part fails the stream fails, before the ZIP's directory and ending are written.
 */
export function exportAccount(
  context: Context,
  bidder: Bidder,
  language: Language,
): Readable {
  const zip = new ZipStream({ comment: EXPORT_ENDING });
  const add = promisify(zip.entry.bind(zip));
  const output = new PassThrough();
  const stopped = new AbortController();
  void pipeline(zip, output).catch(() => stopped.abort());

  async function write(): Promise<void> {
    for await (const entry of entriesOf(context, bidder, language)) {
      const { name, content, compress, date = context.now() } = entry;
      const source =
        content instanceof Readable ? content : Readable.from([content]);
      // Closes the stored file when the reader goes away.
      addAbortSignal(stopped.signal, source);
      await add(source, { name, date, mode: FILE_MODE, store: !compress });
    }
    zip.finalize();
  }
  write().catch((error: Error) => {
    if (!stopped.signal.aborted)
      logError(context.log, "An export failed", error);
    output.destroy(error);
  });
  return output;
}
