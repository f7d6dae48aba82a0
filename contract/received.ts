import * as z from "zod";
import { meSchema } from "./account";
import { signedInDeviceSchema } from "./auth";
import { checkDetailSchema, checkSchema, reportSummarySchema } from "./checks";
import { evidenceSchema } from "./citations";
import { idSchema, serviceSchema } from "./common";
import {
  documentRequestSchema,
  documentRoleSchema,
  documentSchema,
  fileProblemSchema,
} from "./documents";
import { errorBodySchema, removalReasonSchema } from "./errors";
import { notificationTypeSchema } from "./notifications";
import {
  findingSchema,
  reportSchema,
  tickSchema,
  tickSourceSchema,
} from "./reports";

// Answers as the app reads them. An earlier release may have saved the offline copy, so each field
// added to a saved answer has its default here. The server may be of a later release,
// so unknown fields are dropped and unknown names have a stand-in. A check's status and country
// and a finding's category have none: to guess or skip one would mislead about the bid.

/** One of the known names, or `fallback` for any other name. */
function knownOr<T, const F>(
  known: z.ZodType<T>,
  fallback: F,
): z.ZodType<T | F> {
  return z.union([known, z.string().transform(() => fallback)]);
}

/** The entries that can be read. Only for lists that lose nothing vital by skipping one. */
function readableOf<T>(entry: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(z.unknown())
    .transform((all) => all.flatMap((one) => entry.safeParse(one).data ?? []));
}

const receivedRemovalReasonSchema = knownOr(removalReasonSchema, "other");

export const receivedTickSchema = tickSchema.extend({
  source: knownOr(tickSourceSchema, "other"),
});

const receivedFindingSchema = findingSchema
  .extend({
    number: z.int().optional(),
    revision: z.int().default(1),
    addedIn: z.int().default(1),
    references: findingSchema.shape.references.default([]),
    previous: findingSchema.shape.previous.default(null),
    tick: receivedTickSchema.nullable(),
    evidence: evidenceSchema
      .extend({
        sheet: evidenceSchema.shape.sheet.default(null),
        cell: evidenceSchema.shape.cell.default(null),
      })
      .nullable(),
  })
  .transform((finding) => ({
    ...finding,
    number: finding.number ?? finding.order + 1,
  }));

const revisionFields = {
  revision: z.int().default(1),
  revisedAt: reportSchema.shape.revisedAt.default(null),
};

export const receivedReportSchema = reportSchema.extend({
  ...revisionFields,
  summary: reportSchema.shape.summary.default(null),
  reviewer: reportSchema.shape.reviewer.default(null),
  note: reportSchema.shape.note.default(null),
  withdrawn: reportSchema.shape.withdrawn.default([]),
  findings: z.array(receivedFindingSchema),
});

export const receivedDocumentSchema = documentSchema.extend({
  role: knownOr(documentRoleSchema, "bid").default("bid"),
  pageCount: z.int().default(0),
  signatures: documentSchema.shape.signatures.default([]),
  problem: knownOr(fileProblemSchema, "damaged").nullable().default(null),
  removalReason: receivedRemovalReasonSchema.nullable(),
});

const receivedRequestSchema = documentRequestSchema
  .extend({ open: z.boolean().optional(), closed: z.boolean().default(false) })
  .transform(({ open, ...request }) => ({
    ...request,
    open: open ?? !request.fulfilled,
  }));

const receivedCheckSchema = checkSchema.extend({
  report: reportSummarySchema
    .extend({
      ...revisionFields,
      providerPdf: z.boolean().default(false),
      openToCheck: z.int().optional(),
    })
    // Where it was not saved, none is known to be done.
    .transform((report) => ({
      ...report,
      openToCheck: report.openToCheck ?? report.countToCheck,
    }))
    .nullable(),
  previousDeadline: checkSchema.shape.previousDeadline.default(null),
});

export const receivedCheckListSchema = z.object({
  checks: z.array(receivedCheckSchema),
});

export const receivedCheckDetailSchema = checkDetailSchema
  .extend({
    ...receivedCheckSchema.shape,
    documentRequests: z.array(receivedRequestSchema),
    documents: z.array(receivedDocumentSchema),
    timeline: readableOf(checkDetailSchema.shape.timeline.element),
  })
  // A copy saved by 1.0 does not say which requests are open. None is, outside this status.
  .overwrite((check) => ({
    ...check,
    documentRequests: check.documentRequests.map((request) => ({
      ...request,
      open: request.open && check.status === "waiting_for_documents",
    })),
  }));

export const receivedMeSchema = meSchema.extend({
  language: meSchema.shape.language.catch(null),
});

export const receivedServiceSchema = serviceSchema.extend({
  providerName: z.string().nullable().default(null),
  supportEmail: z.string().nullable().default(null),
  // Asking for events works with every server.
  push: knownOr(serviceSchema.shape.push, "local"),
});

export const receivedDeviceListSchema = z.object({
  sessions: z.array(
    signedInDeviceSchema.extend({
      client: signedInDeviceSchema.shape.client.catch(null),
      browser: signedInDeviceSchema.shape.browser.catch(null),
      system: signedInDeviceSchema.shape.system.catch(null),
    }),
  ),
});

/** Of a type that is unknown, a push still says which check has changed. */
export const receivedPushSchema = z.object({
  checkId: idSchema,
  type: notificationTypeSchema.optional().catch(undefined),
});
export type ReceivedPush = z.infer<typeof receivedPushSchema>;

/** Only the id is certain. It is all that the cursor needs. */
const receivedEventSchema = receivedPushSchema.extend({
  id: z.string(),
  checkId: idSchema.optional().catch(undefined),
});
export type ReceivedEvent = z.infer<typeof receivedEventSchema>;

export const receivedEventListSchema = z.object({
  events: z.array(receivedEventSchema),
});

/** `problems` is for the provider alone. */
export const receivedErrorSchema = errorBodySchema
  .omit({ problems: true })
  .extend({ reason: receivedRemovalReasonSchema.optional() });
