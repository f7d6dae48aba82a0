import { randomUUID } from "node:crypto";
import type { Category, Finding, Report } from "@bidcheck/contract";
import type { NewFinding } from "@bidcheck/contract/provider";
import { sql } from "drizzle-orm";
import { findCheck, lockCheck } from "../checks/access";
import type { Context } from "../infra/context";
import { seal } from "../infra/crypto/cipher";
import { moveCheck, requireMove } from "../workflow/moves";
import { gatherEvidence } from "./evidence";
import { toFindingLines } from "./findingLines";
import { findings as findingsTable, reports } from "./tables";

type CheckedFinding = Omit<Finding, "tick">;

/** Everything that publishing checks, with nothing written. */
export async function checkFindings(
  context: Context,
  checkId: string,
  drafts: NewFinding[],
): Promise<CheckedFinding[]> {
  requireMove(await findCheck(context.db, "provider", checkId), "report_ready");
  const evidence = await gatherEvidence(context, checkId, drafts);
  return drafts.map(
    (
      { category, title, documentName, page, quote, recommendation },
      order,
    ) => ({
      id: randomUUID(),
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
}

export async function publishReport(
  context: Context,
  checkId: string,
  findings: CheckedFinding[],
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
  const sealedFindings = seal(
    await context.checkKeys.get(checkId),
    id,
    toFindingLines(findings),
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
      sealedFindings,
    });
    await tx.execute(sql`
      insert into ${findingsTable} (id, report_id, position, category)
      select id, ${id}::uuid, number - 1, category
      from unnest(${sql.param(findings.map((finding) => finding.id))}::uuid[], ${sql.param(findings.map(({ category }) => category))}::text[])
        with ordinality as finding (id, category, number)`);
  });
  return {
    ...head,
    publishedAt: publishedAt.toISOString(),
    findings: findings.map((finding) => ({ ...finding, tick: null })),
  };
}
