import * as z from "zod";
import { checkDetailSchema, checkSchema } from "./checks";
import { findingSchema, reportSchema } from "./reports";

// Answers as the app reads them, from the server or from its offline copy. Either may be of an
// earlier release, so each field added since 1.0 has its default here.

const receivedFindingSchema = z
  .object({
    ...findingSchema.shape,
    number: z.int().optional(),
    revision: z.int().default(1),
  })
  .transform((finding) => ({
    ...finding,
    number: finding.number ?? finding.order + 1,
  }));

export const receivedReportSchema = z.object({
  ...reportSchema.shape,
  findings: z.array(receivedFindingSchema),
});

export const receivedCheckSchema = z.object({ ...checkSchema.shape });

export const receivedCheckDetailSchema = z.object({
  ...checkDetailSchema.shape,
  ...receivedCheckSchema.shape,
});
