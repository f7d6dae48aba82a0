import type { Preview } from "@bidcheck/contract/desk/drafts";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { startCheck } from "@/api/endpoints/checks";
import { previewDraft } from "@/api/endpoints/drafts";
import { isRefusal } from "@/api/errors";
import { queryKeys } from "@/constants/queryKeys";
import { useDraft, useReview } from "@/hooks/useReview";
import { queryClient } from "@/services/queryClient";

type Action = UseMutationResult<unknown, Error, void>;

/** The preview and the publishing are of one version, so nothing goes out that the reviewer was not shown. */
export function usePublishing(isReady: boolean): {
  preview: UseQueryResult<Preview>;
  publish: Action;
  start: Action;
} {
  const { checkId, draft } = useReview();
  const version = useDraft(({ saved }) => saved.version);
  const preview = useQuery({
    queryKey: queryKeys.preview(checkId, version),
    queryFn: ({ signal }) => previewDraft(checkId, version, signal),
    enabled: isReady,
    staleTime: Infinity,
    gcTime: 0,
    // Recognition carries on where the last call stopped.
    retry: (_, error) =>
      isRefusal(error, "unavailable") && error.body.progress !== undefined,
  });
  const publish = useMutation({
    mutationFn: () => draft.end(version, "publish"),
    onError: (error) =>
      void (isRefusal(error, "quote_mismatch")
        ? preview.refetch()
        : draft.exchange()),
  });
  const start = useMutation({
    mutationFn: () => startCheck(checkId),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.check(checkId) }),
  });
  return { preview, publish, start };
}
