import type { CheckDetail, RemovalReason } from "@bidcheck/contract";

/** Why a file is gone. One past its date counts as gone, also offline and before the server's job. */
export function removalOf(
  check: CheckDetail | undefined,
  documentId: string,
  now: number,
): RemovalReason | undefined {
  const document = check?.documents.find(({ id }) => id === documentId);
  if (!document) return undefined;
  const expired = Date.parse(document.deleteAfter) <= now;
  return document.removalReason ?? (expired ? "retention" : undefined);
}
