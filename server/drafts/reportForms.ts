// From a published report to a draft, and from a draft to what publishing takes.
import {
  type Citation,
  isQuoteUnchecked,
  type Report,
} from "@bidcheck/contract";
import {
  type DraftCitation,
  type DraftContent,
  findingsToPublish,
  gapOf,
  NOTHING_CITED,
} from "@bidcheck/contract/desk/drafts";
import type * as z from "zod";
import { invalidField } from "../infra/errors";
import {
  type NewCitation,
  newCitationSchema,
  type ReportCorrection,
  reportCorrectionSchema,
} from "../provider-api/reports";

function toDraftCitation(
  citation: Citation,
  key: string,
  kind: DraftCitation["kind"],
): DraftCitation {
  return {
    ...NOTHING_CITED,
    key,
    kind,
    documentId: citation.evidence?.documentId ?? null,
    documentName: citation.documentName,
    page: citation.page,
    quote: citation.quote ?? "",
    at: citation.at ?? null,
    area: citation.area ?? null,
    unverified: isQuoteUnchecked(citation),
  };
}

/** Keys come from the findings' numbers, so that they are the same in every revision. */
export function contentOfReport(report: Report | null): DraftContent {
  return {
    summary: report?.summary ?? "",
    note: "",
    findings: (report?.findings ?? []).map((finding) => {
      const { number, category, title, recommendation, references } = finding;
      return {
        key: `${number}`,
        number,
        category,
        title,
        own: toDraftCitation(finding, `${number}.own`, null),
        references: references.map((one, at) =>
          toDraftCitation(one, `${number}.${at}`, one.kind),
        ),
        recommendation,
        keepTick: false,
        deleted: false,
        contested: false,
      };
    }),
  };
}

function parsed<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0] as z.core.$ZodIssue;
  throw invalidField(path.join("."), message);
}

function fieldsOf({
  documentId,
  documentName,
  page,
  quote,
  at,
  area,
  unverified,
}: DraftCitation): NewCitation {
  return {
    documentId,
    documentName,
    page,
    quote: quote.trim() ? quote : null,
    at,
    area,
    unverified,
  };
}

/** One that breaks a limit cites nothing, so that the others still get their verdicts. */
export function toNewCitation(citation: DraftCitation): NewCitation {
  return newCitationSchema
    .catch({ documentName: "", page: null, quote: null })
    .parse(fieldsOf(citation));
}

/** Under the rules of any other report. A first report is a correction of revision 0. */
export function toRequest(
  content: DraftContent,
  revision: number,
): ReportCorrection {
  const findings = findingsToPublish(content).map((finding, index) => {
    const gap = gapOf(finding);
    if (gap) throw invalidField(`findings.${index}`, `Is not finished: ${gap}`);
    const { number, category, title, recommendation } = finding;
    return {
      number,
      keepTick: number !== null && finding.keepTick,
      category,
      title,
      ...fieldsOf(finding.own),
      references: finding.references.map((one) => ({
        ...fieldsOf(one),
        kind: one.kind,
      })),
      recommendation,
    };
  });
  return parsed(reportCorrectionSchema, { ...content, revision, findings });
}
