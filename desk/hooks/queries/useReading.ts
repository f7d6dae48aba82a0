import type { SearchAnswer } from "@bidcheck/contract/desk/reading";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import {
  getPagePicture,
  getPageWords,
  searchCheck,
} from "@/api/endpoints/reading";
import { queryKeys } from "@/constants/queryKeys";
import { type SelectablePage, toSelectable } from "@/utils/placedWords";

/** A page is dropped soon after it has left the screen, so that memory does not grow with scrolling. */
const WHILE_SHOWN = {
  staleTime: Infinity,
  gcTime: 2000,
  structuralSharing: false,
};

export function usePagePicture(
  documentId: string,
  page: number,
  size: "normal" | "large",
  enabled = true,
): UseQueryResult<Blob> {
  return useQuery({
    ...WHILE_SHOWN,
    enabled,
    queryKey: queryKeys.document(documentId, "picture", page, size),
    queryFn: ({ signal }) => getPagePicture(documentId, page, size, signal),
  });
}

export function usePageWords(
  documentId: string,
  page: number,
  enabled = true,
): UseQueryResult<SelectablePage> {
  return useQuery({
    ...WHILE_SHOWN,
    enabled,
    queryKey: queryKeys.document(documentId, "words", page),
    queryFn: async ({ signal }) =>
      toSelectable(await getPageWords(documentId, page, signal)),
  });
}

export function useSearch(
  checkId: string,
  text: string,
): UseQueryResult<SearchAnswer> {
  return useQuery({
    queryKey: queryKeys.search(checkId, text),
    queryFn: ({ signal }) => searchCheck(checkId, text, signal),
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.complete === false ? 2000 : false,
  });
}
