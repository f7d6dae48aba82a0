// Where to draw a citation or a search hit. Whether a quote holds is for the server to say.
import { foldText, type QuoteAt } from "@bidcheck/contract";
import type { Passage } from "@/utils/passage";
import {
  addressOf,
  type Line,
  nearest,
  type Unit,
  unitsOf,
  wordsOf,
} from "./lines";
import type { Extent } from "./selection";

const OMISSION = /(?<![.…])(?:…|\.{3})(?![.…])/;

function keyOf(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}\p{Sc}%☐☑☒]/gu, "");
}

function unitAt(lines: Line[], at: QuoteAt): Unit | undefined {
  if ("block" in at)
    return nearest(unitsOf(lines, at.block), ({ start }) =>
      Math.abs(start - (at.offset ?? 0)),
    );
  if (!("cell" in at)) return undefined;
  const number = Number(at.cell.replace(/\D/g, ""));
  const line = lines.findIndex(
    ({ inSheet }) =>
      inSheet?.number === number &&
      inSheet.sheet.name.trim() === at.sheet.trim(),
  );
  return unitsOf(lines, line).find(
    (unit) => addressOf(lines, unit)?.cell === at.cell,
  );
}

/** Gives a passage's words nearest to its `at`, one extent for each part. It remembers its answers. */
export function locatorIn(lines: Line[]): (passage: Passage) => Extent[] {
  const lineKeys: string[] = [];
  const known = new Map<string, Extent[]>();

  function keyOfLine(line: number): string {
    lineKeys[line] ??= keyOf(lines[line]?.cells.join("") ?? "");
    return lineKeys[line];
  }

  function startingIn(line: number, part: string): Extent[] {
    const own = keyOfLine(line);
    let key = own;
    let end = line + 1;
    while (
      key.length < own.length + part.length &&
      lines[end] &&
      lines[end]?.story === lines[line]?.story
    )
      key += keyOfLine(end++);
    if (key.lastIndexOf(part, own.length - 1) < 0) return [];

    const [starts, ends] = [new Map<number, Unit>(), new Map<number, Unit>()];
    for (let at = line, length = 0; at < end; at++)
      for (const word of wordsOf(lines, at)) {
        const size = keyOf(word.text).length;
        if (size > 0 && at === line) starts.set(length, word);
        length += size;
        if (size > 0) ends.set(length, word);
      }
    return [...starts].flatMap(([at, first]): Extent[] => {
      const last = ends.get(at + part.length);
      return last && key.startsWith(part, at) ? [[first, last]] : [];
    });
  }

  function nearestTo(
    { line, start }: { line: number; start: number },
    part: string,
  ): Extent | undefined {
    for (let step = 0; step < lines.length; step++) {
      const found = [...new Set([line + step, line - step])].flatMap((one) =>
        startingIn(one, part),
      );
      if (found.length > 0)
        return nearest(found, ([first]) => Math.abs(first.start - start));
    }
  }

  function after([, { line, end }]: Extent, part: string): Extent | undefined {
    for (let at = line; lines[at]?.story === lines[line]?.story; at++) {
      const found = startingIn(at, part).find(
        ([first]) => at > line || first.start >= end,
      );
      if (found) return found;
    }
  }

  function locate({ quote, at }: Passage): Extent[] {
    const named = at && unitAt(lines, at);
    const extents: Extent[] = [];
    for (const part of (quote ?? "")
      .split(OMISSION)
      .map(keyOf)
      .filter(Boolean)) {
      const before = extents.at(-1);
      const found = before
        ? after(before, part)
        : nearestTo(named ?? { line: 0, start: 0 }, part);
      if (!found) return named ? [[named, named]] : [];
      extents.push(found);
    }
    return extents;
  }

  return (passage) => {
    const key = JSON.stringify([passage.quote, passage.at]);
    const extents = known.get(key) ?? locate(passage);
    known.set(key, extents);
    return extents;
  };
}
