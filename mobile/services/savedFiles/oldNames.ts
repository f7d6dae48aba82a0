import { cachedCheck } from "@/services/checks/queries";
import type { Source } from "./types";

/** Release 1.0 named a page `<check id>_<document id>_<page>.jpg`. */
export function placeOfOldPage(oldName: string): [Source, name: string] {
  const [checkId = "", id = "", name = ""] = oldName.split("_");
  return [{ checkId, kind: "document", id }, name];
}

/** Release 1.0 kept a PDF under its check's id, with no word of the report's. */
export function sourceOfOldPdf(checkId: string): Source | undefined {
  const id = cachedCheck(checkId)?.report?.id;
  return id ? { checkId, kind: "report", id } : undefined;
}
