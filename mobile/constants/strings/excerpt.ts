import type { ExcerptPlace } from "@bidcheck/contract";

const places: Record<ExcerptPlace, string> = {
  body: "In the text",
  header: "In a page header",
  footer: "In a page footer",
  note: "In a footnote or endnote",
  text_box: "In a text box",
  sheet: "In the sheet",
};

export const excerpt = {
  found: "Quote found in the document",
  foundInCell: (cell: string): string => `Quote found in cell ${cell}`,
  pageUnchecked:
    "Word files have no fixed pages, so the page is the reviewer's.",
  cell: (sheet: string, cell: string): string => `Sheet ${sheet}, cell ${cell}`,
  places,
  spokenCell: (address: string, text: string): string =>
    `Cell ${address}: ${text}`,
  spokenQuote: (text: string): string => `Holds the quote: ${text}`,
  moreColumns: "Scroll sideways for more columns",
  leftOut: "Some lines are left out",
  offline: "The excerpt needs a connection the first time.",
  failed: "Couldn't load the excerpt.",
};
