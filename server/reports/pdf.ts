import type { Readable } from "node:stream";
import {
  MAX_ATTACHMENT_BYTES,
  PDF_TYPE,
  type Report,
} from "@bidcheck/contract";
import { and, eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import {
  type Actor,
  found,
  lockCheck,
  requireLinked,
  visibleTo,
} from "../checks/access";
import { checks } from "../checks/tables";
import { readCheck } from "../checks/views";
import { receiveFile } from "../documents/intake";
import { openStoredFile } from "../documents/storedFile";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import type { Bidder } from "../infra/http/routes";
import { queueRemoval } from "../infra/objects/removals";
import { readReport, refuseRefunded } from "./read";
import { reports } from "./tables";

interface PdfRecord {
  checkId: string;
  storageKey: string | null;
  cipherHeader: Uint8Array | null;
}

async function findPdfRecord(
  db: Queries,
  actor: Actor,
  reportId: string,
): Promise<PdfRecord> {
  const { check, ...pdf } = found(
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
  refuseRefunded(requireLinked(check).status);
  return { checkId: check.id, ...pdf };
}

/** Generated afresh, so that it never shows a deadline that has since been corrected. */
export async function readReportPdf(
  context: Context,
  bidder: Bidder,
  reportId: string,
): Promise<{ body: Readable | Uint8Array; fileName: string }> {
  const { checkId, storageKey, cipherHeader } = await findPdfRecord(
    context.db,
    bidder,
    reportId,
  );
  const {
    email: _,
    retainUntil: __,
    ...check
  } = await readCheck(context, bidder, checkId);
  const fileName = `Bid check ${check.tenderRef}.pdf`;
  if (storageKey && cipherHeader) {
    return {
      body: await openStoredFile(context, {
        checkId,
        storageKey,
        cipherHeader,
      }),
      fileName,
    };
  }
  const { json } = await readReport(context, bidder.emailHash, reportId);
  const { findings } = JSON.parse(String(json)) as Report;
  return { body: await context.pdf.writeReport(check, findings), fileName };
}

export async function replaceReportPdf(
  context: Context,
  request: FastifyRequest,
  reportId: string,
): Promise<{ sizeBytes: number }> {
  const { checkId } = await findPdfRecord(context.db, "provider", reportId);
  return receiveFile(
    context,
    request,
    { checkId, maxBytes: MAX_ATTACHMENT_BYTES },
    async (tx, file, keep) => {
      if (file.mimeType !== PDF_TYPE)
        throw new ApiError("unsupported_type", "The report must be a PDF.");
      await lockCheck(tx, "provider", checkId);
      const { storageKey: replaced } = await findPdfRecord(
        tx,
        "provider",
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
      await queueRemoval(context, tx, replaced ? [replaced] : []);
      return { sizeBytes: file.sizeBytes };
    },
  );
}
