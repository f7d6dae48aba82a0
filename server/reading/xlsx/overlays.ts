// What may change a cell's look beyond its own style: conditional formats and a table's style.
import { UNKNOWN_GROUND } from "../office/colours";
import { attribute, child, children, type XmlNode } from "../office/xml";
import { parseRange, type Range } from "./address";
import type { BookStyles, CellStyle } from "./styles";

interface Rule {
  change: Partial<CellStyle>;
  mayApplyTo(value: string | number): boolean;
}

export interface Overlay extends Range {
  rules: Rule[];
}

const COMPARISONS = new Map<unknown, (value: number, limit: number) => boolean>(
  [
    ["equal", (value, limit) => value === limit],
    ["notEqual", (value, limit) => value !== limit],
    ["lessThan", (value, limit) => value < limit],
    ["lessThanOrEqual", (value, limit) => value <= limit],
    ["greaterThan", (value, limit) => value > limit],
    ["greaterThanOrEqual", (value, limit) => value >= limit],
  ],
);

/** Only a comparison with a plain number is worked out. Any other condition may hold. */
function conditionOf(rule: XmlNode): Rule["mayApplyTo"] {
  const compare = COMPARISONS.get(attribute(rule, "operator"));
  const limit = Number(rule.children[0]?.text);
  if (attribute(rule, "type") !== "cellIs" || !compare || Number.isNaN(limit))
    return () => true;
  // To Excel, any text is greater than any number.
  return (value) =>
    compare(typeof value === "number" ? value : Infinity, limit);
}

export function conditionalOverlays(
  node: XmlNode,
  { changeOf }: BookStyles,
): Overlay[] {
  const rules = children(node, "cfRule").map((rule) => ({
    change: changeOf(rule),
    mayApplyTo: conditionOf(rule),
  }));
  const ranges = attribute(node, "sqref") ?? child(node, "sqref")?.text ?? "";
  return ranges.split(" ").map((range) => ({ ...parseRange(range), rules }));
}

export function tableOverlay(table: XmlNode): Overlay {
  return {
    ...parseRange(attribute(table, "ref")),
    rules: [{ change: { ground: UNKNOWN_GROUND }, mayApplyTo: () => true }],
  };
}
