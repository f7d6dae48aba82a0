import type { Finding } from "@bidcheck/contract";

// Findings never change once published, so they are stored as the JSON that is sent, a line each
// with its tick last. A read then splices in the ticks without parsing anything.
const UNTICKED_END = "null}";
const NEWLINE = 0x0a;

export function toFindingLines(findings: Omit<Finding, "tick">[]): string {
  return findings
    .map((finding) => `${JSON.stringify({ ...finding, tick: null })}\n`)
    .join(",");
}

/** The pieces of the JSON array's content. `ticks` ascend by position and hold JSON. */
export function spliceTicks(
  lines: Buffer,
  ticks: [position: number, tick: string][],
): Buffer[] {
  const pieces: Buffer[] = [];
  let copied = 0;
  let line = -1;
  let lineEnd = -1;
  for (const [position, tick] of ticks) {
    for (; line < position; line++)
      lineEnd = lines.indexOf(NEWLINE, lineEnd + 1);
    pieces.push(
      lines.subarray(copied, lineEnd - UNTICKED_END.length),
      Buffer.from(`${tick}}`),
    );
    copied = lineEnd;
  }
  pieces.push(lines.subarray(copied));
  return pieces;
}
