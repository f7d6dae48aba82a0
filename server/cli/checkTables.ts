import {
  type Check,
  type CheckDetail,
  type CheckStatus,
  type Country,
  type DocumentRequest,
  isOver,
  RETENTION_DAYS,
  removalReasonOf,
  sortByDeadline,
  type UploadedDocument,
} from "@bidcheck/contract";
import pLimit from "p-limit";
import { cityOf } from "../check-record/tenderTime";
import type { Deletion, ProviderCheck } from "../provider-api/schemas";
import type { ProviderClient } from "../provider-client/providerClient";
import { counted, oneLine, table } from "./terminal";

const ENDED_SHOWN = 10;
const LEAST_TITLE_WIDTH = 12;
const CALLS_AT_ONCE = 8;

export const STATUSES: Record<CheckStatus, string> = {
  waiting_for_documents: "Waiting",
  being_checked: "Being checked",
  report_ready: "Report ready",
  refunded: "Refunded",
};

const REMOVALS = {
  request: "Removed by the bidder",
  retention: `Removed after ${RETENTION_DAYS} days`,
  provider: "Removed by the provider",
  other: "Removed",
};
const ASK_FOR_ADDRESS = "Hidden: give the address again";
const SINCE_SIGNING = {
  true: "Unchanged",
  false: "CHANGED",
  null: "Not checked",
};
const FILE_PROBLEMS = { locked: "Locked", damaged: "Damaged" };
const UNNAMED = {
  staff: "Staff",
  integration: "(token)",
  bidder: "(bidder)",
  system: "(server)",
};

export const actorName = ({ kind, name }: Deletion["actor"]): string =>
  name ?? UNNAMED[kind];

export const wallTime = (written: string): string =>
  written.slice(0, 16).replace("T", " ");

export function timeInCity(written: string, country: Country): string {
  return `${wallTime(written)} ${cityOf(country)} time`;
}

function isRemoved(file: UploadedDocument): boolean {
  return removalReasonOf(file, Date.now()) !== null;
}

function attention({
  addressNeeded,
  documentRequests,
  documents,
}: CheckDetail & ProviderCheck): string {
  const open = documentRequests.filter((request) => request.open).length;
  const removed = documents.filter(isRemoved).length;
  return [
    addressNeeded && ASK_FOR_ADDRESS,
    open > 0 && counted(open, "open request"),
    removed > 0 && counted(removed, "removed file"),
  ]
    .filter(Boolean)
    .join(", ");
}

/** Nearest deadline first. Of the passed and refunded checks only the latest, unless `all`. */
export async function listTable(
  client: ProviderClient,
  checks: Check[],
  all: boolean,
): Promise<string> {
  if (checks.length === 0) return "No checks.";
  const running = checks.filter((check) => !isOver(check, Date.now())).length;
  const shown = sortByDeadline(checks, Date.now()).slice(
    0,
    all ? undefined : running + ENDED_SHOWN,
  );
  const details = await pLimit(CALLS_AT_ONCE).map(shown, ({ id }) =>
    client.json<CheckDetail & ProviderCheck>("GET", `/checks/${id}`),
  );
  const tableWith = (titleWidth: number): string =>
    table([
      ["ORDER", "DEADLINE", "STATUS", "TENDER", "NOTE"],
      ...details.map((check) => [
        check.orderRef,
        `${wallTime(check.submissionDeadline)} ${check.country}`,
        isOver(check, Date.now()) && check.status !== "refunded"
          ? "Passed"
          : STATUSES[check.status],
        oneLine(check.tenderTitle, titleWidth),
        attention(check),
      ]),
    ]);
  // Titles take the room that the other columns leave.
  const narrowest = tableWith(LEAST_TITLE_WIDTH)
    .split("\n")
    .reduce((most, line) => Math.max(most, line.length), 0);
  const spare = Math.max(0, (process.stdout.columns || 80) - narrowest);
  const left = checks.length - shown.length;
  return [
    tableWith(LEAST_TITLE_WIDTH + spare),
    ...(left > 0 ? [`Passed or refunded: ${left} more. Add --all.`] : []),
  ].join("\n");
}

function requestState(
  request: DocumentRequest,
  documents: UploadedDocument[],
): string {
  const files = documents.filter(({ requestId }) => requestId === request.id);
  if (request.open) return "Open";
  if (files.length > 0 && files.every(isRemoved)) return "File removed";
  return request.fulfilled ? "Fulfilled" : "Closed";
}

export function fileState(file: UploadedDocument): string {
  const removal = removalReasonOf(file, Date.now());
  if (removal) return REMOVALS[removal];
  return file.problem ? FILE_PROBLEMS[file.problem] : "Stored";
}

export function checkTable(check: CheckDetail & ProviderCheck): string {
  const { report, previousDeadline, documentRequests, documents } = check;
  const facts = [
    ["Order", check.orderRef],
    ["Id", check.id],
    [
      "Bidder",
      check.email ??
        (check.addressNeeded ? ASK_FOR_ADDRESS : "Deleted their data"),
    ],
    ["Tender", `${check.tenderTitle} (${check.tenderRef})`],
    ["Authority", check.authority],
    ["Deadline", timeInCity(check.submissionDeadline, check.country)],
    [
      "Earlier",
      previousDeadline && timeInCity(previousDeadline, check.country),
    ],
    ["Status", STATUSES[check.status]],
    [
      "Findings",
      report &&
        `Rejection risks ${report.countRejection} (${report.openRejection} open), to check ${report.countToCheck}, in order ${report.countInOrder}`,
    ],
  ].filter((fact): fact is string[] => fact[1] !== null);
  const requests = documentRequests.map((request) => [
    oneLine(request.label, 40),
    requestState(request, documents),
    request.id,
  ]);
  const files = documents.map((file) => [
    file.fileName,
    fileState(file),
    file.id,
    file.role,
  ]);
  const signatures = documents.flatMap(({ fileName, signatures }) =>
    signatures.map(({ name, intact }) => [
      fileName,
      name ?? "Not named",
      SINCE_SIGNING[`${intact}`],
    ]),
  );
  return [
    table(facts),
    requests.length > 0 && table([["REQUEST", "STATE", "ID"], ...requests]),
    files.length > 0 && table([["FILE", "STATE", "ID", "ROLE"], ...files]),
    signatures.length > 0 &&
      `${table([["SIGNED FILE", "SIGNER", "SINCE SIGNING"], ...signatures])}\nThe certificates themselves are not checked.`,
  ]
    .filter(Boolean)
    .join("\n\n");
}

export function deletionTable(deletions: Deletion[]): string {
  if (deletions.length === 0) return "No deletions.";
  return table([
    ["UTC TIME", "WHO", "WHAT", "ID"],
    ...deletions.map(({ deletedAt, actor, kind, id }) => [
      wallTime(deletedAt),
      actorName(actor),
      kind,
      id,
    ]),
  ]);
}
