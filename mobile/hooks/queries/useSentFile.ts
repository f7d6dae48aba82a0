import type { UploadedDocument } from "@bidcheck/contract";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { checkKeys } from "@/constants/queryKeys/checkKeys";
import { type Copy, copyToShow } from "@/services/sentFiles";

/** A copy of the file, which lasts only while it is shown. */
export function useSentFile(
  checkId: string,
  file: UploadedDocument,
): UseQueryResult<Copy> {
  const query = useQuery({
    queryKey: checkKeys.sentFile(checkId, file.id),
    queryFn: ({ signal }) => copyToShow(checkId, file, signal),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  const discard = query.data?.discard;
  useEffect(() => discard, [discard]);
  return query;
}
