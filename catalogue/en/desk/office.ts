export const office = {
  text: "The document's text",
  textHint:
    "Drag over words to cite them, or select with Shift and the arrow keys and press Enter.",
  sheets: "Sheets",
  sheetHint:
    "Drag along a row or double-click a cell to cite it, or select with Shift and the arrow keys and press Enter.",
  unread: "unread",
  unreadHint:
    "What shows here could not be read for certain. Download the file to see it.",
  noText: "No text could be read in this file.",
  noTextHint:
    "It may be damaged, or hold only pictures. Download it to read it, and type the finding.",
} as const;
