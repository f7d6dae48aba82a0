// Excerpts are the bidder's document, so they are kept with the file and never in the report. They are
// kept in parts, a line each, and a finding's row says where. So one costs the same in a report of any size.
import {
  citationsOf,
  type Excerpt,
  hasExcerpt,
  type Report,
} from "@bidcheck/contract";
import { and, eq } from "drizzle-orm";
import { findCheck, found, visibleTo } from "../check-record/access";
import { type CheckRow, checks } from "../check-record/tables";
import { keepExtract, readExtract } from "../documents/extracts";
import { findDocumentToRead } from "../documents/records";
import { workingCopyOf } from "../documents/storedFile";
import type { DocumentRow } from "../documents/tables";
import type { Context } from "../infra/context";
import { notFound } from "../infra/errors";
import type { Bidder } from "../infra/http/routes";
import { inTurn, shareWork } from "../infra/workers/callers";
import { readingIn } from "../reading/reading";
import { READING_VERSION } from "../reading/version";
import { excerptSourcesOf } from "./findingRows";
import { readReport, readReportOf, refuseRefunded } from "./read";
import { findingIn } from "./storedFindings";
import { type ExcerptSources, findings, reports } from "./tables";

const FINDINGS_IN_A_PART = 50;

interface AskedExcerpt {
  id: string;
  findingId: string;
  /** The finding's. */
  revision?: number;
  reference?: number;
}

interface Place {
  /** The name of its extract. */
  part: string;
  /** What its line starts with. */
  label: string;
}

/** `position` counts the finding's citations. */
function placeOf(
  reportRevision: number,
  findingNumber: number,
  position: number,
): Place {
  const part = Math.floor(findingNumber / FINDINGS_IN_A_PART);
  return {
    part: `excerpts/${part}, version ${READING_VERSION}`,
    label: `[${reportRevision},${findingNumber},${position}]\t`,
  };
}

/** Undefined if it has no line, and null if its quote was not found. */
function excerptIn(
  lines: Buffer | null,
  { label }: Place,
): Excerpt | null | undefined {
  const start = lines?.indexOf(label) ?? -1;
  if (!lines || start < 0) return undefined;
  return JSON.parse(
    lines.toString("utf8", start + label.length, lines.indexOf("\n", start)),
  );
}

/** All of a file's at once, since one costs a reading of the whole file. It keeps the parts, and returns them by name. */
export async function makeExcerpts(
  context: Context,
  { country }: CheckRow,
  report: Report,
  file: DocumentRow,
): Promise<Map<string, string>> {
  const cited = report.findings.flatMap((finding) =>
    citationsOf(finding).flatMap(({ evidence, quote, at }, position) =>
      evidence?.documentId === file.id && hasExcerpt(evidence) && quote
        ? { quote, at, ...placeOf(report.revision, finding.number, position) }
        : [],
    ),
  );
  const excerpts = await readingIn(context.workers).makeExcerpts(
    workingCopyOf(context, file),
    cited,
    country,
  );
  const parts = new Map<string, string>();
  for (const [at, { part, label }] of cited.entries()) {
    const line = `${label}${JSON.stringify(excerpts[at] ?? null)}\n`;
    parts.set(part, (parts.get(part) ?? "") + line);
  }
  for (const [part, lines] of parts)
    await keepExtract(context, file, part, lines);
  return parts;
}

async function findSources(
  context: Context,
  bidder: Bidder,
  { id, findingId }: AskedExcerpt,
): Promise<ExcerptSources & { reportRevision: number }> {
  const { status, reportRevision, sources } = found(
    await context.db
      .select({
        status: checks.status,
        reportRevision: reports.revision,
        sources: findings.excerptSources,
      })
      .from(reports)
      .innerJoin(checks, eq(checks.id, reports.checkId))
      .leftJoin(
        findings,
        and(eq(findings.id, findingId), eq(findings.reportId, reports.id)),
      )
      .where(and(eq(reports.id, id), visibleTo(bidder))),
  );
  refuseRefunded(status);
  if (sources) return { ...sources, reportRevision };

  // An earlier release wrote them only into the report.
  const { json } = await readReport(context, bidder.emailHash, id);
  const finding = json && findingIn(json, findingId);
  const written = finding && excerptSourcesOf(finding);
  if (!written) throw notFound();
  return { ...written, reportRevision };
}

async function findKept(
  context: Context,
  bidder: Bidder,
  asked: AskedExcerpt,
): Promise<{
  file: DocumentRow;
  reportRevision: number;
  place: Place;
  kept: Buffer | null;
}> {
  const { reportRevision, number, revision, documentIds } = await findSources(
    context,
    bidder,
    asked,
  );
  const position = (asked.reference ?? -1) + 1;
  const documentId = documentIds[position];
  if (!documentId || revision !== (asked.revision ?? revision))
    throw notFound();
  const file = await findDocumentToRead(context, bidder, documentId);
  const place = placeOf(reportRevision, number, position);
  const kept = await readExtract(context, file, place.part);
  return { file, reportRevision, place, kept };
}

export async function readExcerpt(
  context: Context,
  bidder: Bidder,
  asked: AskedExcerpt,
): Promise<Excerpt> {
  const { file, reportRevision, place, kept } = await inTurn(
    context,
    "excerpt",
    () => findKept(context, bidder, asked),
  );
  let excerpt = excerptIn(kept, place);
  if (excerpt === undefined) {
    const key = `${file.id}/excerpts/${reportRevision}`;
    const parts = await shareWork(context, key, async (shared) => {
      const check = await findCheck(shared.db, bidder, file.checkId);
      const report = await readReportOf(shared, check);
      return makeExcerpts(shared, check, report, file);
    });
    excerpt = excerptIn(Buffer.from(parts.get(place.part) ?? ""), place);
  }
  return found([excerpt ?? undefined]);
}
