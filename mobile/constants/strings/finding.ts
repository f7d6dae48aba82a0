import { QUOTE_NOT_CHECKED } from "@bidcheck/contract";
import { counted } from "@/utils/counted";

export const finding = {
  title: "Finding",
  missing: "This finding is not in the report",
  recommendation: "Recommendation",
  noQuote: "There is no passage to quote for this finding.",
  fixed: "Fixed",
  neverChanged: "Not marked yet",
  waitingSince: (when: string): string => `Changed ${when} · Waiting to sync`,
  position: (place: number, total: number): string => `${place} of ${total}`,
  previous: "Previous finding",
  next: "Next finding",
  nextTab: (tab: string): string => `Next tab: ${tab}`,
  copy: "Copy as text",
  share: "Share as text",
  copied: (count: number): string =>
    count === 1 ? "Finding copied" : `${counted(count, "finding")} copied`,
  notCopied: "Couldn't copy. Select the text instead.",
  notShared: "Couldn't open sharing. Copy the text instead.",
  found: (page: number): string => `Quote found on page ${page}`,
  foundAcross: (page: number): string => `It continues on page ${page + 1}.`,
  notVerified: QUOTE_NOT_CHECKED,
  notVerifiedHint: "It may still be right. Compare it with your document.",
  seeOnPage: "See on the page",
  seeDocument: "See the document",
  removedHint: "The quote can no longer be shown in its place.",
  previewOffline: "The preview needs a connection the first time.",
  previewFailed: "Couldn't load the preview.",
  pageTitle: "Page",
  pageOf: (page: number, total: number): string => `Page ${page} of ${total}`,
  pagePicture: (page: number, highlighted: boolean): string =>
    `Page ${page}${highlighted ? ", with the quote highlighted" : ""}`,
  noPages: "This file has no pages to show",
  pageUndrawable: "This page cannot be shown",
  notDrawn: {
    dynamic_form:
      "This is a dynamic form, which only Adobe Reader can show. Open your own copy there.",
    locked:
      "This file is locked with a password, so its pages cannot be shown.",
    damaged:
      "This page is damaged, so it cannot be shown. Open your own copy of the file.",
  },
  previousPage: "Previous page",
  nextPage: "Next page",
  goToPage: "Go to a page",
  pageNumber: "Page number",
  pageRange: (total: number): string => `Enter a number from 1 to ${total}.`,
  showPage: "Show the page",
  turnPage: "Rotate the page",
  fillWindow: "Show the page in the whole window",
  placeCount: (count: number): string =>
    `The quote stands ${count} times on this page.`,
  placeOf: (place: number, total: number): string =>
    `Place ${place} of ${total} on this page`,
  nextPlace: "Next place",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  backToQuote: "Back to the quote",
};
