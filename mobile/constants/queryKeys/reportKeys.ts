import { checkIdOf, checkKeys } from "./checkKeys";

export const reportKeys = {
  report: (checkId: string) => [...checkKeys.of(checkId), "report"] as const,
  page: (checkId: string, documentId: string, page: number) =>
    [...checkKeys.of(checkId), "page", documentId, page] as const,
};

/** The check whose report this key stands for, if it stands for one. */
export function reportedCheckOf(key: readonly unknown[]): string | undefined {
  return key[2] === "report" ? checkIdOf(key) : undefined;
}
