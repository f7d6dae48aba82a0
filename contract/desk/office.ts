// A DOCX or XLSX as a reviewer reads it: all that a quote is checked against, and nothing else.
import * as z from "zod";
import { excerptSchema } from "../excerpts";

/** A paragraph, which has one cell, or a table row. Its position in the file's list is `at.block`. */
const blockSchema = z.object({
  /** A quote stays within one story: the body, a header, a note, a text box. */
  story: z.int(),
  place: excerptSchema.shape.place,
  isRow: z.boolean(),
  cells: z.array(z.string()),
});

/** As `at.offset` counts: in characters of the block, with one between its cells. */
export function startOfCell(cells: string[], cell: number): number {
  return cells.slice(0, cell).reduce((sum, text) => sum + text.length + 1, 0);
}

const rowSchema = z.object({
  number: z.int(),
  /** Those that show something, in order, each with its position in the sheet's `columns`. */
  cells: z.array(z.tuple([z.int(), z.string()])),
});

/** Without its empty and hidden rows and columns. */
const sheetSchema = z.object({
  name: z.string(),
  /** Their letters. */
  columns: z.array(z.string()),
  rows: z.array(rowSchema),
});
export type GridSheet = z.infer<typeof sheetSchema>;

/** A DOCX has no sheets, and an XLSX no blocks. */
export const officeTextSchema = z.object({
  blocks: z.array(blockSchema),
  sheets: z.array(sheetSchema),
});
export type OfficeText = z.infer<typeof officeTextSchema>;
