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

/** How a request that is no longer open ended. */
export function endOfRequest(
  check: CheckDetail,
  { id, fulfilled }: { id: string; fulfilled: boolean },
): "fulfilled" | "removed" | "closed" {
  if (filesOfRequest(check, id).length > 0)
    return fulfilled ? "fulfilled" : "closed";
  const hadFile = check.documents.some(({ requestId }) => requestId === id);
  return hadFile ? "removed" : "closed";
}

/** What deleting this file does to its request, if it is the last one of a fulfilled request. */
export function effectOfDeleting(
  check: CheckDetail | undefined,
  { requestId }: UploadedDocument,
): "reopens" | "leavesNothing" | undefined {
  const request = check?.documentRequests.find(({ id }) => id === requestId);
  if (!request?.fulfilled || filesOfRequest(check, request.id).length > 1)
    return;
  if (check?.status === "waiting_for_documents")
    return request.closed ? "leavesNothing" : "reopens";
  if (check?.status === "being_checked") return "leavesNothing";
}
