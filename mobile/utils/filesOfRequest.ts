import type { CheckDetail, UploadedDocument } from "@bidcheck/contract";

/** The files that the server holds for a request. */
export function filesOfRequest(
  check: CheckDetail | undefined,
  requestId: string,
): UploadedDocument[] {
  return (check?.documents ?? []).filter(
    (document) => document.requestId === requestId && !document.deletedAt,
  );
}
