import type { Check, CheckDetail } from "@bidcheck/contract";

export type GoneReason = "not_found" | "refunded";

/** Why a check's data must leave the device, or undefined while it may stay. */
export type WhyGone = (checkId: string) => GoneReason | undefined;

interface CheckListener {
  checksChanged(checks: (Check | CheckDetail)[]): void;
  dropChecks(whyGone: WhyGone): void;
  fileTakenBack(check: CheckDetail): Promise<void>;
}

/** Tells a check's detail from its entry in the list. */
export function isDetail(check: Check): check is CheckDetail {
  return "documents" in check;
}

let listener: CheckListener | undefined;

export function setCheckListener(next: CheckListener): void {
  listener = next;
}

export function checkIsGone(checkId: string, reason: GoneReason): void {
  listener?.dropChecks((id) => (id === checkId ? reason : undefined));
}

export function checkChanged(check: CheckDetail): void {
  if (check.status === "refunded") checkIsGone(check.id, "refunded");
  listener?.checksChanged([check]);
}

const notTakenBack = ({ documents }: CheckDetail): string[] =>
  documents
    .filter((file) => file.removalReason !== "provider")
    .map(({ id }) => id);

/** A file that the provider attached leaves no trace when it is removed, so only a comparison tells. */
export async function compareFiles(
  before: CheckDetail,
  check: CheckDetail,
): Promise<void> {
  const still = new Set(notTakenBack(check));
  if (notTakenBack(before).some((id) => !still.has(id)))
    await listener?.fileTakenBack(check);
}

/** The list is complete, so any check that it leaves out is gone. */
export function listChanged(checks: Check[]): void {
  const statuses = new Map(checks.map(({ id, status }) => [id, status]));
  listener?.dropChecks((id) => {
    if (!statuses.has(id)) return "not_found";
    return statuses.get(id) === "refunded" ? "refunded" : undefined;
  });
  listener?.checksChanged(checks);
}
