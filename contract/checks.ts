import * as z from "zod";
import { idSchema, instantSchema } from "./common";
import { documentRequestSchema, documentSchema } from "./documents";
import { checkStatusSchema } from "./status";

export const countrySchema = z.enum(["RO", "RS"]);
export type Country = z.infer<typeof countrySchema>;

export const reportSummarySchema = z.object({
  id: idSchema,
  publishedAt: instantSchema,
  revision: z.int(),
  revisedAt: instantSchema.nullable(),
  /** Its PDF is the provider's own file, which follows neither ticks nor the deadline. */
  providerPdf: z.boolean(),
  countRejection: z.int(),
  countToCheck: z.int(),
  countInOrder: z.int(),
  openRejection: z.int(),
  openToCheck: z.int(),
  /** Rises with every stored tick and correction, so a client can tell which of two answers is newer. */
  tickVersion: z.int(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const checkSchema = z.object({
  id: idSchema,
  orderRef: z.string(),
  country: countrySchema,
  tenderTitle: z.string(),
  authority: z.string(),
  tenderRef: z.string(),
  /** Wall time in the tender country, with its offset. */
  submissionDeadline: instantSchema,
  /** Midnight before the deadline in the tender country. Its offset differs when clocks change. */
  deadlineDayStartsAt: instantSchema,
  /** The deadline before its last change, written the same way. */
  previousDeadline: instantSchema.nullable(),
  status: checkStatusSchema,
  estimatedReadyAt: instantSchema.nullable(),
  updatedAt: instantSchema,
  report: reportSummarySchema.nullable(),
});
export type Check = z.infer<typeof checkSchema>;

export const checkListSchema = z.object({ checks: z.array(checkSchema) });

export const checkDetailSchema = checkSchema.extend({
  documentRequests: z.array(documentRequestSchema),
  documents: z.array(documentSchema),
  timeline: z.array(z.object({ status: checkStatusSchema, at: instantSchema })),
});
export type CheckDetail = z.infer<typeof checkDetailSchema>;
