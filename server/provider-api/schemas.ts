// What the provider sends and gets. The server and the command use it, and the app does not.
import {
  categorySchema,
  countrySchema,
  idSchema,
  instantSchema,
  MAX_FINDINGS,
  MAX_PASSAGE_LENGTH,
  MAX_TITLE_LENGTH,
  reportSchema,
} from "@bidcheck/contract";
import * as z from "zod";
import { emailField, idField } from "../infra/fields";

const MAX_REFERENCE_LENGTH = 200;

/** Kept as written. Only what no database or screen can hold is refused. */
function text(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Must be at most ${maxLength} characters`)
    .refine((value) => !value.includes("\0"), "Must not hold a NUL character");
}

function filledText(maxLength: number): z.ZodString {
  return text(maxLength).regex(/\S/, "Must not be empty");
}

/** Read in the tender country's zone by the server, which knows the country. */
const wallTimeSchema = filledText(64).describe(
  "ISO 8601 with an offset, or wall time in the tender country: 2027-03-15 15:00, 15.03.2027. 15:00",
);

const tenderFields = {
  email: emailField,
  country: z.string().trim().toUpperCase().pipe(countrySchema),
  tenderTitle: filledText(MAX_TITLE_LENGTH),
  authority: filledText(MAX_TITLE_LENGTH),
  tenderRef: filledText(MAX_REFERENCE_LENGTH),
  submissionDeadline: wallTimeSchema,
  estimatedReadyAt: wallTimeSchema.nullish(),
  retainUntil: wallTimeSchema.nullish(),
};

// Strict, so that a misspelt `retainUntil` or `unverified` is an error instead of a silent loss.
export const newCheckSchema = z.strictObject({
  orderRef: filledText(MAX_REFERENCE_LENGTH).trim().normalize(),
  ...tenderFields,
  sample: z.boolean().optional().describe("For trying out: it sends no mail"),
});
export type NewCheck = z.infer<typeof newCheckSchema>;

export const checkCorrectionSchema = z.strictObject(tenderFields).partial();
export type CheckCorrection = z.infer<typeof checkCorrectionSchema>;

export const newRequestSchema = z.strictObject({
  label: filledText(MAX_TITLE_LENGTH),
  note: text(MAX_PASSAGE_LENGTH).default(""),
});
export type NewRequest = z.infer<typeof newRequestSchema>;

const newFindingSchema = z.strictObject({
  category: z.string().trim().toLowerCase().pipe(categorySchema),
  title: filledText(MAX_TITLE_LENGTH),
  documentName: filledText(MAX_TITLE_LENGTH),
  page: z.int32().min(1, "Pages count from 1").nullable(),
  quote: filledText(MAX_PASSAGE_LENGTH).nullable(),
  recommendation: filledText(MAX_PASSAGE_LENGTH),
  documentId: idField.nullish(),
  unverified: z.boolean().optional(),
});
export type NewFinding = z.infer<typeof newFindingSchema>;

function findingList<Finding extends z.ZodType>(
  finding: Finding,
): z.ZodArray<Finding> {
  return z
    .array(finding)
    .max(MAX_FINDINGS, `A report holds at most ${MAX_FINDINGS} findings`);
}

export const newReportSchema = z.strictObject({
  findings: findingList(newFindingSchema),
});

const correctedFindingSchema = newFindingSchema.extend({
  number: z
    .int32()
    .min(1, "Numbers count from 1")
    .nullish()
    .describe("Of the finding that it continues. Without one it is new"),
  keepTick: z
    .boolean()
    .optional()
    .describe("The change mends a typing mistake, so the tick stays"),
});
export type CorrectedFinding = z.infer<typeof correctedFindingSchema>;

export const reportCorrectionSchema = z.strictObject({
  revision: z.int32().describe("The revision that is being replaced"),
  note: text(MAX_PASSAGE_LENGTH)
    .nullish()
    .transform((note) => note?.trim() || null),
  findings: findingList(correctedFindingSchema),
});
export type ReportCorrection = z.infer<typeof reportCorrectionSchema>;

const unverifiedQuoteSchema = z.object({
  index: z.int(),
  reason: z.enum([
    "marked_unverified",
    "no_document",
    "file_removed",
    "locked",
    "damaged",
    "dynamic_form",
    "page_missing",
    "not_recognised",
    "carried_over",
  ]),
});
export type UnverifiedQuote = z.infer<typeof unverifiedQuoteSchema>;
export type UnverifiedReason = UnverifiedQuote["reason"];

const unverified = z.array(unverifiedQuoteSchema);

export const dryRunAnswerSchema = z.object({
  findings: z.int(),
  verified: z.int(),
  unverified,
  draftPdf: z.string().optional().describe("In base64, with pdf=true"),
});
export type DryRunAnswer = z.infer<typeof dryRunAnswerSchema>;

export const publishedReportSchema = reportSchema.extend({ unverified });

const numbers = z.array(z.int());

const correctionOutcomeSchema = z.object({
  unverified,
  changes: z
    .object({
      added: numbers,
      changed: numbers,
      ticksCleared: numbers,
      withdrawn: numbers,
    })
    .describe("The findings' numbers"),
  pdfDropped: z
    .boolean()
    .describe("The provider's own PDF gives way to the generated one"),
});
export type CorrectionOutcome = z.infer<typeof correctionOutcomeSchema>;
export type FindingChanges = CorrectionOutcome["changes"];

export const correctionDryRunSchema = dryRunAnswerSchema.extend(
  correctionOutcomeSchema.shape,
);
export type CorrectionDryRun = z.infer<typeof correctionDryRunSchema>;

export const correctionAnswerSchema = reportSchema.extend(
  correctionOutcomeSchema.shape,
);

export const deletionListSchema = z.object({
  deletions: z.array(
    z.object({
      id: idSchema,
      kind: z.enum(["check", "document"]),
      checkId: idSchema,
      deletedAt: instantSchema,
    }),
  ),
  next: idSchema.nullable(),
});
export type DeletionList = z.infer<typeof deletionListSchema>;

export * from "@bidcheck/contract/desk/checks";
