// Everything that the PDF says in its own words.
import {
  type Category,
  CHANGE_MARKS,
  DISCLAIMER,
  QUOTE_NOT_CHECKED,
} from "@bidcheck/contract";

const meanings: Record<Category, string> = {
  rejection_risk: "These can get the bid rejected.",
  to_check: "Look at these before you submit.",
  in_order: "Checked, with nothing to correct.",
};

export const sentences = {
  documentTitle: (tenderRef: string): string =>
    `Bid check report: ${tenderRef}`,
  brand: "BID CHECKER  ·  COMPLIANCE REPORT",
  draftBrand: "BID CHECKER  ·  DRAFT, NOT PUBLISHED",
  deadline: "Submission deadline",
  authority: "Contracting authority",
  tenderRef: "Tender reference",
  order: "Order",
  published: "Report published",
  made: "This PDF was made",
  wallTime: (
    weekday: string,
    date: string,
    time: string,
    city: string,
  ): string => `${weekday} ${date}, ${time} ${city} time`,
  corrected: (when: string): string => `Corrected on ${when}`,
  meanings,
  section: (name: string, count: number): string => `${name} (${count})`,
  none: "None.",
  fixedCount: (count: number): string => `${count} fixed`,
  numbered: (number: number): string => `${number}.`,
  fixed: "Fixed",
  changeMarks: CHANGE_MARKS,
  onPage: (document: string, page: number): string =>
    `${document}  ·  page ${page}`,
  inCell: (document: string, sheet: string, cell: string): string =>
    `${document}  ·  sheet ${sheet}, cell ${cell}`,
  withoutPage: (document: string): string => `${document}  ·  no page`,
  noQuote: "There is no passage to quote.",
  quoteNotChecked: QUOTE_NOT_CHECKED,
  recommendation: "RECOMMENDATION",
  withdrawn: "Withdrawn by the reviewer",
  withdrawnHint: "These no longer apply. Stop any work on them.",
  disclaimer: DISCLAIMER,
  pageOf: (page: number, total: number): string => `Page ${page} of ${total}`,
};
