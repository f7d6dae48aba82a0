import { english } from "@bidcheck/catalogue/en";
import {
  type CheckDetail,
  extensionOf,
  type Report,
  removalReasonOf,
} from "@bidcheck/contract";
import { OperatorError } from "../../infra/errors";
import type { NewFinding } from "../../provider-api/schemas";
import { citationsAmong, wordingOf } from "../../reports/citations";
import type { CheckCall } from "../connection";
import { saveNewFile } from "../files";
import { oneLine, printText } from "../terminal";
import { COLUMNS, type Field, type Value } from "./columns";
import { writeCsv } from "./csv";
import { writeXlsx } from "./xlsx";

interface Editable {
  orderRef: string;
  revision?: number;
  findings: (NewFinding & { number: number })[];
}

/** A file's id is written only where its name would not lead to it, since the id overrides the name. */
function editable(check: CheckDetail, report: Report | null): Editable {
  const citationOf = citationsAmong(
    check.documents.map((file) => ({
      id: file.id,
      name: file.fileName,
      removed: removalReasonOf(file, Date.now()) !== null,
    })),
  );
  const findings = (report?.findings ?? []).map(({ evidence, ...stored }) => {
    const finding = { number: stored.number, ...wordingOf(stored) };
    const { quote } = finding;
    const cited = citationOf(finding);
    const namedId = cited && "file" in cited ? cited.file.id : undefined;
    return {
      ...finding,
      ...(quote !== null && !evidence?.verified && { unverified: true }),
      ...(evidence &&
        evidence.documentId !== namedId && {
          documentId: evidence.documentId,
        }),
    };
  });
  return { orderRef: check.orderRef, revision: report?.revision, findings };
}

/** Every row names the order and the revision, so that no sorting or deleting loses them. */
function rowsOf({ orderRef, revision, findings }: Editable): Value[][] {
  const records: Partial<Record<Field, Value>>[] = findings.map((finding) => ({
    ...finding,
    category: english.terms.categories[finding.category].nameOfOne,
    unverified: finding.unverified ? "yes" : null,
  }));
  if (revision && records.length === 0) records.push({});
  return [
    COLUMNS.map(({ header }) => header),
    ...records.map((record) =>
      COLUMNS.map(
        ({ field }) => ({ ...record, orderRef, revision })[field] ?? null,
      ),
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
    ({ revision, findings }) =>
      Buffer.from(`${JSON.stringify({ revision, findings }, null, 2)}\n`),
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
