// What the provider is told of publishing or correcting a report.
import * as z from "zod";
import { citationRemarkSchema } from "../citations";
import { reportSchema } from "../reports";

export const unverifiedQuoteSchema = citationRemarkSchema.extend({
  reason: z.enum([
    "marked_unverified",
    "no_document",
    "file_removed",
    "locked",
    "damaged",
    "dynamic_form",
    "page_missing",
    "not_recognised",
    "incomplete",
    "carried_over",
    "no_longer_found",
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
