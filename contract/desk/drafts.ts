// A report while it is being written. Anything in it may still be empty or wrong.
import * as z from "zod";
import {
  boxSchema,
  evidenceSchema,
  quoteAtSchema,
  quoteProblemSchema,
  referenceKindSchema,
} from "../citations";
import { idSchema } from "../common";
import { MAX_PASSAGE_LENGTH } from "../limits";
import { categorySchema } from "../reports";
import { correctionDryRunSchema, unverifiedQuoteSchema } from "./publishing";
import { pageWordsSchema } from "./reading";

const recognisedWordsSchema = pageWordsSchema.pick({
  words: true,
  turns: true,
  aspect: true,
});
export type RecognisedWords = z.infer<typeof recognisedWordsSchema>;

export const draftCitationSchema = z.object({
  key: z.string(),
  /** Null for the finding's own. */
  kind: referenceKindSchema.nullable(),
  documentId: idSchema.nullable(),
  documentName: z.string(),
  page: z.int().nullable(),
  quote: z.string(),
  at: quoteAtSchema.nullable(),
  area: boxSchema.nullable(),
  unverified: z.boolean(),
  /** The words as recognition read them, until a reviewer has compared them with the picture. */
  unconfirmed: recognisedWordsSchema.nullable(),
});
export type DraftCitation = z.infer<typeof draftCitationSchema>;

export const NOTHING_CITED: Omit<DraftCitation, "key" | "kind"> = {
  documentId: null,
  documentName: "",
  page: null,
  quote: "",
  at: null,
  area: null,
  unverified: false,
  unconfirmed: null,
};

const draftFindingSchema = z.object({
  key: z.string(),
  /** Of the published finding that it continues. */
  number: z.int().nullable(),
  category: categorySchema,
  title: z.string(),
  own: draftCitationSchema,
  references: z.array(draftCitationSchema),
  recommendation: z.string(),
  keepTick: z.boolean(),
  /** It is not published, and can be brought back. */
  deleted: z.boolean(),
  /** One of two versions that were written at once, until a reviewer has looked at it. */
  contested: z.boolean(),
});
export type DraftFinding = z.infer<typeof draftFindingSchema>;

const draftContentSchema = z.object({
  summary: z.string(),
  /** What the bidder is told with a correction. */
  note: z.string(),
  findings: z.array(draftFindingSchema),
});
export type DraftContent = z.infer<typeof draftContentSchema>;

export const draftVersionSchema = z.object({
  version: z
    .string()
    .describe("Changes with the draft, and with the published report"),
});

export const draftSchema = draftVersionSchema.extend({
  revision: z.int().describe("Of the published report, or 0"),
  stored: z
    .boolean()
    .describe("If not, the content is the published report's, or empty"),
  overtaken: z
    .boolean()
    .describe("A revision that came after the last save was merged in"),
  savedBy: z.string().nullable(),
  content: draftContentSchema,
});
export type Draft = z.infer<typeof draftSchema>;

const verdictSchema = quoteProblemSchema
  .pick({ foundOnPages: true, closest: true })
  .extend({
    evidence: evidenceSchema.nullable(),
    problem: quoteProblemSchema.shape.reason.nullable(),
    unverified: unverifiedQuoteSchema.shape.reason.nullable(),
  });
export type Verdict = z.infer<typeof verdictSchema>;

export const verdictListSchema = z.object({ verdicts: z.array(verdictSchema) });

export const previewSchema = correctionDryRunSchema
  .partial({ changes: true, pdfDropped: true })
  .extend({
    opened: z.array(idSchema).describe("The files that staff have opened"),
    ticksLost: z
      .array(z.int())
      .describe("The ticked findings that would be open again"),
    reworded: z
      .array(z.int())
      .describe("The continued findings that differ in any way"),
  });
export type Preview = z.infer<typeof previewSchema>;

export function citationsOf({
  own,
  references,
}: DraftFinding): DraftCitation[] {
  return [own, ...references];
}

/** What is published, in its order. The `index` of a remark on a citation counts in this list. */
export function findingsToPublish({ findings }: DraftContent): DraftFinding[] {
  const kept = findings.filter(({ deleted }) => !deleted);
  // A correction keeps the order that the report has, however its categories are mixed.
  if (findings.some(({ number }) => number !== null)) return kept;
  return categorySchema.options.flatMap((category) =>
    kept.filter((finding) => finding.category === category),
  );
}

export type Gap =
  | "contested"
  | "title"
  | "document"
  | "unconfirmed"
  | "tooLong"
  | "recommendation";

/** The first thing that a finding still needs before it can be published. */
export function gapOf(finding: DraftFinding): Gap | null {
  const citations = citationsOf(finding);
  if (finding.contested) return "contested";
  if (!finding.title.trim()) return "title";
  if (citations.some(({ documentName }) => !documentName.trim()))
    return "document";
  if (citations.some(({ unconfirmed }) => unconfirmed)) return "unconfirmed";
  if (citations.some(({ quote }) => quote.length > MAX_PASSAGE_LENGTH))
    return "tooLong";
  return finding.recommendation.trim() ? null : "recommendation";
}
