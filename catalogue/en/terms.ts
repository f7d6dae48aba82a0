/** What the app, the mails and the PDF all say. */
export const terms = {
  disclaimer:
    "Bid Checker helps you check a bid and is not legal advice. You decide what to submit.",
  categories: {
    rejection_risk: { name: "Rejection risks", nameOfOne: "Rejection risk" },
    to_check: { name: "To check", nameOfOne: "To check" },
    in_order: { name: "In order", nameOfOne: "In order" },
  },
  marks: { new: "New", changed: "Changed" },
  fixed: "Fixed",
  recommendation: "Recommendation",
  authority: "Contracting authority",
  tenderRef: "Tender reference",
  quoteNotChecked: "The quote could not be checked against this file.",
  citations: {
    requirement: "The tender requires",
    own: "Your bid says",
    also: "The same applies here",
  },
  markedByReviewer: "Marked by the reviewer",
  summary: "Reviewer’s summary",
  removedFile: "File removed by the provider",
  countries: { RO: "Romania", RS: "Serbia" },
  tenderTime: { RO: "{when} Bucharest time", RS: "{when} Belgrade time" },
  /** These take no values, because a lock screen is no place for anything from the tender. */
  news: {
    report_ready: "Your report is ready.",
    documents_needed: "Your check needs documents.",
    refunded: "Your order was refunded.",
    report_corrected: "Your report was corrected.",
    deadline_changed: "Your submission deadline has changed.",
    deadline_near:
      "Your deadline is near, and your check still has open items.",
  },
  /** Patterns of date-fns. */
  dates: {
    day: "d MMM",
    dayInYear: "d MMM yyyy",
    weekday: "EEE d MMM",
    weekdayInYear: "EEE d MMM yyyy",
  },
} as const;
