import { CATEGORIES } from "@bidcheck/contract";
import { counted } from "@/utils/counted";

export const checks = {
  title: "Your checks",
  settings: "Settings",
  changed: "Your checks have changed",
  emptyTitle: "No checks for this e-mail yet.",
  emptyHint: "Checks you order on the web appear here.",
  emptyAddress: (email: string): string => `Signed in as ${email}`,
  countries: { RO: "Romania", RS: "Serbia" },
  status: {
    waiting_for_documents: "Waiting for documents",
    being_checked: "Being checked",
    report_ready: "Report ready",
    refunded: "Refunded",
  },
  order: (orderRef: string): string => `Order ${orderRef}`,
  openRisks: (count: number): string => counted(count, "open rejection risk"),
  noOpenRisks: "No open rejection risks",

  uploadState: { sending: "Sending…", unfinished: "Upload not finished" },
  search: "Search checks",
  searchHint: "Tender, authority or reference",
  noMatch: "No check matches this search",
  noMatchHint: "Try fewer words, or part of a reference.",
  past: (count: number): string => `Passed and refunded (${count})`,

  detailTitle: "Check",
  partlyLoaded: "Requests, files and the status history are not loaded yet.",
  authority: "Contracting authority",
  tenderRef: "Tender reference",
  previousDeadline: (when: string, city: string): string =>
    `The deadline has changed. It was ${when} ${city} time.`,
  timeline: "Status",
  stepAhead: "Not yet",

  requests: "Requested documents",
  requestEnd: {
    fulfilled: "Fulfilled",
    removed: "Its file was removed",
    closed: "No longer needed",
  },
  lastTapMissing: "Files received, but one tap is left",
  upload: "Upload",
  uploadFor: (label: string): string => `Upload: ${label}`,
  unsent: (count: number): string => `${counted(count, "file")} not sent yet`,
  nothingRequested: "Nothing is requested yet",
  nothingRequestedHint:
    "If the reviewer needs a document, the request appears here.",

  beingChecked: "Your bid is being checked",
  estimate: (when: string): string =>
    `Estimated ready: ${when}, your local time`,
  estimatePassed:
    "This is taking longer than estimated. The report appears here as soon as it is ready.",
  noEstimate: "The report appears here as soon as it is ready.",

  summary: "Report",
  counts: {
    countRejection: CATEGORIES.rejection_risk.name,
    countToCheck: CATEGORIES.to_check.name,
    countInOrder: CATEGORIES.in_order.name,
  },
  openReport: "Open report",

  refunded: "This order was refunded",
  refundedHint: "The check has ended, and no report is available for it.",

  files: "Your files",
  keptUntil: (size: string, date: string): string =>
    `${size} · Kept until ${date}`,
  deleteFile: "Delete file",
  deleteNamed: (name: string): string => `Delete ${name}`,
  deleteFileTitle: "Delete this file?",
  deleteFileHint:
    "It is removed for you and the reviewer, and cannot be brought back. Passages that a report quotes stay in the report.",
  deleteFileEffect: {
    reopens: "This is the request's only file, so the request opens again.",
    leavesNothing:
      "This is the request's only file. The check goes on without it, and you cannot send another unless the reviewer asks again.",
  },
  keepFile: "Keep file",
};
