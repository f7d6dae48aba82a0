import type { UploadedDocument } from "@bidcheck/contract";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { documentsApi } from "@/api/endpoints/documents";
import { checkKeys } from "@/constants/queryKeys/checkKeys";
import { pickedFiles } from "@/services/uploads/pickedFiles";

/** The address of a copy of the file, which lasts only while it is shown. */
export function useSentFile(
  checkId: string,
  { id, mimeType }: UploadedDocument,
): UseQueryResult<string> {
  const query = useQuery({
    queryKey: checkKeys.sentFile(checkId, id),
    async queryFn({ signal }) {
      const bytes = await documentsApi.download(id);
      if (signal.aborted) throw new Error("Nobody is looking any more");
      return pickedFiles.copyToShow(bytes, mimeType);
    },
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  const uri = query.data;
  useEffect(() => (uri ? () => pickedFiles.discard(uri) : undefined), [uri]);
  return query;
}
