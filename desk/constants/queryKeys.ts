export const queryKeys = {
  me: ["me"],
  checks: ["checks"],
  check: (id: string) => ["check", id],
  history: (checkId: string) => ["history", checkId],
  staff: ["staff"],
  mail: ["mail"],
  time: (...typed: string[]) => ["time", ...typed],
  report: (checkId: string, tickVersion?: number) => [
    "report",
    checkId,
    tickVersion,
  ],
  review: (checkId: string) => ["review", checkId],
  search: (checkId: string, text: string) => ["search", checkId, text],
  preview: (checkId: string, version: string) => ["preview", checkId, version],
  /** Starts the key of all that is read from a file, so that it can go with the file. */
  document: (id: string, ...part: unknown[]) => ["document", id, ...part],
};
