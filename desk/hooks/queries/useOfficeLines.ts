import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { fetchOfficeText } from "@/api/endpoints/office";
import { queryKeys } from "@/constants/queryKeys";
import { type Line, linesOf } from "@/utils/office/lines";

/** None for a file that is damaged, or holds only pictures. */
export function useOfficeLines(documentId: string): UseQueryResult<Line[]> {
  return useQuery({
    queryKey: queryKeys.document(documentId, "text"),
    async queryFn({ signal }) {
      const text = await fetchOfficeText(documentId, signal);
      return text ? linesOf(text) : [];
    },
    staleTime: Infinity,
    structuralSharing: false,
  });
}
