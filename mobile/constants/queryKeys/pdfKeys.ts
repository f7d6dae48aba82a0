import { checkKeys } from "./checkKeys";

export const pdfKeys = {
  saved: (checkId: string, reportId?: string) =>
    [...checkKeys.of(checkId), "pdf", reportId, "saved"] as const,
  fresh: (checkId: string, reportId?: string) =>
    [...checkKeys.of(checkId), "pdf", reportId, "fresh"] as const,
};
