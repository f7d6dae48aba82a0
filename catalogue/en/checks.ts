export const checks = {
  title: "Your checks",
  settings: "Settings",
  changed: "Your checks have changed",
  gone: "This check is no longer available",
  emptyTitle: "No checks for this e-mail yet.",
  emptyHint: "Checks you order on the web appear here.",
  emptyAddress: "Signed in as {email}",
  status: {
    waiting_for_documents: "Waiting for documents",
    being_checked: "Being checked",
    report_ready: "Report ready",
    refunded: "Refunded",
  },
  order: "Order {orderRef}",
  open: {
    rejection_risk: {
      one: "{count} open rejection risk",
      other: "{count} open rejection risks",
    },
    to_check: {
      one: "{count} item to check",
      other: "{count} items to check",
    },
  },
  noneOpen: {
    rejection_risk: "No open rejection risks",
    to_check: "Nothing left to check",
  },

  uploadState: { sending: "Sending…", unfinished: "Upload not finished" },
  search: "Search checks",
  searchHint: "Tender, authority or reference",
  noMatch: "No check matches this search",
  noMatchHint: "Try fewer words, or part of a reference.",
  past: "Past deadline or refunded ({count})",

  detailTitle: "Check",
  partlyLoaded: "Requests, files and the status history are not loaded yet.",
  previousDeadline: "The deadline has changed. It was {when}.",
  timeline: "Status",
  stepAhead: "Not yet",

  requests: "Requested documents",
  requestEnd: {
    fulfilled: "Fulfilled",
    removed: "Its file was removed",
    closed: "No longer needed",
  },
  lastTapMissing: "Files received, waiting for your confirmation",
  upload: "Upload",
  uploadFor: "Upload: {label}",
  unsent: {
    one: "{count} file not sent yet",
    other: "{count} files not sent yet",
  },
  nothingRequested: "Nothing is requested yet",
  nothingRequestedHint:
    "If the reviewer needs a document, the request appears here.",

  beingChecked: "Your bid is being checked",
  estimate: "Estimated ready: {when}, your local time",
  estimatePassed:
    "This is taking longer than estimated. The report appears here as soon as it is ready.",
  noEstimate: "The report appears here as soon as it is ready.",

  summary: "Report",
  openReport: "Open report",

  refunded: "This order was refunded",
  refundedHint: "The check has ended, and no report is available for it.",

  files: { bid: "Your files", tender: "Tender documents" },
  keptUntil: "{size} · Kept until {date}",
  signedBy: "Signed in the name of {name}",
  signerUnknown: "Signed, but no name could be read",
  sinceSigning: {
    intact: "Unchanged since it was signed",
    changed: "Changed since it was signed",
    unknown: "Not known whether it was changed after signing",
  },
  certificateUnchecked:
    "A signer's name comes from their certificate. The certificate itself is not checked.",
  deleteFile: "Delete file",
  deleteNamed: "Delete {name}",
  deleteFileTitle: "Delete this file?",
  deleteFileHint:
    "It is removed for you and the reviewer, and cannot be brought back. Passages that a report quotes stay in the report.",
  deleteFileEffect: {
    reopens: "This is the request's only file, so the request opens again.",
    leavesNothing:
      "This is the request's only file. The check goes on without it, and you cannot send another unless the reviewer asks again.",
  },
  keepFile: "Keep file",
} as const;
