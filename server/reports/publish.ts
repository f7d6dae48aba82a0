import { randomUUID } from "node:crypto";
import type { Category, Report } from "@bidcheck/contract";
import type { NewFinding, UnverifiedQuote } from "@bidcheck/contract/provider";
import { sql } from "drizzle-orm";
import { findCheck, lockCheck } from "../checks/access";
import type { Context } from "../infra/context";
import { moveCheck, requireMove } from "../workflow/moves";
import { gatherEvidence } from "./evidence";
import { type StoredFinding, sealFindings } from "./storedFindings";
import { findings as findingsTable, reports } from "./tables";

/** Everything that publishing checks, with nothing written. */
export async function checkFindings(
  context: Context,
  checkId: string,
  drafts: NewFinding[],
): Promise<{ findings: StoredFinding[]; unverified: UnverifiedQuote[] }> {
  requireMove(await findCheck(context.db, "provider", checkId), "report_ready");
  const { evidence, unverified } = await gatherEvidence(
    context,
    checkId,
    drafts,
  );
  const findings = drafts.map(
    (
      { category, title, documentName, page, quote, recommendation },
      order,
    ) => ({
      id: randomUUID(),
      number: order + 1,
      revision: 1,
      category,
      title,
      documentName,
      page,
      quote,
      recommendation,
      order,
      evidence: evidence[order] ?? null,
    }),
  );
  return { findings, unverified };
}

export async function publishReport(
  context: Context,
  checkId: string,
  findings: StoredFinding[],
): Promise<Report> {
  const id = randomUUID();
  const publishedAt = context.now();
  const count = (wanted: Category): number =>
    findings.filter(({ category }) => category === wanted).length;
  const head = {
    id,
    checkId,
    countRejection: count("rejection_risk"),
    countToCheck: count("to_check"),
    countInOrder: count("in_order"),
    tickVersion: publishedAt.getTime(),
  };
  const sealed = sealFindings(
    await context.checkKeys.get(checkId),
    id,
    findings,
  );

  await context.database.transaction(async (tx) => {
    await moveCheck(
      context,
      tx,
      await lockCheck(tx, "provider", checkId),
      "report_ready",
    );
    await tx.insert(reports).values({
      ...head,
      publishedAt,
      openRejection: head.countRejection,
      ...sealed,
    });
    await tx.execute(sql`
      insert into ${findingsTable} (id, report_id, category)
      select id, ${id}::uuid, category
      from unnest(${sql.param(findings.map((finding) => finding.id))}::uuid[], ${sql.param(findings.map(({ category }) => category))}::text[]) finding (id, category)`);
  });
  return {
    ...head,
    publishedAt: publishedAt.toISOString(),
    findings: findings.map((finding) => ({ ...finding, tick: null })),
  };
}
