// Publishing and correcting with nothing written, and the PDF that either would lead to.

import type { Finding, Language } from "@bidcheck/contract";
import type { CheckRow } from "../check-record/tables";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import type {
  CorrectionDryRun,
  DryRunAnswer,
  NewReport,
  ReportCorrection,
} from "../provider-api/schemas";
import { checkCorrection } from "./correct";
import { printForCheck } from "./pdf";
import { checkReport } from "./publish";
import type { Revision } from "./storedPreface";

async function describeDraft(
  context: Context,
  check: CheckRow,
  draft: Revision,
  published: { publishedAt: string; findings: Finding[] } | null,
  pdfLanguage: Language | null,
): Promise<Omit<DryRunAnswer, "unverified">> {
  const counts = {
    findings: draft.findings.length,
    verified: draft.findings.filter(({ evidence }) => evidence?.verified)
      .length,
  };
  if (!pdfLanguage) return counts;
  const ticks = new Map(published?.findings.map(({ id, tick }) => [id, tick]));
  const pdf = await printForCheck(context, check, {
    ...draft,
    findings: draft.findings.map((finding) => ({
      ...finding,
      tick: ticks.get(finding.id) ?? null,
    })),
    publishedAt: published?.publishedAt ?? null,
    madeAt: context.now().toISOString(),
    isDraft: true,
    language: pdfLanguage,
  });
  return { ...counts, draftPdf: Buffer.from(pdf).toString("base64") };
}

export async function tryPublishing(
  context: Context,
  actor: Actor,
  checkId: string,
  request: NewReport,
  pdfLanguage: Language | null,
): Promise<DryRunAnswer> {
  const { check, first, unverified } = await checkReport(
    context,
    actor,
    checkId,
    request,
  );
  return {
    ...(await describeDraft(context, check, first, null, pdfLanguage)),
    unverified,
  };
}

export async function tryCorrecting(
  context: Context,
  actor: Actor,
  checkId: string,
  request: ReportCorrection,
  pdfLanguage: Language | null,
): Promise<CorrectionDryRun> {
  const { check, current, next, outcome } = await checkCorrection(
    context,
    actor,
    checkId,
    request,
  );
  const draft = next ?? current;
  return {
    ...(await describeDraft(context, check, draft, current, pdfLanguage)),
    ...outcome,
  };
}
