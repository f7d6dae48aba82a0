import { DELETION_WORD } from "@bidcheck/contract";

export const deletion = {
  title: { account: "Delete my data", check: "Delete this check" },
  warning: "This cannot be undone",
  warningHint: "Download your data first if you may need any of it.",

  goes: "What will be deleted",
  checks: { one: "{count} check", other: "{count} checks" },
  checksHint: "With every report, finding and quote",
  documents: { one: "{count} file", other: "{count} files" },
  documentsHint: "Sent with your orders or uploaded later",
  ticks: { one: "{count} tick", other: "{count} ticks" },
  ticksHint: "What you marked as fixed",
  access: "Your account",
  accessHint: "You will be signed out here and on every other device",

  open: "You may still need",
  standing: "Order {orderRef} · {status}",
  unfinished: {
    one: "{count} check is not finished. Deleting stops the work, and you will get no report.",
    other:
      "{count} checks are not finished. Deleting stops the work, and you will get no report.",
  },

  kept: "Kept by law",
  keptOrder: "Order {orderRef}",
  keptUntil: "Until {date}",
  keptHint:
    "Only the order's record stays: reference, tender, dates, status and the number of findings. It has no link to your address. The order's files and findings are deleted.",
  nothingKept: "No order record has to be kept by law.",
  confirmLabel: `Type ${DELETION_WORD} to confirm`,
  needsCapitals: `Type it in capital Latin letters: ${DELETION_WORD}`,
  confirm: { account: "Delete everything", check: "Delete this check" },
  deleting: "Deleting…",
  checking: "Asking the server…",
  offlineHint:
    "Deleting needs a connection. Nothing is deleted automatically when it returns.",
  waitForExport: "You can delete once your download has finished.",
  withoutCopy: "What you delete without a copy is lost for good.",
  changed: "The summary has changed",
  changedHint: `Read it again above, then type ${DELETION_WORD} if you still want to go on.`,

  done: {
    account: "Your data was deleted",
    check: "The check was deleted",
    file: "The file was deleted",
  },
  unconfirmed: {
    account: "Not confirmed: your data may already be gone",
    check: "Not confirmed: the check may already be gone",
    file: "Not confirmed: the file may already be gone",
  },
  asking: "We keep asking the server, and will tell you here.",
  signInToSee: "Sign in again to see what is left.",
  refused: {
    account: "Nothing was deleted",
    check: "The check was not deleted",
    file: "The file was not deleted",
  },
  notCarriedOut: "The deletion did not go through. You can try again.",
  outdated: "Something changed after you read the summary.",
  signInToRepeat: "Sign in again if you still want to delete it.",
  acknowledge: "OK",

  chooseTitle: "Delete one check",
  chooseHint: "Your account and your other checks stay",
  search: "Search your checks",
  noMatch: "No check matches",
  noChecks: "You have no checks to delete",

  fileUnconfirmed: "Deletion not confirmed yet",
} as const;
