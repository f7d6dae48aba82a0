import type {
  Check,
  CheckDetail,
  CheckStatus,
  ReportSummary,
} from "@bidcheck/contract";
import { and, asc, eq, gt, type SQL, sql } from "drizzle-orm";
import type { PgSelect } from "drizzle-orm/pg-core";
import { ADDRESS_NEEDED, found, visibleTo } from "../check-record/access";
import { type Takers, takersOf } from "../check-record/assignments";
import {
  type CheckRow,
  checks,
  documentRequests,
  statusChanges,
} from "../check-record/tables";
import { presentTender } from "../check-record/tender";
import { presentRequest } from "../check-status/requests";
import { presentDocument } from "../documents/records";
import { documents } from "../documents/tables";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Bidder } from "../infra/http/routes";
import type { ProviderCheck } from "../provider-api/schemas";
import { reports } from "../reports/tables";

const PROVIDER_PAGE = 200;

const SUMMARY = {
  id: reports.id,
  publishedAt: reports.publishedAt,
  revision: reports.revision,
  revisedAt: reports.revisedAt,
  pdfStorageKey: reports.pdfStorageKey,
  countRejection: reports.countRejection,
  countToCheck: reports.countToCheck,
  countInOrder: reports.countInOrder,
  openRejection: reports.openRejection,
  openToCheck: reports.openToCheck,
  tickVersion: reports.tickVersion,
};

interface Listed {
  check: CheckRow;
  report: Pick<typeof reports.$inferSelect, keyof typeof SUMMARY> | null;
}

type Selection = PgSelect<
  "checks",
  { check: typeof checks; report: typeof SUMMARY },
  "partial",
  { checks: "not-null"; reports: "nullable" }
>;

function selectChecks({ db }: Context, where: SQL | undefined): Selection {
  return db
    .select({ check: checks, report: SUMMARY })
    .from(checks)
    .leftJoin(reports, eq(reports.checkId, checks.id))
    .where(where)
    .$dynamic();
}

function presentSummary({
  pdfStorageKey,
  ...report
}: NonNullable<Listed["report"]>): ReportSummary {
  return {
    ...report,
    publishedAt: report.publishedAt.toISOString(),
    revisedAt: report.revisedAt?.toISOString() ?? null,
    providerPdf: pdfStorageKey !== null,
  };
}

function presentCheck({ check, report }: Listed): Check {
  return {
    ...presentTender(check),
    report:
      report && check.status !== "refunded" ? presentSummary(report) : null,
  };
}

function presentToProvider(
  { keyring }: Context,
  listed: Listed,
  takers: Takers | null,
): ProviderCheck {
  const { sealedEmail, retainUntil } = listed.check;
  return {
    ...presentCheck(listed),
    email: sealedEmail && keyring.unseal("address", sealedEmail).toString(),
    addressNeeded: listed.check.emailHash === ADDRESS_NEEDED,
    retainUntil: retainUntil?.toISOString() ?? null,
    takenBy: takers?.get(listed.check.id) ?? null,
  };
}

/** Prepared once, since every launch and foreground asks for the list. */
export function ownChecksReader(
  context: Context,
): (bidder: Bidder) => Promise<Check[]> {
  const query = selectChecks(
    context,
    eq(checks.emailHash, sql.placeholder("emailHash")),
  )
    .orderBy(asc(checks.submissionDeadline))
    .prepare("own-checks");
  return async ({ emailHash }) =>
    (await query.execute({ emailHash })).map(presentCheck);
}

export async function listAllChecks(
  context: Context,
  {
    status,
    orderRef,
    after,
  }: { status?: CheckStatus; orderRef?: string; after?: string },
): Promise<{ checks: ProviderCheck[]; next: string | null }> {
  const where = and(
    status && eq(checks.status, status),
    orderRef ? eq(checks.orderRef, orderRef) : undefined,
    after ? gt(checks.id, after) : undefined,
  );
  const rows = await selectChecks(context, where)
    .orderBy(asc(checks.id))
    .limit(PROVIDER_PAGE + 1);
  const takers = await takersOf(
    context.db,
    rows.map(({ check }) => check.id),
  );
  const page = rows
    .slice(0, PROVIDER_PAGE)
    .map((listed) => presentToProvider(context, listed, takers));
  return {
    checks: page,
    next: rows.length > PROVIDER_PAGE ? (page.at(-1)?.id ?? null) : null,
  };
}

/** With the provider's fields, which a bidder route's answer schema leaves out. */
export async function readCheck(
  context: Context,
  actor: Actor,
  id: string,
): Promise<ProviderCheck> {
  return presentToProvider(
    context,
    found(
      await selectChecks(context, and(eq(checks.id, id), visibleTo(actor))),
    ),
    actor.kind === "bidder" ? null : await takersOf(context.db, [id]),
  );
}

export async function readCheckDetail(
  context: Context,
  actor: Actor,
  id: string,
): Promise<CheckDetail & ProviderCheck> {
  const { db, checkKeys, now } = context;
  const check = await readCheck(context, actor, id);
  const [changes, requestRows, documentRows] = await Promise.all([
    db
      .select()
      .from(statusChanges)
      .where(eq(statusChanges.checkId, id))
      .orderBy(asc(statusChanges.position)),
    db
      .select()
      .from(documentRequests)
      .where(eq(documentRequests.checkId, id))
      .orderBy(asc(documentRequests.id)),
    db
      .select()
      .from(documents)
      .where(eq(documents.checkId, id))
      .orderBy(asc(documents.id)),
  ]);
  const timeline = changes.map(({ status, at }) => ({
    status,
    at: at.toISOString(),
  }));
  if (check.email === null && !check.addressNeeded)
    return { ...check, timeline, documentRequests: [], documents: [] };

  const key = await checkKeys.get(id);
  return {
    ...check,
    timeline,
    documentRequests: requestRows.map((row) => presentRequest(key, row)),
    documents: documentRows.map((row) => presentDocument(key, row, now())),
  };
}
