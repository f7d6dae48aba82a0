import * as z from "zod";
import { idSchema, instantSchema } from "./common";

export const categorySchema = z.enum([
  "rejection_risk",
  "to_check",
  "in_order",
]);
export type Category = z.infer<typeof categorySchema>;

/** `other` is never sent. It is how the app reads a source of a later release. */
export type TickSource = "app" | "web" | "other";
export const tickSourceSchema: z.ZodType<TickSource, TickSource> = z.enum([
  "app",
  "web",
]);

export const tickSchema = z.object({
  fixed: z.boolean(),
  updatedAt: instantSchema,
  source: tickSourceSchema,
});
export type Tick = z.infer<typeof tickSchema>;

export const tickAnswerSchema = tickSchema.extend({ findingId: idSchema });
export type TickAnswer = z.infer<typeof tickAnswerSchema>;

/** In fractions of the displayed page, from its top left. */
export const boxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Box = z.infer<typeof boxSchema>;

export const evidenceSchema = z.object({
  documentId: idSchema,
  verified: z.boolean(),
  boxes: z.array(boxSchema),
  /** The rest of a quote that runs on past the cited page. */
  nextPageBoxes: z.array(boxSchema),
  /** The boxes of each further place where the quote stands on the cited page, if there is one. */
  otherPlaces: z.array(z.array(boxSchema)).optional(),
  /** In an XLSX, where the quote starts. */
  sheet: z.string().nullable(),
  cell: z.string().nullable(),
  /** 0 where no page can be drawn: DOCX, XLSX, a locked or damaged PDF. */
  pageCount: z.int(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const findingSchema = z.object({
  id: idSchema,
  /** From 1 in the order first published. Never changed or reused in a report. */
  number: z.int(),
  /** The report's revision that added or last changed it. */
  revision: z.int(),
  /** The report's revision that added it. */
  addedIn: z.int(),
  category: categorySchema,
  title: z.string(),
  documentName: z.string(),
  page: z.int().nullable(),
  quote: z.string().nullable(),
  recommendation: z.string(),
  order: z.int(),
  tick: tickSchema.nullable(),
  evidence: evidenceSchema.nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

export const withdrawnFindingSchema = findingSchema.pick({
  number: true,
  title: true,
});
export type WithdrawnFinding = z.infer<typeof withdrawnFindingSchema>;

export const reportSchema = z.object({
  id: idSchema,
  checkId: idSchema,
  publishedAt: instantSchema,
  /** From 1. Each correction adds one. */
  revision: z.int(),
  /** When it was last corrected, and what the reviewer said with that correction. */
  revisedAt: instantSchema.nullable(),
  note: z.string().nullable(),
  /** Every finding that any correction left out. */
  withdrawn: z.array(withdrawnFindingSchema),
  countRejection: z.int(),
  countToCheck: z.int(),
  countInOrder: z.int(),
  tickVersion: z.int(),
  findings: z.array(findingSchema),
});
export type Report = z.infer<typeof reportSchema>;
