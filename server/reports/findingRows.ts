import type { Category, ReportSummary } from "@bidcheck/contract";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Queries } from "../infra/database/database";
import type { StoredFinding } from "./storedFindings";
import { findings as findingsTable, reports } from "./tables";

export function countsOf(
  findings: StoredFinding[],
): Pick<ReportSummary, "countRejection" | "countToCheck" | "countInOrder"> {
  const count = (wanted: Category): number =>
    findings.filter(({ category }) => category === wanted).length;
  return {
    countRejection: count("rejection_risk"),
    countToCheck: count("to_check"),
    countInOrder: count("in_order"),
  };
}

/** Makes the report's rows those of `findings`. A row that goes takes its tick along. */
export async function writeFindingRows(
  tx: Queries,
  reportId: string,
  findings: StoredFinding[],
): Promise<void> {
  const ids = findings.map(({ id }) => id);
  const categories = findings.map(({ category }) => category);
  await tx
    .delete(findingsTable)
    .where(
      and(
        eq(findingsTable.reportId, reportId),
        sql`${findingsTable.id} not in (select unnest(${sql.param(ids)}::uuid[]))`,
      ),
    );
  await tx.execute(sql`
    insert into ${findingsTable} (id, report_id, category)
    select id, ${reportId}::uuid, category
    from unnest(${sql.param(ids)}::uuid[], ${sql.param(categories)}::text[]) finding (id, category)
    on conflict (id) do update set category = excluded.category
    where ${findingsTable.category} <> excluded.category`);
}

export function nextTickVersion(now: Date): SQL {
  return sql`greatest(${reports.tickVersion} + 1, ${now.getTime()})`;
}
