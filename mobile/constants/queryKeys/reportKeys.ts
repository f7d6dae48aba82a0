import { checkKeys } from "./checkKeys";

export const reportKeys = {
  report: (checkId: string) => [...checkKeys.of(checkId), "report"] as const,
  excerpt: (checkId: string, name: string) =>
    [...checkKeys.of(checkId), "excerpt", name] as const,
  pages: (checkId: string) => [...checkKeys.of(checkId), "page"] as const,
  page: (checkId: string, documentId: string, page: number) =>
    [...checkKeys.of(checkId), "page", documentId, page] as const,
};
