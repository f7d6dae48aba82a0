// A place in a file that a finding points to. A finding's own fields are one, and so is each of its references.
import * as z from "zod";
import { idSchema } from "./common";

/** In fractions of the displayed page, from its top left. */
export const boxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Box = z.infer<typeof boxSchema>;

/** A point on the page, a cell of an XLSX or a block of a DOCX. It chooses the nearest among exact matches. */
export const quoteAtSchema = z.union([
  boxSchema.pick({ x: true, y: true }),
  z.object({ sheet: z.string(), cell: z.string() }),
  z.object({
    block: z.int(),
    /** In characters, for words that a block holds twice. */
    offset: z.int().optional(),
  }),
]);
export type QuoteAt = z.infer<typeof quoteAtSchema>;

export const evidenceSchema = z.object({
  documentId: idSchema,
  verified: z.boolean(),
  /** The quote's lines. Where no quote was found, the reviewer's `area`, if there is one. */
  boxes: z.array(boxSchema),
  /** The rest of a quote that runs on past the cited page. */
  nextPageBoxes: z.array(boxSchema),
  /** The boxes of each further place where the quote stands on the cited page, if there is one. */
  otherPlaces: z.array(z.array(boxSchema)).optional(),
  /** Clockwise quarter turns that make the cited page upright. Boxes are those of the unturned page. */
  turns: z.int().optional(),
  /** In an XLSX, where the quote starts. */
  sheet: z.string().nullable(),
  cell: z.string().nullable(),
  /** 0 where no page can be drawn: DOCX, XLSX, a locked or damaged PDF. */
  pageCount: z.int(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const citationSchema = z.object({
  documentName: z.string(),
  page: z.int().nullable(),
  quote: z.string().nullable(),
  at: quoteAtSchema.optional(),
  /** What the reviewer marked on the page. */
  area: boxSchema.optional(),
  /** The provider removed its file. Its name is then a dash, and it has no page, quote or evidence. */
  fileRemoved: z.literal(true).optional(),
  /** Null where it names none of the check's files. */
  evidence: evidenceSchema.nullable(),
});
export type Citation = z.infer<typeof citationSchema>;

/** What the tender demands, or a further place with the same fault. */
export const referenceKindSchema = z.enum(["requirement", "also"]);
export type ReferenceKind = z.infer<typeof referenceKindSchema>;

export const referenceSchema = citationSchema.extend({
  kind: referenceKindSchema,
});
export type Reference = z.infer<typeof referenceSchema>;

/** What is said to the provider of any citation that was not verified. */
export const citationRemarkSchema = z.object({
  /** Its finding's position in the request, from 0. */
  index: z.int(),
  /** Its position among that finding's references, or null for the finding's own. */
  reference: z.int().nullable(),
  /** Text as written that is nearly the quote. It is a suggestion, and verifies nothing. */
  closest: z.object({ page: z.int().nullable(), text: z.string() }).nullable(),
});
export type CitationRemark = z.infer<typeof citationRemarkSchema>;

export const quoteProblemSchema = citationRemarkSchema.extend({
  reason: z.enum([
    "unknown_document",
    "ambiguous_document",
    "page_missing",
    "page_out_of_range",
    "wrong_page",
    "not_found",
    "no_page_to_mark",
  ]),
  foundOnPages: z.array(z.int()),
});
export type QuoteProblem = z.infer<typeof quoteProblemSchema>;

/** Also where its file is not on the check. */
export function isQuoteUnchecked({
  quote,
  evidence,
}: Pick<Citation, "quote" | "evidence">): boolean {
  return quote !== null && !evidence?.verified;
}

/** Its highlight is the reviewer's area, and not words that were found. */
export function isMarkedByReviewer({
  evidence,
}: Pick<Citation, "evidence">): boolean {
  return evidence?.verified === false && evidence.boxes.length > 0;
}

/** The page to open: the cited one, or the nearest that the file has. */
export function openingPage({ page, evidence }: Citation): number {
  return Math.max(1, Math.min(page ?? 1, evidence?.pageCount ?? 1));
}

/** That page, and the next if the quote runs on. None where no page can be drawn. */
export function citedPages(citation: Citation): number[] {
  if (!citation.evidence?.pageCount) return [];
  const page = openingPage(citation);
  return citation.evidence.nextPageBoxes.length > 0 ? [page, page + 1] : [page];
}
