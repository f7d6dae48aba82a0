import { WORDS } from "@bidcheck/catalogue/server";
import {
  type Language,
  MAX_ATTACHMENT_BYTES,
  PDF_TYPE,
} from "@bidcheck/contract";
import { and, eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import {
  found,
  lockCheck,
  requireLinked,
  visibleTo,
} from "../check-record/access";
import { markChanged } from "../check-record/changeTime";
import { recordChange } from "../check-record/history";
import { type CheckRow, checks } from "../check-record/tables";
import { presentTender } from "../check-record/tender";
import { receiveFile } from "../documents/intake";
import { openStoredFile } from "../documents/storedFile";
import { type Actor, SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import type { Download } from "../infra/http/download";
import type { Bidder } from "../infra/http/routes";
import { queueRemoval } from "../infra/objects/removals";
import { filesOfCheck } from "./files";
import type { PrintedReport } from "./print/printed";
import { printReport } from "./print/printReport";
import { readReportOf, refuseRefunded } from "./read";
import { reports } from "./tables";

interface PdfRecord {
  check: CheckRow;
  storageKey: string | null;
  cipherHeader: Uint8Array | null;
}

async function findPdfRecord(
  db: Queries,
  actor: Actor,
  reportId: string,
): Promise<PdfRecord> {
  const record = found(
    await db
      .select({
        check: checks,
        storageKey: reports.pdfStorageKey,
        cipherHeader: reports.pdfCipherHeader,
      })
      .from(reports)
      .innerJoin(checks, eq(checks.id, reports.checkId))
      .where(and(eq(reports.id, reportId), visibleTo(actor))),
  );
  refuseRefunded(requireLinked(record.check).status);
  return record;
}

/** Adds the provider, and the files that the check held while the report was written. */
export async function printForCheck(
  { db, checkKeys, settings, workers, now }: Context,
  check: CheckRow,
  report: Omit<PrintedReport, "providerName" | "supportEmail" | "files">,
): Promise<Uint8Array> {
  const { publishedAt, revisedAt, madeAt } = report;
  const from = new Date(publishedAt ?? madeAt);
  const until = new Date(revisedAt ?? from);
  const key = await checkKeys.get(check.id);
  const files = (await filesOfCheck(db, key, check.id, now()))
    .filter(
      (file) =>
        file.uploadedAt <= until && (file.deletedAt ?? file.deleteAfter) > from,
    )
    .map(({ fileName, role }) => ({ fileName, role }));
  const { providerName, supportEmail } = settings;
  return printReport(workers, presentTender(check), {
    ...report,
    providerName,
    supportEmail,
    files,
  });
}

/** Generated afresh, so that it shows the ticks and the deadline of this moment. */
export async function readReportPdf(
  context: Context,
  bidder: Bidder,
  reportId: string,
  language: Language,
): Promise<Download> {
  const recheck = () => findPdfRecord(context.db, bidder, reportId);
  const { check, storageKey, cipherHeader } = await recheck();
  const fileName = `${WORDS[language].reportPdf.fileName(check)}.pdf`;
  const pdf = { mimeType: PDF_TYPE, fileName, recheck };
  if (storageKey && cipherHeader) {
    const file = { checkId: check.id, storageKey, cipherHeader };
    return { ...pdf, body: await openStoredFile(context, file, recheck) };
  }
  const madeAt = context.now().toISOString();
  const report = {
    ...(await readReportOf(context, check)),
    madeAt,
    isDraft: false,
    language,
  };
  return { ...pdf, body: await printForCheck(context, check, report) };
}

export async function replaceReportPdf(
  context: Context,
  request: FastifyRequest,
  reportId: string,
): Promise<{ sizeBytes: number }> {
  const { check } = await findPdfRecord(context.db, SYSTEM, reportId);
  return receiveFile(
    context,
    request,
    { checkId: check.id, maxBytes: MAX_ATTACHMENT_BYTES },
    async (tx, file, keep) => {
      if (file.mimeType !== PDF_TYPE)
        throw new ApiError("unsupported_type", "The report must be a PDF.");
      await lockCheck(tx, SYSTEM, check.id);
      const { storageKey: replaced } = await findPdfRecord(
        tx,
        SYSTEM,
        reportId,
      );
      await tx
        .update(reports)
        .set({
          pdfStorageKey: file.storageKey,
          pdfCipherHeader: file.cipherHeader,
        })
        .where(eq(reports.id, reportId));
      await keep();
      await markChanged(tx, [check.id], context.now());
      await recordChange(context, tx, {
        actor: request.actor,
        checkId: check.id,
        action: "report_pdf_replaced",
      });
      await queueRemoval(context, tx, replaced ? [replaced] : []);
      return { sizeBytes: file.sizeBytes };
    },
  );
}
