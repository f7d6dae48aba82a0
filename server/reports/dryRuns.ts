// Publishing and correcting with nothing written, and the PDF that either would lead to.

import type { Language } from "@bidcheck/contract";
import type { CheckRow } from "../check-record/tables";
import { presentTender } from "../check-record/tender";
import type { Context } from "../infra/context";
import type {
  CorrectionDryRun,
  DryRunAnswer,
  NewFinding,
  ReportCorrection,
} from "../provider-api/schemas";
import { checkCorrection } from "./correct";
import type { PrintedReport } from "./print/printed";
import { printReport } from "./print/printReport";
import { checkFindings } from "./publish";
import { UNCORRECTED } from "./storedCorrection";

async function describeDraft(
  { workers, now }: Context,
  check: CheckRow,
  draft: Omit<PrintedReport, "madeAt" | "isDraft" | "language">,
  pdfLanguage: Language | null,
): Promise<Omit<DryRunAnswer, "unverified">> {
  const counts = {
    findings: draft.findings.length,
    verified: draft.findings.filter(({ evidence }) => evidence?.verified)
      .length,
  };
  if (!pdfLanguage) return counts;
  const pdf = await printReport(workers, presentTender(check), {
    ...draft,
    madeAt: now().toISOString(),
    isDraft: true,
    language: pdfLanguage,
  });
  return { ...counts, draftPdf: Buffer.from(pdf).toString("base64") };
}

export async function tryPublishing(
  context: Context,
  checkId: string,
  drafts: NewFinding[],
  pdfLanguage: Language | null,
): Promise<DryRunAnswer> {
  const { check, findings, unverified } = await checkFindings(
    context,
    checkId,
    drafts,
  );
  const draft = {
    ...UNCORRECTED,
    publishedAt: null,
    findings: findings.map((finding) => ({ ...finding, tick: null })),
  };
  return {
    ...(await describeDraft(context, check, draft, pdfLanguage)),
    unverified,
  };
}

export async function tryCorrecting(
  context: Context,
  checkId: string,
  request: ReportCorrection,
  pdfLanguage: Language | null,
): Promise<CorrectionDryRun> {
  const { check, current, next, outcome } = await checkCorrection(
    context,
    checkId,
    request,
  );
  const ticks = new Map(current.findings.map(({ id, tick }) => [id, tick]));
  const draft = next
    ? {
        ...next,
        publishedAt: current.publishedAt,
        revisedAt: context.now().toISOString(),
        note: request.note,
        findings: next.findings.map((finding) => ({
          ...finding,
          tick: ticks.get(finding.id) ?? null,
        })),
      }
    : current;
  return {
    ...(await describeDraft(context, check, draft, pdfLanguage)),
    ...outcome,
  };
}
