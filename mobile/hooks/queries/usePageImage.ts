import type { RemovalReason } from "@bidcheck/contract";
import { useQuery } from "@tanstack/react-query";
import { ApiError } from "@/api/errors";
import { useNow } from "@/hooks/useNow";
import { serverOffset } from "@/lib/serverClock";
import { detailQuery } from "@/services/checkQueries";
import { type PageImage, pageQuery } from "@/services/pages";
import { removalOf } from "@/services/savedFiles/removal";

/** Reads the check's detail, which the Finding screen loads. */
export function useRemoval(
  checkId: string,
  documentId: string,
): RemovalReason | undefined {
  const { data } = useQuery({ ...detailQuery(checkId), enabled: false });
  return removalOf(data, documentId, useNow() + (serverOffset() ?? 0));
}

export function usePageImage(
  checkId: string,
  documentId: string,
  page: number,
): { image?: PageImage; error: Error | null; retry(): void } {
  const reason = useRemoval(checkId, documentId);
  const { data, error, refetch } = useQuery({
    ...pageQuery(checkId, documentId, page),
    enabled: !reason,
  });
  const retry = (): void => void refetch();
  return reason
    ? { error: new ApiError("removed", { reason }), retry }
    : { image: data, error, retry };
}
