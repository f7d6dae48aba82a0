import type { Excerpt, Finding } from "@bidcheck/contract";
import { useQuery } from "@tanstack/react-query";
import { ApiError } from "@/api/errors";
import { excerptQuery } from "@/services/excerpts";
import { useRemoval } from "./usePageImage";
import { useCachedReport } from "./useReport";

export function useExcerpt(
  checkId: string,
  finding: Finding,
): { excerpt?: Excerpt; error: Error | null; retry(): void } {
  const reason = useRemoval(checkId, finding.evidence?.documentId ?? "");
  const reportId = useCachedReport(checkId).data?.id;
  const { data, error, refetch } = useQuery({
    ...excerptQuery(checkId, reportId ?? "", finding),
    enabled: !reason && reportId !== undefined,
  });
  const retry = (): void => void refetch();
  return reason
    ? { error: new ApiError("removed", { reason }), retry }
    : { excerpt: data, error, retry };
}
