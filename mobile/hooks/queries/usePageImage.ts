import type { RemovalReason } from "@bidcheck/contract";
import { useQuery } from "@tanstack/react-query";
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

export function usePageImage(
  checkId: string,
  documentId: string,
  page: number,
): { image?: PageImage; error: Error | null; retry(): void } {
  const reason = useRemoval(checkId, documentId);
  const { data, error, refetch } = useQuery({
    ...pageQuery({ checkId, documentId, page }),
    enabled: !reason,
  });
  const retry = (): void => void refetch();
  return reason
    ? { error: new ApiError("removed", { reason }), retry }
    : { image: data, error, retry };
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
