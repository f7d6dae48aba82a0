import * as z from "zod";
import type { Evidence } from "./citations";

const spanSchema = z.object({
  text: z.string(),
  /** Part of the quote. */
  marked: z.boolean(),
});
export type ExcerptSpan = z.infer<typeof spanSchema>;

const rowSchema = z.object({
  /** A paragraph has one cell. `header` is the row that names a sheet's columns. */
  kind: z.enum(["paragraph", "row", "header"]),
  /** In a sheet. */
  number: z.int().nullable(),
  /** Something is left out before it. */
  afterGap: z.boolean(),
  cells: z.array(z.array(spanSchema)),
});
export type ExcerptRow = z.infer<typeof rowSchema>;

/** A quote with what stands around it, from a file that has no pages to draw. */
export const excerptSchema = z.object({
  place: z.enum(["body", "header", "footer", "note", "text_box", "sheet"]),
  /** In a sheet, the letters of the cells in each row. */
  columns: z.array(z.string()),
  rows: z.array(rowSchema),
});
export type Excerpt = z.infer<typeof excerptSchema>;
export type ExcerptPlace = Excerpt["place"];

export function hasExcerpt(evidence: Evidence | null): boolean {
  return evidence?.verified === true && evidence.pageCount === 0;
}

/** Follows each struck-out character, so that even plain text never shows it as standing. */
export const STROKE = "\u0336";
const STRUCK_RUN = /(.\u0336(?: *.\u0336)*)/u;

/** The text without its strokes, in runs. Fonts draw a stroke badly, so a screen draws the line itself. */
export function struckRuns(text: string): { text: string; struck: boolean }[] {
  return text
    .split(STRUCK_RUN)
    .map((run, at) => ({
      text: run.replaceAll(STROKE, ""),
      struck: at % 2 === 1,
    }))
    .filter((run) => run.text !== "");
}
