import { english } from "@bidcheck/catalogue/en";
import {
  type CheckDetail,
  type Citation,
  extensionOf,
  type Report,
} from "@bidcheck/contract";
import { OperatorError } from "../../infra/errors";
import type { NewCitation, NewFinding } from "../../provider-api/schemas";
import { citationsAmong } from "../../reports/citations";
import type { CheckCall } from "../connection";
import { saveNewFile } from "../files";
import { oneLine, printText } from "../terminal";
import { COLUMNS, REQUIREMENT, type Value } from "./columns";
import { requirementAmong } from "./continuing";
import { writeCsv } from "./csv";
import { writeXlsx } from "./xlsx";

interface Editable {
  orderRef: string;
  revision?: number;
  summary?: string;
  findings: (NewFinding & { number: number })[];
}

/** `at` and `area` are left out: the server keeps them until their quote is edited. */
function editable(check: CheckDetail, report: Report | null): Editable {
  const fileOf = citationsAmong(check.documents);
  function written({
    documentName,
    page,
    quote,
    evidence,
  }: Citation): NewCitation {
    const citation = { documentName, page, quote };
    const named = fileOf(citation);
    const namedId = named && "file" in named ? named.file.id : undefined;
    const documentId = evidence?.documentId;
    return {
      ...citation,
      ...(quote !== null && !evidence?.verified && { unverified: true }),
      // Only where the name would not lead to the file, since the id overrides the name.
      ...(documentId !== namedId && { documentId }),
    };
  }
  const findings = (report?.findings ?? []).map((finding) => {
    const { number, category, title, recommendation } = finding;
    const references = finding.references.map((one) => ({
      kind: one.kind,
      ...written(one),
    }));
    return {
      number,
      category,
      title,
      ...written(finding),
      recommendation,
      ...(references.length > 0 && { references }),
    };
  });
  return {
    orderRef: check.orderRef,
    revision: report?.revision,
    summary: report?.summary ?? undefined,
    findings,
  };
}

function cellsOf(
  citation: NewCitation | undefined,
  prefix = "",
): Record<string, Value | undefined> {
  const { documentName, page, quote, documentId, unverified } = citation ?? {};
  const cells = {
    documentName,
    page,
    quote,
    documentId,
    unverified: unverified ? "yes" : null,
  };
  return Object.fromEntries(
    Object.entries(cells).map(([field, value]) => [prefix + field, value]),
  );
}

/** Every row names the order and the revision, so that no sorting or deleting loses them. */
function rowsOf({ orderRef, revision, findings }: Editable): Value[][] {
  const records = findings.map(
    (finding): Record<string, Value | undefined> => ({
      number: finding.number,
      category: english.terms.categories[finding.category].nameOfOne,
      title: finding.title,
      recommendation: finding.recommendation,
      ...cellsOf(finding),
      ...cellsOf(requirementAmong(finding.references), REQUIREMENT),
      orderRef,
      revision,
    }),
  );
  if (revision && records.length === 0) records.push({ orderRef, revision });
  return [
    COLUMNS.map(({ header }) => header),
    ...records.map((record) =>
      COLUMNS.map(({ field }) => record[field] ?? null),
    ),
  ];
}

const WRITERS = new Map<
  string,
  (report: Editable) => Uint8Array | Promise<Uint8Array>
>([
  ["xlsx", (report) => writeXlsx(rowsOf(report))],
  ["csv", (report) => writeCsv(rowsOf(report))],
  [
    "json",
    ({ orderRef: _, ...report }) =>
      Buffer.from(`${JSON.stringify(report, null, 2)}\n`),
  ],
]);

export async function saveReport(
  { client, path }: CheckCall,
  file: string,
): Promise<void> {
  const write = WRITERS.get(extensionOf(file));
  if (!write)
    throw new OperatorError(`${file} must end in .xlsx, .csv or .json.`);
  const check = await client.json<CheckDetail>("GET", path);
  const report =
    check.report && (await client.json<Report>("GET", `${path}/report`));
  await saveNewFile(file, await write(editable(check, report)));
  printText(
    oneLine(
      report
        ? `Saved revision ${report.revision} in ${file}. Edit it, then use \`bidcheck correct\`.`
        : `Saved an empty template in ${file}. Fill it in, then use \`bidcheck publish\`.`,
    ),
  );
}
