import type { Words } from "@bidcheck/catalogue";
import {
  type Citation,
  changeOf,
  type Finding,
  isMarkedByReviewer,
  isQuoteUnchecked,
} from "@bidcheck/contract";
import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";
import { cachedCheck } from "@/services/checks/queries";
import { tickQueue } from "@/services/ticks";
import { isFixed } from "@/services/ticks/overlay";
import { showToast } from "@/services/toast";
import { citesNothingItself, inReadingOrder } from "@/utils/citations";
import { fileNameOf, placeOf } from "./place";

/** Most desktop browsers have no share sheet. */
export const CAN_SHARE = Platform.OS !== "web" || "share" in navigator;

const joined = (parts: unknown[], between: string): string =>
  parts.filter(Boolean).join(between);

function whereItStands(words: Words, citation: Citation): string {
  const place = !citation.fileRemoved && placeOf(words, citation);
  return joined([fileNameOf(words, citation), place], " · ");
}

function whatItSays({ terms, finding }: Words, citation: Citation): unknown[] {
  const { quote } = citation;
  return [
    quote && finding.quoted({ quote }),
    isQuoteUnchecked(citation) && terms.quoteNotChecked,
    isMarkedByReviewer(citation) && terms.markedByReviewer,
  ];
}

function describe(words: Words, finding: Finding): string {
  const { report, terms, finding: text } = words;
  const fixed = isFixed(finding, tickQueue.changes.getState());
  const change = changeOf(finding);
  const alone = finding.references.length === 0;
  const facts = [
    terms.categories[finding.category].nameOfOne,
    alone && whereItStands(words, finding),
    citesNothingItself(finding) && finding.documentName,
    change && terms.marks[change],
    fixed && terms.fixed,
  ];
  const lines = [
    report.numbered(finding),
    joined(facts, " · "),
    ...inReadingOrder(finding).flatMap(({ kind, citation }) => [
      !alone && `${terms.citations[kind]}: ${whereItStands(words, citation)}`,
      ...whatItSays(words, citation),
    ]),
    text.recommends({ text: finding.recommendation }),
  ];
  return joined(lines, "\n");
}

function asText(words: Words, checkId: string, findings: Finding[]): string {
  const tender = cachedCheck(checkId)?.tenderTitle;
  return joined(
    [tender, ...findings.map((one) => describe(words, one))],
    "\n\n",
  );
}

export async function copyFindings(
  words: Words,
  checkId: string,
  findings: Finding[],
): Promise<void> {
  const copied = await setStringAsync(asText(words, checkId, findings)).catch(
    () => false,
  );
  showToast(({ finding: text }) =>
    copied ? text.copied({ count: findings.length }) : text.notCopied,
  );
}

export async function shareFindings(
  words: Words,
  checkId: string,
  findings: Finding[],
): Promise<void> {
  await Share.share({ message: asText(words, checkId, findings) }).catch(
    (error: Error) => {
      // A browser reports a closed sheet as an error.
      if (error.name !== "AbortError")
        showToast((words) => words.finding.notShared);
    },
  );
}
