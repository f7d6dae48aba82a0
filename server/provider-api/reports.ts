// A report as the provider sends it.
import {
  categorySchema,
  MAX_FINDINGS,
  MAX_PASSAGE_LENGTH,
  MAX_REFERENCES,
  MAX_TITLE_LENGTH,
  referenceKindSchema,
} from "@bidcheck/contract";
import * as z from "zod";
import { idField } from "../infra/fields";
import { filledText, text } from "./text";

const ON_THE_PAGE = "Must lie on the page, in fractions of it from 0 to 1";
const fraction = z.number().min(0, ON_THE_PAGE).max(1, ON_THE_PAGE);
/** With room for a client's rounding. */
const PAGE_EDGE = 1.001;

const atField = z.union(
  [
    z.strictObject({ x: fraction, y: fraction }),
    z.strictObject({
      sheet: text(MAX_TITLE_LENGTH),
      cell: z
        .string()
        .trim()
        .toUpperCase()
        .regex(/^[A-Z]{1,3}[1-9]\d{0,6}$/, "Must be a cell, like B12"),
    }),
    z.strictObject({
      block: z.int32().min(0),
      offset: z.int32().min(0).optional(),
    }),
  ],
  "Must be {x, y}, {sheet, cell} or {block}",
);

const extent = fraction.positive("Must be more than 0");
const areaField = z
  .strictObject({ x: fraction, y: fraction, width: extent, height: extent })
  .refine(
    ({ x, y, width, height }) => Math.max(x + width, y + height) <= PAGE_EDGE,
    ON_THE_PAGE,
  );

export const newCitationSchema = z.strictObject({
  documentName: filledText(MAX_TITLE_LENGTH),
  page: z.int32().min(1, "Pages count from 1").nullable(),
  quote: filledText(MAX_PASSAGE_LENGTH).nullable(),
  documentId: idField.nullish(),
  unverified: z.boolean().optional(),
  at: atField.nullish().describe("Chooses the nearest among exact matches"),
  area: areaField.nullish().describe("The highlight where no quote is found"),
});
export type NewCitation = z.infer<typeof newCitationSchema>;

const newReferenceSchema = newCitationSchema.extend({
  kind: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(referenceKindSchema.options, "Must be requirement or also")),
});
export type NewReference = z.infer<typeof newReferenceSchema>;

/** A list that is too long is cut first, so that it is refused without checking every entry. */
function listOf<Entry extends z.ZodType>(
  entry: Entry,
  most: number,
  tooLong: string,
): z.ZodType<z.infer<Entry>[]> {
  return z.preprocess(
    (list) => (Array.isArray(list) ? list.slice(0, most + 1) : list),
    z.array(entry).max(most, tooLong),
  );
}

/** Blank is the same as null. */
const remarkField = text(MAX_PASSAGE_LENGTH)
  .nullable()
  .transform((remark) => remark?.trim() || null);

const { documentName, page, quote, ...optional } = newCitationSchema.shape;

// The order of fields is part of the hash by which a stored receipt knows a retry.
const newFindingSchema = z.strictObject({
  category: z.string().trim().toLowerCase().pipe(categorySchema),
  title: filledText(MAX_TITLE_LENGTH),
  documentName,
  page,
  quote,
  recommendation: filledText(MAX_PASSAGE_LENGTH),
  ...optional,
  references: listOf(
    newReferenceSchema,
    MAX_REFERENCES,
    `A finding has at most ${MAX_REFERENCES} references`,
  ).optional(),
});
export type NewFinding = z.infer<typeof newFindingSchema>;

function findingList<Finding extends z.ZodType>(
  finding: Finding,
): z.ZodType<z.infer<Finding>[]> {
  return listOf(
    finding,
    MAX_FINDINGS,
    `A report holds at most ${MAX_FINDINGS} findings`,
  );
}

export const newReportSchema = z.strictObject({
  summary: remarkField.optional(),
  findings: findingList(newFindingSchema),
});
export type NewReport = z.infer<typeof newReportSchema>;

const correctedFindingSchema = newFindingSchema.extend({
  number: z
    .int32()
    .min(1, "Numbers count from 1")
    .nullish()
    .describe("Of the finding that it continues. Without one it is new"),
  keepTick: z
    .boolean()
    .optional()
    .describe("The change mends a typing mistake, so the tick stays"),
});
export type CorrectedFinding = z.infer<typeof correctedFindingSchema>;

export const reportCorrectionSchema = z.strictObject({
  revision: z.int32().describe("The revision that is being replaced"),
  note: remarkField.default(null),
  summary: remarkField.optional().describe("Stays unless it is given"),
  findings: findingList(correctedFindingSchema),
});
export type ReportCorrection = z.infer<typeof reportCorrectionSchema>;
