import {
  type CheckDetail,
  type RemovalReason,
  removalReasonOf,
} from "@bidcheck/contract";

/** Why a file is gone. One past its date counts as gone, also offline and before the server's job. */
export function removalOf(
  check: CheckDetail | undefined,
  documentId: string,
  now: number,
): RemovalReason | undefined {
  const document = check?.documents.find(({ id }) => id === documentId);
  return (document && removalReasonOf(document, now)) ?? undefined;
}

/** Whether the check has this file, and is not refunded. A restore on the server can take a file away without a word. */
export function isListed(
  check: CheckDetail | undefined,
  documentId: string,
): boolean {
  return Boolean(
    check?.documents.some(({ id }) => id === documentId) &&
      check.status !== "refunded",
  );
}
