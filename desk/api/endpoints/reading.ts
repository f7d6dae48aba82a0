import {
  type PageWords,
  pageWordsSchema,
  type SearchAnswer,
  searchAnswerSchema,
} from "@bidcheck/contract/desk/reading";
import { call, PATIENT, send } from "@/api/client";

export async function getPagePicture(
  documentId: string,
  page: number,
  size: "normal" | "large",
  signal: AbortSignal,
): Promise<Blob> {
  return (
    await send(`provider/documents/${documentId}/pages/${page}`, {
      searchParams: { size },
      signal,
    })
  ).blob();
}

export function getPageWords(
  documentId: string,
  page: number,
  signal: AbortSignal,
): Promise<PageWords> {
  return call(
    pageWordsSchema,
    `provider/documents/${documentId}/pages/${page}/words`,
    { ...PATIENT, signal },
  );
}

export function searchCheck(
  checkId: string,
  q: string,
  signal: AbortSignal,
): Promise<SearchAnswer> {
  return call(searchAnswerSchema, `provider/checks/${checkId}/search`, {
    searchParams: { q },
    signal,
  });
}
