import type { Words } from "@bidcheck/catalogue";
import {
  type Category,
  categorySchema,
  type Finding,
  type Report,
} from "@bidcheck/contract";
import { tickQueue } from "@/services/ticks";
import { isFixed } from "@/services/ticks/overlay";
import { arrange } from "./arrange";
import { namedBy } from "./matching";
import { viewOf } from "./view";

const TABS: readonly Category[] = categorySchema.options;

/** What the report's filter lets through at this moment, tab after tab. */
export function shownOn(
  words: Words,
  { checkId, findings }: Report,
  tabs = TABS,
): Finding[] {
  const view = viewOf(checkId);
  const changes = tickQueue.changes.getState();
  return tabs
    .flatMap((tab) => arrange(words, findings, tab, view))
    .filter((finding) => !view.hideFixed || !isFixed(finding, changes));
}

/** The nearest finding that the filter shows on a later tab (1) or an earlier one (-1). */
export function beyondTab(
  words: Words,
  report: Report,
  category: Category,
  direction: 1 | -1,
): Finding | undefined {
  const at = TABS.indexOf(category);
  return direction === 1
    ? shownOn(words, report, TABS.slice(at + 1))[0]
    : shownOn(words, report, TABS.slice(0, at)).at(-1);
}

/** The finding that the search names by number, or else the first that is shown on any tab. */
export function bestMatch(words: Words, report: Report): Finding | undefined {
  const shown = shownOn(words, report);
  return namedBy(words, shown, viewOf(report.checkId).search) ?? shown[0];
}

/** The finding of that number or, if Hide fixed has taken it away, the one that stands in its place. */
export function shownAt(
  words: Words,
  report: Report,
  { number, category }: Pick<Finding, "number" | "category">,
): Finding | undefined {
  const all = arrange(words, report.findings, category, viewOf(report.checkId));
  const onward = new Set(
    all.slice(all.findIndex((one) => one.number === number)),
  );
  const shown = shownOn(words, report, [category]);
  return shown.find((one) => onward.has(one)) ?? shown.at(-1);
}
