import * as z from "zod";

export const checkStatusSchema = z.enum([
  "waiting_for_documents",
  "being_checked",
  "report_ready",
  "refunded",
]);
export type CheckStatus = z.infer<typeof checkStatusSchema>;

// A move to the same status is a further document request, or a repeated refund.
const ALLOWED_MOVES: Record<CheckStatus, readonly CheckStatus[]> = {
  waiting_for_documents: ["waiting_for_documents", "being_checked", "refunded"],
  being_checked: ["waiting_for_documents", "report_ready", "refunded"],
  report_ready: ["refunded"],
  refunded: ["refunded"],
};

export function canMove(from: CheckStatus, to: CheckStatus): boolean {
  return ALLOWED_MOVES[from].includes(to);
}

export function isUnfinished(status: CheckStatus): boolean {
  return status === "waiting_for_documents" || status === "being_checked";
}
