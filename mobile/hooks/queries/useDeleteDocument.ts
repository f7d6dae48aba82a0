import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { documentsApi } from "@/api/endpoints/documents";
import { amendCheck, reloadCheck } from "@/services/checkUpdates";

export function useDeleteDocument(
  checkId: string,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: documentsApi.remove,
    onSuccess(_, documentId) {
      const deletedAt = new Date().toISOString();
      amendCheck(checkId, ({ documents }) => ({
        documents: documents.map((document) =>
          document.id === documentId
            ? { ...document, deletedAt, removalReason: "request" }
            : document,
        ),
      }));
      void reloadCheck(checkId);
    },
  });
}
