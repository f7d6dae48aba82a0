import type { RemovalReason } from "@bidcheck/contract";
import { type UseQueryOptions, useQuery } from "@tanstack/react-query";
import { PixelRatio } from "react-native";
import { ApiError } from "@/api/errors";
import { useNow } from "@/hooks/useNow";
import { detailQuery } from "@/services/checks/queries";
import { type PageAddress, type PageImage, pageQuery } from "@/services/pages";
import { removalOf } from "@/services/savedFiles/removal";
import type { Size } from "@/utils/viewport";

/** How far a picture can be stretched before it looks soft. */
const STRETCH = 1.25;

/** Reads the check's detail, which the Finding screen loads. */
export function useRemoval(
  checkId: string,
  documentId: string,
): RemovalReason | undefined {
  const { data } = useQuery({ ...detailQuery(checkId), enabled: false });
  return removalOf(data, documentId, useNow());
}

/** A page or an excerpt. Once its file is removed, that is the error and nothing is loaded. */
export function useDocumentPart<T>(
  checkId: string,
  documentId: string,
  query: UseQueryOptions<T>,
): { data?: T; error: Error | null; retry(): void } {
  const reason = useRemoval(checkId, documentId);
  const enabled = !reason && query.enabled !== false;
  const { data, error, refetch } = useQuery({ ...query, enabled });
  const retry = (): void => void refetch();
  return reason
    ? { error: new ApiError("removed", { reason }), retry }
    : { data, error, retry };
}

/** The large picture, fetched once `image` is drawn too large for its pixels. Until then, and offline, `image` serves. */
export function useSharperImage(
  address: PageAddress,
  image: PageImage | undefined,
  drawn: Size | undefined,
): PageImage | undefined {
  const longSide = ({ width, height }: Size): number => Math.max(width, height);
  // A third pixel to the point is not worth the download.
  const density = Math.min(PixelRatio.get(), 2);
  const soft =
    image && drawn && longSide(drawn) * density > longSide(image) * STRETCH;
  return useQuery({
    ...pageQuery({ ...address, large: true }),
    enabled: Boolean(soft),
  }).data;
}
