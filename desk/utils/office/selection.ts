import { STROKE } from "@bidcheck/contract";
import type { Passage } from "@/utils/passage";
import {
  addressOf,
  columnOf,
  type Line,
  nearest,
  type Stretch,
  type Unit,
  unitsOf,
} from "./lines";

export interface Selection {
  anchor: Unit;
  focus: Unit;
}

/** From the start of one stretch to the end of another. */
export type Extent = [first: Stretch, last: Stretch];

/** Stands where the file shows something that the server could not read. */
export const UNREAD = "\ufffd";
const QUOTABLE = /[\p{L}\p{N}\p{Sc}%<>=+±≤≥☐☑☒]/u;
const UNSEEN = new RegExp(`${STROKE}|\u2060`, "g");
const LINE_STEPS: Record<string, number> = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -15,
  PageDown: 15,
  Home: -Infinity,
  End: Infinity,
};

export function covers(
  [first, last]: Extent,
  { line, start, end }: Stretch,
): boolean {
  return (
    (line - first.line || end - first.start) > 0 &&
    (last.line - line || last.end - start) > 0
  );
}

export function extentOf({ anchor, focus }: Selection): Extent {
  return (anchor.line - focus.line || anchor.start - focus.start) > 0
    ? [focus, anchor]
    : [anchor, focus];
}

function sameColumn(lines: Line[], line: number, unit: Unit): Unit | undefined {
  return nearest(unitsOf(lines, line), (one) =>
    Math.abs(columnOf(lines, one) - columnOf(lines, unit)),
  );
}

/** As far towards `wanted` as one quote may run. */
export function extend(lines: Line[], anchor: Unit, wanted: Unit): Selection {
  const { story, inSheet } = lines[anchor.line] ?? {};
  if (lines[wanted.line]?.story === story) return { anchor, focus: wanted };
  if (inSheet)
    return { anchor, focus: sameColumn(lines, anchor.line, wanted) ?? anchor };
  const isOwn = (line: Line): boolean => line.story === story;
  const focus =
    wanted.line < anchor.line
      ? unitsOf(lines, lines.findIndex(isOwn))[0]
      : unitsOf(lines, lines.findLastIndex(isOwn)).at(-1);
  return { anchor, focus: focus ?? anchor };
}

/** Where a key moves the cursor, within the lines `from` up to `to`. Undefined for any other key. */
export function moved(
  lines: Line[],
  [from, to]: [number, number],
  unit: Unit,
  key: string,
): Unit | undefined {
  const steps = LINE_STEPS[key];
  if (steps)
    return sameColumn(
      lines,
      Math.max(from, Math.min(to - 1, unit.line + steps)),
      unit,
    );
  const around = [unit.line - 1, unit.line, unit.line + 1]
    .filter((line) => line >= from && line < to)
    .flatMap((line) => unitsOf(lines, line));
  const at = around.findIndex((one) => covers([unit, unit], one));
  if (key === "ArrowLeft") return around[at - 1] ?? unit;
  if (key === "ArrowRight") return around[at + 1] ?? unit;
}

/** Null if nothing is selected that a quote could hold. */
export function passageOf(lines: Line[], selection: Selection): Passage | null {
  const extent = extentOf(selection);
  const selected: Unit[] = [];
  for (let { line } = extent[0]; line <= extent[1].line; line++)
    for (const unit of unitsOf(lines, line))
      if (covers(extent, unit))
        selected.push({
          ...unit,
          text: unit.text.replace(/\S+/g, (word) =>
            word.includes(UNREAD) ? "…" : word,
          ),
        });
  const first = selected.find(({ text }) => QUOTABLE.test(text));
  if (!first) return null;
  const quote = selected
    .slice(selected.indexOf(first))
    .map(({ line, cell, text }, at, all) => {
      const next = all[at + 1];
      return next?.line === line && next.cell !== cell ? `${text} |` : text;
    })
    .join(" ");
  return {
    page: null,
    quote: quote
      .replace(UNSEEN, "")
      .replace(/\s+/g, " ")
      .replace(/…(?: …)+/g, "…")
      .trim(),
    at: addressOf(lines, first) ?? { block: first.line, offset: first.start },
  };
}
