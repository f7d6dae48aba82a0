export const order = {
  title: "Order and files",
  toReview: "Open the review",
  create: "New order",
  edit: "Edit order",
  save: "Save order",
  fields: {
    orderRef: "Order reference",
    email: "Bidder's e-mail",
    country: "Country",
    tenderTitle: "Tender title",
    submissionDeadline: "Submission deadline",
    estimatedReadyAt: "Report expected by (optional)",
    retainUntil: "Keep the record by law until (optional)",
  },
  addressHint: "Only this address can see the check and its files.",
  addressLocked: "Only an admin may change the address.",
  timePattern: "dd.mm.yyyy hh:mm",
  unreadableTime:
    "This is not one clear date and time. Write it as in 15.03.2030 15:00.",
  timeIsPast: "already past",
  chooseCountry: "Choose the country. The time is local to it.",
  required: "Fill this in.",
  invalid: "This cannot be saved. Check its spelling and length.",
  leaveForm: "Leave without saving the order?",
  unconfirmed:
    "No clear answer came, so this may or may not have been done. It is safe to try again.",
  request: "Request a document",
  requestLabel: "Which document",
  requestNote: "Note for the bidder (optional)",
  requestHint: "The bidder is notified, and the check waits for the document.",
  closeRequest: "Close request",
  closeRequestHint:
    "The bidder can then no longer send it. When no request is left open, the check starts.",
  moves: {
    start: {
      name: "Start checking",
      effect:
        "Open requests are closed, and the bidder sees that the bid is being checked.",
    },
    refund: {
      name: "Mark as refunded",
      effect:
        "The check ends, its report and draft are withdrawn, and the bidder is notified. This moves no money, and cannot be undone.",
    },
    erase: {
      name: "Erase check",
      effect:
        "Its files, findings and history are deleted for good, and the bidder is told by e-mail. Do this only if they asked for it.",
    },
  },
} as const;
