// Automatic numbers are not in the text. Word counts them as it goes, and so must we.
import type { OfficePackage } from "../office/package";
import { shownIn } from "../office/symbols";
import {
  attribute,
  child,
  children,
  switchAt,
  valueAt,
  type XmlNode,
} from "../office/xml";
import { numeral } from "./numerals";
import { lookOf } from "./styles";

const LEVELS = 9;
const MAX_PATTERN_LENGTH = 255;

interface Level {
  start: number;
  format?: string;
  /** Such as "Art. %1.%2". */
  pattern: string;
  font?: string;
  hidden?: boolean;
  /** Shows every level's number in digits. */
  isLegal?: boolean;
  /** Starts again after a level above this one. 0 is never. */
  restartsAbove: number;
  style?: string;
}

/** Lists that share a definition count on from each other. */
interface Definition {
  levels: Level[];
  counts: (number | undefined)[];
  /** It stands for the definition that has this as its `name`. */
  linksTo?: string;
}

interface List {
  definitionId?: string;
  levels: Level[];
  /** Where a level starts again when this list first uses it. */
  restarts: (number | undefined)[];
}

/** Counts a paragraph of a list, and gives its number or bullet. */
export type NextLabel = (
  listId: string | undefined,
  level: string | undefined,
  style: string | undefined,
) => string;

function wholeNumber(text: string | undefined): number | undefined {
  return /^\d{1,9}$/.test(text ?? "") ? Number(text) : undefined;
}

function byLevel<T>(
  nodes: XmlNode[],
  read: (node: XmlNode, depth: number) => T | undefined,
): T[] {
  const values: T[] = [];
  for (const node of nodes) {
    const depth = wholeNumber(attribute(node, "ilvl")) ?? 0;
    const value = depth < LEVELS ? read(node, depth) : undefined;
    if (value !== undefined) values[depth] = value;
  }
  return values;
}

function levelOf(node: XmlNode | undefined, depth: number): Level | undefined {
  if (!node) return undefined;
  const { font, hidden } = lookOf(child(node, "rPr"));
  return {
    start: wholeNumber(valueAt(node, "start")) ?? 0,
    format: valueAt(node, "numFmt"),
    pattern: valueAt(node, "lvlText")?.slice(0, MAX_PATTERN_LENGTH) ?? "",
    font,
    hidden,
    isLegal: switchAt(node, "isLgl"),
    restartsAbove: wholeNumber(valueAt(node, "lvlRestart")) ?? depth,
    style: valueAt(node, "pStyle"),
  };
}

function bulletOf({ font, pattern }: Level): string {
  // Word's hollow bullet is the letter o, which would count as a word.
  return shownIn(font, pattern).replace(/^[o§\p{Co}]$/u, "•");
}

export async function readLists(
  office: OfficePackage,
  part: string | undefined,
): Promise<NextLabel> {
  const definitions = new Map<string | undefined, Definition>();
  const named = new Map<string | undefined, Definition>();
  const lists = new Map<string | undefined, List>();
  await office.read(part, {
    abstractNum(node) {
      const definition = {
        levels: byLevel(children(node, "lvl"), levelOf),
        counts: [],
        linksTo: valueAt(node, "numStyleLink"),
      };
      definitions.set(attribute(node, "abstractNumId") ?? "", definition);
      named.set(valueAt(node, "styleLink") ?? "", definition);
    },
    num(node) {
      const overrides = children(node, "lvlOverride");
      lists.set(attribute(node, "numId") ?? "", {
        definitionId: valueAt(node, "abstractNumId"),
        levels: byLevel(overrides, (one, depth) =>
          levelOf(child(one, "lvl"), depth),
        ),
        restarts: byLevel(overrides, (one) =>
          wholeNumber(valueAt(one, "startOverride")),
        ),
      });
    },
  });

  return (listId, givenDepth, style) => {
    const list = lists.get(listId);
    const own = definitions.get(list?.definitionId);
    if (!list || !own) return "";
    const { levels: shared, counts } = named.get(own.linksTo) ?? own;
    const levels = Array.from(
      { length: LEVELS },
      (_, depth) => list.levels[depth] ?? shared[depth],
    );
    const depth =
      wholeNumber(givenDepth) ??
      Math.max(
        0,
        levels.findIndex((one) => style && one?.style === style),
      );
    const level = levels[depth];
    if (!level) return "";

    const last = counts[depth];
    counts[depth] =
      list.restarts[depth] ?? (last === undefined ? level.start : last + 1);
    list.restarts[depth] = undefined;
    levels.forEach((other, at) => {
      if (at < depth) counts[at] ??= other?.start;
      else if (at > depth && depth < (other?.restartsAbove ?? at))
        counts[at] = undefined;
    });

    if (level.hidden) return "";
    if (level.format === "bullet") return bulletOf(level);
    return level.pattern.replace(/%([1-9])/g, (_, digit: string) => {
      const at = Number(digit) - 1;
      const format = level.isLegal ? "decimal" : levels[at]?.format;
      return numeral(counts[at] ?? levels[at]?.start ?? 0, format);
    });
  };
}
