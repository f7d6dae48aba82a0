// What `--overwrite` takes back that the provider must do again.
import { isDeepStrictEqual } from "node:util";
import { asc, eq, sql } from "drizzle-orm";
import { checks, history } from "../check-record/tables";
import type { Queries } from "../infra/database/database";
import { reports } from "../reports/tables";

interface Standing {
  orderRef: string;
  isDeleted: boolean;
  facts: Record<string, unknown>;
}

/** By the check's id. */
type Standings = Map<string, Standing>;

export interface UndoneOrder {
  orderRef: string;
  /** `order` if all of it is newer than the backup, or else the names of a standing's facts. */
  changes: string[];
}

/** A file's removal makes a revision too, but a restore repeats that. Earlier releases kept no history. */
const correction = sql<string | null>`(
  select case when bool_or(${history.action} in ('report_published', 'report_corrected', 'document_removed'))
    then max(${history.at}) filter (where ${history.action} = 'report_corrected')
    else ${reports.revisedAt} end
  from ${history} where ${history.checkId} = ${checks.id} and ${history.actorKind} in ('staff', 'integration'))`;

export async function readStandings(db: Queries): Promise<Standings> {
  const rows = await db
    .select({ check: checks, report: reports.id, correction })
    .from(checks)
    .leftJoin(reports, eq(reports.checkId, checks.id))
    .orderBy(asc(checks.orderRef));
  return new Map(
    rows.map(({ check, report, correction }) => [
      check.id,
      {
        orderRef: check.orderRef,
        isDeleted: check.emailHash === null,
        facts: {
          refund: check.status === "refunded",
          report,
          correction,
          deadline: check.submissionDeadline,
          tender: [
            check.country,
            check.tenderTitle,
            check.authority,
            check.tenderRef,
          ],
        },
      },
    ]),
  );
}

export function undoneBetween(
  present: Standings,
  restored: Standings,
): UndoneOrder[] {
  return [...present].flatMap(([id, { orderRef, isDeleted, facts }]) => {
    const earlier = restored.get(id)?.facts;
    const changes = earlier
      ? Object.keys(facts)
          // A record kept by law takes only a refund.
          .filter((name) => !isDeleted || name === "refund")
          .filter((name) => !isDeepStrictEqual(facts[name], earlier[name]))
      : ["order"];
    return changes.length > 0 ? { orderRef, changes } : [];
  });
}
