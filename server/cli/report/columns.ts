import { plainName } from "./draft";

/** In the order written. `width` is in characters. */
export const COLUMNS = [
  { field: "number", header: "Number", width: 9 },
  { field: "category", header: "Category", width: 15, required: true },
  { field: "title", header: "Title", width: 34, required: true },
  { field: "documentName", header: "Document name", width: 22, required: true },
  { field: "page", header: "Page", width: 7, required: true },
  { field: "quote", header: "Quote", width: 48, required: true },
  {
    field: "recommendation",
    header: "Recommendation",
    width: 48,
    required: true,
  },
  {
    field: "requirement.documentName",
    header: "Requirement document",
    width: 22,
  },
  { field: "requirement.page", header: "Requirement page", width: 17 },
  { field: "requirement.quote", header: "Requirement quote", width: 48 },
  { field: "keepTick", header: "Keep tick", width: 10 },
  { field: "unverified", header: "Unverified", width: 12 },
  { field: "documentId", header: "Document id", width: 14 },
  {
    field: "requirement.unverified",
    header: "Requirement unverified",
    width: 22,
  },
  {
    field: "requirement.documentId",
    header: "Requirement document id",
    width: 24,
  },
  { field: "orderRef", header: "Order reference", width: 16 },
  { field: "revision", header: "Revision", width: 10 },
] as const;

export type Column = (typeof COLUMNS)[number];
export type Field = Column["field"];

/** Starts the fields of the one reference that a row can hold: the finding's first requirement. */
export const REQUIREMENT = "requirement.";

/** What a cell is written from. */
export type Value = string | number | null;

export interface Cell {
  /** From 1. */
  column: number;
  text: string;
  /** Why the text may not be what its writer meant. */
  fault?: string;
  /** A delimiter may have cut it off another cell. */
  isSplit?: boolean;
}

/** `number` is the one that a spreadsheet program shows. Empty cells are left out. */
export interface Row {
  number: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  hidden?: boolean;
  rows: Row[];
}

const BY_HEADER = new Map<string, Column>(
  COLUMNS.map((column) => [plainName(column.header), column]),
);
BY_HEADER.set("document", BY_HEADER.get("documentname") as Column);

export function columnNamed(header: string): Column | undefined {
  return BY_HEADER.get(plainName(header));
}

const HEADERS_THAT_TELL = 3;

export function isHeader(texts: string[]): boolean {
  return texts.filter(columnNamed).length >= HEADERS_THAT_TELL;
}
