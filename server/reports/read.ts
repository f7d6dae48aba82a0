import type { CheckStatus, Report, TickSource } from "@bidcheck/contract";
import { and, eq } from "drizzle-orm";
import { found } from "../check-record/access";
import type { CheckRow } from "../check-record/tables";
import type { Context } from "../infra/context";
import type { Statement } from "../infra/database/database";
import { ApiError, notFound } from "../infra/errors";
import { logError } from "../infra/log";
import {
  findingsWithTicks,
  isOutdated,
  openFindings,
  type SealedFindings,
  sealFindings,
} from "./storedFindings";
import { openPreface, type Preface } from "./storedPreface";
import { reports } from "./tables";

export function refuseRefunded(status: CheckStatus): void {
  if (status === "refunded")
    throw new ApiError(
      "refunded",
      "The order was refunded and its report withdrawn.",
    );
}

interface ReportRow
  extends Omit<Report, "findings" | "publishedAt" | keyof Preface> {
  publishedAt: Date;
  status: CheckStatus;
  /** Null when the caller already has this version. */
  sealedFindings: Uint8Array | null;
  sealedCorrection: Uint8Array | null;
  findingsFormat: number;
  ticks:
    | [
        findingId: string,
        fixed: boolean,
        updatedAtMs: number,
        source: TickSource,
      ][]
    | null;
}

// One statement, so that the version and the ticks come from one snapshot.
const READ_REPORT: Statement = {
  name: "read-report",
  text: `
    select reports.id, check_id as "checkId", published_at as "publishedAt", count_rejection as "countRejection",
      count_to_check as "countToCheck", count_in_order as "countInOrder", tick_version::float8 as "tickVersion", status,
      findings_format as "findingsFormat",
      case when tick_version <> $3 then sealed_findings end as "sealedFindings",
      case when tick_version <> $3 then sealed_correction end as "sealedCorrection",
      case when tick_version <> $3 then (
        select json_agg(json_build_array(finding_id, fixed, (extract(epoch from ticks.updated_at) * 1000)::bigint, source))
        from ticks where report_id = reports.id
      ) end as ticks
    from reports join checks on checks.id = reports.check_id
    where reports.id = $1 and checks.email_hash = $2`,
};

/** Stores them too, so that only the first read pays. Whatever has replaced them meanwhile stays. */
async function upgrade(
  { db, log }: Context,
  key: Uint8Array,
  id: string,
  stored: SealedFindings,
): Promise<SealedFindings> {
  const upgraded = sealFindings(key, id, openFindings(key, id, stored));
  await db
    .update(reports)
    .set(upgraded)
    .where(
      and(
        eq(reports.id, id),
        eq(reports.sealedFindings, stored.sealedFindings),
      ),
    )
    .catch((error: unknown) =>
      logError(log, "Upgraded findings could not be stored", error),
    );
  return upgraded;
}

/** The report as JSON, or no body where `knownVersion` is still current. */
export async function readReport(
  context: Context,
  emailHash: string,
  id: string,
  knownVersion = -1,
): Promise<{ version: number; json: Buffer | null }> {
  const [row] = await context.database.run<ReportRow>(READ_REPORT, [
    id,
    emailHash,
    knownVersion,
  ]);
  if (!row) throw notFound();
  refuseRefunded(row.status);
  if (!row.sealedFindings) return { version: row.tickVersion, json: null };

  const {
    status: _,
    sealedFindings,
    sealedCorrection,
    findingsFormat,
    ticks,
    ...head
  } = row;
  const key = await context.checkKeys.get(head.checkId);
  const preface = openPreface(key, id, sealedCorrection);
  const stored = { findingsFormat, sealedFindings };
  const tickOf = new Map(
    ticks?.map(([findingId, fixed, updatedAt, source]) => [
      findingId,
      { fixed, updatedAt: new Date(updatedAt).toISOString(), source },
    ]),
  );
  const findings = findingsWithTicks(
    key,
    id,
    isOutdated(stored) ? await upgrade(context, key, id, stored) : stored,
    tickOf,
  );
  const opening = `${JSON.stringify({ ...head, ...preface }).slice(0, -1)},"findings":[`;
  return {
    version: head.tickVersion,
    json: Buffer.concat([Buffer.from(opening), ...findings, Buffer.from("]}")]),
  };
}

/** A check's report as its bidder gets it. */
export async function readReportOf(
  context: Context,
  { id: checkId, emailHash }: CheckRow,
): Promise<Report> {
  if (!emailHash) throw notFound();
  const { id } = found(
    await context.db
      .select({ id: reports.id })
      .from(reports)
      .where(eq(reports.checkId, checkId)),
  );
  const { json } = await readReport(context, emailHash, id);
  return JSON.parse(String(json));
}
