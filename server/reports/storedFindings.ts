// A report's findings are one value, sealed under its check's key. No migration can read it,
// so each row names its format, and an older one is upgraded when it is first read.
//
// The value is the JSON that is sent, a line a finding, with its id first and an empty tick last.
// A read puts the ticks in without parsing, which would more than halve its speed.
import type { Finding, Tick } from "@bidcheck/contract";
import { seal, unseal } from "../infra/crypto/cipher";

export type StoredFinding = Omit<Finding, "tick">;

export interface SealedFindings {
  findingsFormat: number;
  sealedFindings: Uint8Array;
}

type Upgrade = (earlier: StoredFinding) => StoredFinding;

/** From format 1 on, each to the next. A new field of a finding is a new entry here. */
const UPGRADES: Upgrade[] = [
  (earlier) => ({ ...earlier, number: earlier.order + 1, revision: 1 }),
  (earlier) => ({ ...earlier, addedIn: 1 }),
  ({ evidence, ...earlier }) => ({
    ...earlier,
    evidence: evidence && { ...evidence, sheet: null, cell: null },
  }),
  (earlier) => ({ ...earlier, references: [], previous: null }),
];
const FORMAT = UPGRADES.length + 1;

const ID_START = '{"id":"'.length;
const ID_END = ID_START + 36;
const EMPTY_TICK = "null}";
const NEWLINE = 0x0a;
const SEPARATOR = "\n,";

function toLines(findings: StoredFinding[]): string {
  return findings
    .map(
      ({ id, ...rest }) => `${JSON.stringify({ id, ...rest, tick: null })}\n`,
    )
    .join(",");
}

export function sealFindings(
  key: Uint8Array,
  reportId: string,
  findings: StoredFinding[],
): SealedFindings {
  return {
    findingsFormat: FORMAT,
    sealedFindings: seal(key, reportId, toLines(findings)),
  };
}

export function isOutdated({ findingsFormat }: SealedFindings): boolean {
  return findingsFormat < FORMAT;
}

export function openFindings(
  key: Uint8Array,
  reportId: string,
  { findingsFormat, sealedFindings }: SealedFindings,
): StoredFinding[] {
  const stored: Finding[] = JSON.parse(
    `[${unseal(key, reportId, sealedFindings)}]`,
  );
  return UPGRADES.slice(findingsFormat - 1).reduce(
    (findings, upgrade) => findings.map(upgrade),
    stored.map(({ tick: _, ...finding }) => finding),
  );
}

/** One finding out of a report's JSON. Text cannot pass for a line's start, since its quotation marks are escaped. */
export function findingIn(report: Buffer, id: string): Finding | null {
  // From 1, as the report itself starts the same way.
  const start = report.indexOf(`{"id":"${id}"`, 1);
  if (start < 0) return null;
  return JSON.parse(
    report.toString("utf8", start, report.indexOf(NEWLINE, start)),
  );
}

/** The pieces of the findings' JSON list, without its brackets. They are of today's format, and `ticks` go by finding id. */
export function findingsWithTicks(
  key: Uint8Array,
  reportId: string,
  { sealedFindings }: SealedFindings,
  ticks: Map<string, Tick>,
): Buffer[] {
  const lines = unseal(key, reportId, sealedFindings);
  const pieces: Buffer[] = [];
  let copied = 0;
  for (let start = 0; start < lines.length; ) {
    const end = lines.indexOf(NEWLINE, start);
    const id = lines.toString("latin1", start + ID_START, start + ID_END);
    const tick = ticks.get(id);
    if (tick) {
      pieces.push(
        lines.subarray(copied, end - EMPTY_TICK.length),
        Buffer.from(`${JSON.stringify(tick)}}`),
      );
      copied = end;
    }
    start = end + SEPARATOR.length;
  }
  pieces.push(lines.subarray(copied));
  return pieces;
}
