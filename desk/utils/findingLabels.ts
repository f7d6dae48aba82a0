import type { Words } from "@bidcheck/catalogue";
import type { CitationRemark } from "@bidcheck/contract";
import {
  type DraftContent,
  type DraftFinding,
  findingsToPublish,
} from "@bidcheck/contract/desk/drafts";

export interface LabelledFinding {
  finding: DraftFinding;
  label: string;
}

/** With the numbers that the bidder will see. Those that a correction adds get theirs on publishing. */
export function labelFindings(
  content: DraftContent,
  isCorrection: boolean,
): LabelledFinding[] {
  let added = 0;
  return findingsToPublish(content).map((finding) => ({
    finding,
    label: `${finding.number ?? (isCorrection ? `+${++added}` : ++added)}`,
  }));
}

/** The findings that the server's remarks are about, each with the quote and the reason in words. */
export function withRemarks<Reason extends string>(
  words: Words,
  findings: LabelledFinding[],
  remarks: (CitationRemark & { reason: Reason })[],
  sentences: Record<Reason, string>,
): (LabelledFinding & { remark: string })[] {
  return remarks.flatMap(({ index, reference, reason }) => {
    const row = findings[index];
    if (!row) return [];
    const { quote } =
      row.finding.references[reference ?? -1] ?? row.finding.own;
    return {
      ...row,
      remark:
        `${quote && words.finding.quoted({ quote })}\n${sentences[reason]}`.trim(),
    };
  });
}
