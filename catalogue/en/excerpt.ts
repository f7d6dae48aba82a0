export const excerpt = {
  title: "Excerpt",
  found: "Quote found in the document",
  foundInCell: "Quote found in cell {cell}",
  pageUnchecked:
    "Word files have no fixed pages, so the page number comes from the reviewer and is not checked.",
  cell: "Sheet {sheet}, cell {cell}",
  places: {
    body: "In the text",
    header: "In a page header",
    footer: "In a page footer",
    note: "In a footnote or endnote",
    text_box: "In a text box",
    sheet: "In the sheet",
  },
  spokenCell: "Cell {address}: {text}",
  spokenQuote: "Holds the quote: {text}",
  spokenStruck: "(struck out: {text})",
  moreColumns: "Scroll sideways for more columns",
  leftOut: "Some lines are left out",
  offline: "The excerpt needs a connection the first time.",
  failed: "Couldn't load the excerpt.",
} as const;
