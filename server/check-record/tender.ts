import type { Check } from "@bidcheck/contract";
import type { CheckRow } from "./tables";
import { writeDeadline } from "./tenderTime";

/** A check as it is answered, before anything that other features add to it. */
export type Tender = Omit<Check, "report">;

export function presentTender(check: CheckRow): Tender {
  return {
    id: check.id,
    orderRef: check.orderRef,
    country: check.country,
    tenderTitle: check.tenderTitle,
    authority: check.authority,
    tenderRef: check.tenderRef,
    ...writeDeadline(check.submissionDeadline, check.country),
    previousDeadline:
      check.previousDeadline &&
      writeDeadline(check.previousDeadline, check.country).submissionDeadline,
    status: check.status,
    estimatedReadyAt: check.estimatedReadyAt?.toISOString() ?? null,
    updatedAt: check.updatedAt.toISOString(),
  };
}
