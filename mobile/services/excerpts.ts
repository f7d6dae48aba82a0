import { type Excerpt, excerptSchema, type Finding } from "@bidcheck/contract";
import type { FetchQueryOptions } from "@tanstack/react-query";
import { reportsApi } from "@/api/endpoints/reports";
import { reportKeys } from "@/constants/queryKeys/reportKeys";
import { parseStored } from "@/utils/parseStored";
import { saveFile } from "./savedFiles";
import { downloadPart } from "./savedFiles/documentParts";
import { fileStore } from "./savedFiles/fileStore";
import type { Source } from "./savedFiles/types";

/** The copy lies with the document's pages, and so goes when they do. */
export function excerptQuery(
  checkId: string,
  reportId: string,
  finding: Finding,
): FetchQueryOptions<Excerpt> {
  const documentId = finding.evidence?.documentId ?? "";
  const source: Source = { checkId, kind: "document", id: documentId };
  const name = `${finding.id}-${finding.revision}.json`;
  return {
    queryKey: reportKeys.excerpt(checkId, name),
    async queryFn() {
      const stored = await fileStore.readText(source, name).catch(() => "");
      const saved = parseStored(excerptSchema, stored ?? "");
      if (saved) return saved;
      const excerpt = await downloadPart(
        source,
        reportsApi.excerpt(reportId, finding),
      );
      await saveFile(
        source,
        name,
        new TextEncoder().encode(JSON.stringify(excerpt)),
      );
      return excerpt;
    },
    staleTime: Number.POSITIVE_INFINITY,
    // Not held in memory between visits, as the file may have been removed since.
    gcTime: 0,
  };
}
