import * as z from "zod";
import { citationSchema, referenceSchema } from "./citations";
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

/** What a finding tells the bidder. When it changes, the tick goes. */
const adviceSchema = citationSchema.extend({
  category: categorySchema,
  references: z.array(referenceSchema),
  recommendation: z.string(),
});
export type Advice = z.infer<typeof adviceSchema>;

export const findingSchema = z.object({
  id: idSchema,
  /** From 1 in the order first published. Never changed or reused in a report. */
  number: z.int(),
  /** The report's revision that added or last changed it. */
  revision: z.int(),
  /** The report's revision that added it. */
  addedIn: z.int(),
  title: z.string(),
  ...adviceSchema.shape,
  /** What it said before the last change of advice. */
  previous: adviceSchema.nullable(),
  order: z.int(),
  tick: tickSchema.nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

const withdrawnFindingSchema = findingSchema.pick({
  number: true,
  title: true,
});
export type WithdrawnFinding = z.infer<typeof withdrawnFindingSchema>;

export const reportSchema = z.object({
  id: idSchema,
  checkId: idSchema,
  publishedAt: instantSchema,
  /** The reviewer's overall word. */
  summary: z.string().nullable(),
  /** The name of the staff member who published it. */
  reviewer: z.string().nullable(),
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
