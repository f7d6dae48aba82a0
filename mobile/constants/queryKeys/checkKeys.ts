export const checkKeys = {
  list: ["checks"] as const,
  /** Whatever is cached under this prefix goes when the check leaves the list or is refunded. */
  of: (checkId: string) => ["check", checkId] as const,
  detail: (checkId: string) => ["check", checkId, "detail"] as const,
  sentFile: (checkId: string, documentId: string) =>
    ["check", checkId, "file", documentId] as const,
};

/** The check that a cached query belongs to, if any. */
export function checkIdOf(key: readonly unknown[]): string | undefined {
  return key[0] === "check" ? String(key[1]) : undefined;
}
