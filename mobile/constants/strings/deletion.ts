import { counted } from "@/utils/counted";

const WORD = "DELETE";

export const deletion = {
  title: "Delete my data",
  warning: "This cannot be undone",
  warningHint: "Save the PDF of any report that you still need first.",

  goes: "What will be deleted",
  checks: (count: number): string => counted(count, "check"),
  checksHint: "With every report, finding and quote",
  documents: (count: number): string => counted(count, "file"),
  documentsHint: "Sent with your orders or uploaded later",
  ticks: (count: number): string => counted(count, "tick"),
  ticksHint: "What you marked as fixed",
  access: "Your sign-in",
  accessHint: "Access ends here, on the web and on every other device",

  unfinished: (count: number): string =>
    `${counted(count, "check is", "checks are")} not finished`,
  unfinishedHint: "Deleting stops the work, and you will get no report.",

  kept: "Kept by law",
  keptOrder: (orderRef: string): string => `Order ${orderRef}`,
  keptUntil: (date: string): string => `Until ${date}`,
  keptHint:
    "Only the order's record stays: reference, tender, dates, status and counts. It has no link to your address, and its files and findings are deleted too.",
  nothingKept: "No order record has to be kept by law.",

  word: WORD,
  confirmLabel: `Type ${WORD} to confirm`,
  needsCapitals: `Type it in capital letters: ${WORD}`,
  confirm: "Delete everything",
  deleting: "Deleting…",
  offlineHint:
    "Deleting needs a connection. Nothing is deleted later by itself.",
  failed: "The deletion was not confirmed",
  retry: "Try deleting again",
};
