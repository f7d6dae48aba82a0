import * as z from "zod";
import { idSchema, instantSchema } from "../common";

export const namedActorSchema = z.object({
  kind: z.enum(["staff", "integration", "bidder", "system"]),
  name: z.string().nullable().describe("Of a staff member"),
});

const historyActionSchema = z.enum([
  "check_created",
  "check_corrected",
  "address_changed",
  "deadline_changed",
  "check_started",
  "check_refunded",
  "check_taken",
  "check_released",
  "document_requested",
  "request_closed",
  "request_fulfilled",
  "document_added",
  "document_role_changed",
  "document_removed",
  "document_read",
  "searched",
  "draft_saved",
  "draft_discarded",
  "report_published",
  "report_corrected",
  "report_pdf_replaced",
  "report_read",
  "mail_sent",
  "mail_failed",
]);
export type HistoryAction = z.infer<typeof historyActionSchema>;

const historyEntrySchema = z.object({
  id: idSchema,
  at: instantSchema,
  actor: namedActorSchema,
  action: historyActionSchema,
  documentId: idSchema.nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyPageSchema = z.object({
  entries: z.array(historyEntrySchema),
  next: idSchema.nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;
