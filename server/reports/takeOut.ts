// When the provider removes a file, its name and its words leave the report.
import { isDeepStrictEqual } from "node:util";
import {
  type Advice,
  type Citation,
  citationsOf,
  nameInsideEnvelope,
} from "@bidcheck/contract";
import { eq } from "drizzle-orm";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import type { NewCitation } from "../provider-api/schemas";
import { asSent, citationsAmong } from "./citations";
import { filesOfCheck } from "./files";
import { openFindings, type StoredFinding } from "./storedFindings";
import { openPreface, type Revision } from "./storedPreface";
import { type ReportRow, reports } from "./tables";
import { writeRevision } from "./writeRevision";

export interface RemovedFile {
  id: string;
  fileName: string;
}

type IsOfFile = (citation: Citation) => boolean;

/** Stands where a name or a quote was. */
export const GAP = "—";
const TAKEN_OUT: Citation = {
  documentName: GAP,
  page: null,
  quote: null,
  at: undefined,
  area: undefined,
  fileRemoved: true,
  evidence: null,
};
/** A shorter name or quote, such as "1.pdf" or "Da", may stand in the reviewer's words by chance. */
const TELLING_LENGTH = 8;

async function openReport(
  db: Queries,
  key: Uint8Array,
  checkId: string,
): Promise<{ row: ReportRow; report: Revision } | null> {
  const [row] = await db
    .select()
    .from(reports)
    .where(eq(reports.checkId, checkId));
  if (!row?.sealedFindings) return null;
  const { id, findingsFormat, sealedFindings } = row;
  const findings = openFindings(key, id, { findingsFormat, sealedFindings });
  return {
    row,
    report: { ...openPreface(key, id, row.sealedCorrection), findings },
  };
}

/** Also an unverified citation that only names it. */
export function namesFile(
  file: RemovedFile,
): (citation: NewCitation) => boolean {
  const fileOf = citationsAmong([{ ...file, removalReason: null }]);
  return (citation) => "file" in (fileOf(citation) ?? {});
}

function isOf(file: RemovedFile): IsOfFile {
  const isNamed = namesFile(file);
  return (citation) => !citation.fileRemoved && isNamed(asSent(citation));
}

function everCitedBy(finding: StoredFinding): Citation[] {
  const { previous } = finding;
  return [...citationsOf(finding), ...(previous ? citationsOf(previous) : [])];
}

function numbersCiting({ findings }: Revision, isOfFile: IsOfFile): number[] {
  return findings
    .filter((finding) => everCitedBy(finding).some(isOfFile))
    .map(({ number }) => number)
    .sort((a, b) => a - b);
}

/** What a reviewer may have called the file, and no other file of the check. */
export async function namesOnlyOf(
  { now }: Context,
  tx: Queries,
  key: Uint8Array,
  checkId: string,
  file: RemovedFile,
): Promise<string[]> {
  const files = await filesOfCheck(tx, key, checkId, now());
  const others = files.filter(({ id }) => id !== file.id);
  return [file.fileName, nameInsideEnvelope(file.fileName)].filter(
    (name) => !others.some(({ fileName }) => fileName.includes(name)),
  );
}

/** Takes names and quotes out of the reviewer's own words, where those repeat them as written. */
export function blanking(
  names: string[],
  citations: Pick<Citation, "quote">[],
): (text: string) => string {
  const quotes = citations.flatMap(({ quote }) => quote ?? []);
  const phrases = [...new Set([...names, ...quotes])]
    .map((phrase) => phrase.trim().normalize())
    .filter(({ length }) => length >= TELLING_LENGTH)
    .sort((a, b) => b.length - a.length);
  return (text) => {
    const composed = text.normalize();
    const blanked = phrases.reduce(
      (rest, phrase) => rest.replaceAll(phrase, GAP),
      composed,
    );
    return blanked === composed ? text : blanked;
  };
}

function without(
  report: Revision,
  isOfFile: IsOfFile,
  names: string[],
): Revision {
  const blankFor = (findings: StoredFinding[]): ((text: string) => string) =>
    blanking(names, findings.flatMap(everCitedBy).filter(isOfFile));
  const takenOut = <Cited extends Citation>(citation: Cited): Cited =>
    isOfFile(citation) ? { ...citation, ...TAKEN_OUT } : citation;

  const findings = report.findings.map((finding) => {
    const blank = blankFor([finding]);
    const cleaned = <Said extends Advice>(advice: Said): Said => ({
      ...takenOut(advice),
      references: advice.references.map(takenOut),
      recommendation: blank(advice.recommendation),
    });
    const next = {
      ...cleaned(finding),
      title: blank(finding.title),
      previous: finding.previous && cleaned(finding.previous),
    };
    return isDeepStrictEqual(next, finding)
      ? finding
      : { ...next, revision: report.revision + 1 };
  });
  const blank = blankFor(report.findings);
  return {
    ...report,
    findings,
    summary: report.summary && blank(report.summary),
    note: report.note && blank(report.note),
    withdrawn: report.withdrawn.map((one) => ({
      ...one,
      title: blank(one.title),
    })),
  };
}

/** The numbers of the published findings that cite the file, in an earlier wording too. */
export async function findingsCiting(
  db: Queries,
  key: Uint8Array,
  checkId: string,
  file: RemovedFile,
): Promise<number[]> {
  const opened = await openReport(db, key, checkId);
  return opened ? numbersCiting(opened.report, isOf(file)) : [];
}

/** Makes a new revision if the report holds anything of the file, and answers as `findingsCiting`. The check is locked in `tx`. Ticks stay. */
export async function takeFileOutOfReport(
  context: Context,
  tx: Queries,
  key: Uint8Array,
  checkId: string,
  file: RemovedFile,
): Promise<number[]> {
  const opened = await openReport(tx, key, checkId);
  if (!opened) return [];
  const { row, report } = opened;
  const names = await namesOnlyOf(context, tx, key, checkId, file);
  const isOfFile = isOf(file);
  const next = without(report, isOfFile, names);
  if (!isDeepStrictEqual(next, report)) {
    const revision = { ...next, revision: report.revision + 1 };
    // The receipt may hold the file's text, as what was closest to a quote.
    await writeRevision(context, tx, key, row, revision, {
      sealedReceipt: null,
    });
  }
  return numbersCiting(report, isOfFile);
}
