import { checkKeys } from "./checkKeys";

export const accountKeys = {
  me: ["me"] as const,
  /** Of one check, or of the whole account. */
  summary: (checkId?: string) =>
    checkId ? [...checkKeys.of(checkId), "summary"] : ["summary"],
  service: ["service"] as const,
};
