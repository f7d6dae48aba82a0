import {
  type Category,
  citationsOf,
  hasExcerpt,
  type ReportSummary,
} from "@bidcheck/contract";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Queries } from "../infra/database/database";
import type { StoredFinding } from "./storedFindings";
import {
  type ExcerptSources,
  findings as findingsTable,
  reports,
} from "./tables";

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

export function excerptSourcesOf(
  finding: StoredFinding,
): ExcerptSources | null {
  const { number, revision } = finding;
  const documentIds = citationsOf(finding).map(({ evidence }) =>
    evidence && hasExcerpt(evidence) ? evidence.documentId : null,
  );
  return documentIds.some(Boolean) ? { number, revision, documentIds } : null;
}

/** Makes the report's rows those of `findings`. A row that goes takes its tick along. */
export async function writeFindingRows(
  tx: Queries,
  reportId: string,
  findings: StoredFinding[],
): Promise<void> {
  const ids = findings.map(({ id }) => id);
  const rows = findings.map((finding) => ({
    id: finding.id,
    category: finding.category,
    sources: excerptSourcesOf(finding),
  }));
  await tx
    .delete(findingsTable)
    .where(
      and(
        eq(findingsTable.reportId, reportId),
        sql`${findingsTable.id} not in (select unnest(${sql.param(ids)}::uuid[]))`,
      ),
    );
  await tx.execute(sql`
    insert into ${findingsTable} (id, report_id, category, excerpt_sources)
    select id, ${reportId}::uuid, category, sources
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) finding (id uuid, category text, sources jsonb)
    on conflict (id) do update set category = excluded.category, excerpt_sources = excluded.excerpt_sources
    where (${findingsTable.category}, ${findingsTable.excerptSources})
      is distinct from (excluded.category, excluded.excerpt_sources)`);
}

export function nextTickVersion(now: Date): SQL {
  return sql`greatest(${reports.tickVersion} + 1, ${now.getTime()})`;
}
