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
