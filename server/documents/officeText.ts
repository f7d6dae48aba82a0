import { ACCEPTED_TYPES } from "@bidcheck/contract";
import { officeTextSchema } from "@bidcheck/contract/desk/office";
import { findCheck } from "../check-record/access";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import { notFound } from "../infra/errors";
import { answering, idParams, type Routes } from "../infra/http/routes";
import { onBehalfOf, shareWork } from "../infra/workers/callers";
import { readingIn } from "../reading/reading";
import { READING_VERSION } from "../reading/version";
import { keepExtract, readExtract } from "./extracts";
import { findDocumentToRead } from "./records";
import { workingCopyOf } from "./storedFile";
import type { DocumentRow } from "./tables";

export function isOfficeFile({ mimeType }: DocumentRow): boolean {
  return mimeType === ACCEPTED_TYPES.docx || mimeType === ACCEPTED_TYPES.xlsx;
}

/** An `OfficeText` or null, as JSON, since parsing a large sheet would hold up other calls. Check access first. */
export async function readOfficeJson(
  context: Context,
  file: DocumentRow,
): Promise<Buffer> {
  const { country } = await findCheck(context.db, SYSTEM, file.checkId);
  const name = `text as in ${country}, version ${READING_VERSION}`;
  return shareWork(context, `${file.id}/${name}`, async (shared) => {
    const kept = await readExtract(shared, file, name);
    if (kept) return kept;
    const json = await readingIn(shared.workers).readOfficeText(
      workingCopyOf(shared, file),
      country,
    );
    await keepExtract(shared, file, name, json);
    return Buffer.from(json);
  });
}

export const officeTextRoutes: Routes = {
  provider(router, context) {
    router.get(
      "/documents/:id/text",
      answering(
        officeTextSchema.nullable(),
        "What a DOCX or XLSX shows, or null if it is damaged",
        { params: idParams },
      ),
      async (request, reply) => {
        const { actor, params } = request;
        const asReviewer = onBehalfOf(context, request);
        const file = await findDocumentToRead(context, actor, params.id);
        if (!isOfficeFile(file)) throw notFound();
        return reply
          .type("application/json")
          .send((await readOfficeJson(asReviewer, file)) as never);
      },
    );
  },
};
