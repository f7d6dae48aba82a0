import { type Excerpt, excerptSchema, foldText } from "@bidcheck/contract";
import type { FetchQueryOptions } from "@tanstack/react-query";
import { reportsApi } from "@/api/endpoints/reports";
import { reportKeys } from "@/constants/queryKeys/reportKeys";
import type { Cited } from "@/utils/citations";
import { parseStored } from "@/utils/parseStored";
import { saveFile } from "./savedFiles";
import { downloadPart } from "./savedFiles/documentParts";
import { fileStore } from "./savedFiles/fileStore";
import type { Source } from "./savedFiles/types";

/** A correction can choose another occurrence without changing the finding, so `at` is part of the name. */
export function excerptName({
  finding,
  reference,
  citation: { at },
}: Cited): string {
  const place = foldText(JSON.stringify({ at, reference })).match(/\w+/g) ?? [];
  const parts = [finding.id, finding.revision, place.join("-").slice(-100)];
  return `${parts.filter(Boolean).join("-")}.json`;
}

export async function downloadExcerpt(
  source: Source,
  reportId: string,
  cited: Cited,
): Promise<Excerpt> {
  const excerpt = await downloadPart(
    source,
    reportsApi.excerpt(reportId, cited.finding, cited.reference),
  );
  const bytes = new TextEncoder().encode(JSON.stringify(excerpt));
  await saveFile(source, excerptName(cited), bytes);
  return excerpt;
}

/** The copy lies with the document's pages, and so goes when they do. */
export function excerptQuery(
  checkId: string,
  reportId: string,
  cited: Cited,
): FetchQueryOptions<Excerpt> {
  const documentId = cited.citation.evidence?.documentId ?? "";
  const source: Source = { checkId, kind: "document", id: documentId };
  const name = excerptName(cited);
  return {
    queryKey: reportKeys.excerpt(checkId, name),
    async queryFn() {
      const stored = await fileStore.readText(source, name).catch(() => "");
      const saved = parseStored(excerptSchema, stored ?? "");
      return saved ?? downloadExcerpt(source, reportId, cited);
    },
    staleTime: Number.POSITIVE_INFINITY,
    // Not held in memory between visits, as the file may have been removed since.
    gcTime: 0,
  };
}
