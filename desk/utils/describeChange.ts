import type { Words } from "@bidcheck/catalogue";
import type { Finding } from "@bidcheck/contract";
import type { DraftFinding } from "@bidcheck/contract/desk/drafts";
import { describePlace } from "./passage";

function partsOf(words: Words, finding: Finding | DraftFinding): string[] {
  const own = "own" in finding ? finding.own : finding;
  return [
    words.terms.categories[finding.category].nameOfOne,
    finding.title,
    finding.recommendation,
    ...[own, ...finding.references].flatMap((one) => [
      describePlace(words, one),
      one.quote ?? "",
    ]),
  ];
}

/** A line for each part of a finding that differs from the published one. */
export function describeChange(
  words: Words,
  finding: DraftFinding,
  published: Finding[],
): string {
  const earlier = published.find(({ number }) => number === finding.number);
  const before = earlier ? partsOf(words, earlier) : [];
  const after = partsOf(words, finding);
  return [...(before.length > after.length ? before : after).keys()]
    .map((at) => [before[at] || "—", after[at] || "—"])
    .filter(([was, is]) => was !== is)
    .map((pair) => pair.join(" → "))
    .join("\n");
}
