/** The report as a PDF. */
export const print = {
  documentTitle: "Bid check report: {tenderRef}",
  brand: "BID CHECKER  ·  COMPLIANCE REPORT",
  draftBrand: "BID CHECKER  ·  DRAFT, NOT PUBLISHED",
  deadline: "Submission deadline",
  order: "Order",
  provider: "Checked by",
  reviewer: "Reviewer",
  support: "Questions to",
  published: "Report published",
  made: "This PDF was made",
  /** A pattern of date-fns. */
  fullTime: "EEEE d MMMM yyyy, HH:mm",
  corrected: "Corrected on {when}",
  meanings: {
    rejection_risk: "These can get the bid rejected.",
    to_check: "Look at these before you submit.",
    in_order: "Checked, with nothing to fix.",
  },
  none: "None.",
  fixedCount: { one: "{count} fixed", other: "{count} fixed" },
  onPage: "{document}  ·  page {page}",
  inCell: "{document}  ·  sheet {sheet}, cell {cell}",
  withoutPage: "{document}  ·  no page",
  noQuote: "There is no passage to quote.",
  markedInApp:
    "The reviewer marked the place on that page. Open the finding in the app to see it.",
  files: "Files on this check",
  filesHint: "The files that were there when the report was written.",
  roles: { bid: "Your bid", tender: "Tender documents" },
  withdrawn: "Withdrawn by the reviewer",
  withdrawnHint: "These no longer apply. Stop any work on them.",
} as const;
