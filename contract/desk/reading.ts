import * as z from "zod";
import { boxSchema, quoteAtSchema } from "../citations";
import { idSchema } from "../common";

export const MAX_QUERY_LENGTH = 200;

const pageWordSchema = z.object({
  /** As written, or as recognition read it. "�" stands for ink that nothing could read. */
  text: z.string(),
  box: boxSchema,
  /** It may be misread. A quote across a doubtful number or "�" is not verified. */
  doubtful: z.boolean().optional(),
});
export type PageWord = z.infer<typeof pageWordSchema>;

export const pageWordsSchema = z.object({
  recognised: z.boolean(),
  /** Quarter turns clockwise that make the picture's text upright. Boxes are those of the unturned picture. */
  turns: z.int(),
  /** The unturned picture's width over its height. */
  aspect: z.number(),
  /** In an order that a quote may follow. */
  words: z.array(pageWordSchema),
  /** The other such orders, each as positions in `words`. */
  orders: z.array(z.array(z.int())),
});
export type PageWords = z.infer<typeof pageWordsSchema>;

const searchHitSchema = z.object({
  documentId: idSchema,
  /** Null in a DOCX or XLSX, which has `at` instead, and no boxes. */
  page: z.int().nullable(),
  /** The words that were found, with a few on either side. */
  text: z.string(),
  /** Where the found words start and end in `text`. */
  marked: z.object({ start: z.int(), end: z.int() }),
  boxes: z.array(boxSchema),
  at: quoteAtSchema.optional(),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

export const searchAnswerSchema = z.object({
  hits: z.array(searchHitSchema),
  /** There are further hits. */
  more: z.boolean(),
  /** False while some page waits to be read. */
  complete: z.boolean(),
  /** A DOCX or XLSX counts as one page. */
  progress: z.object({ pagesRead: z.int(), pagesToRead: z.int() }),
  /** The files that cannot be searched, in whole or in part, such as a locked one. */
  unreadable: z.array(idSchema),
});
export type SearchAnswer = z.infer<typeof searchAnswerSchema>;
