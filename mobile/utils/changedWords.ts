// By path: the package's index would bundle every kind of diff and patch.
import { diffArrays } from "diff/lib/diff/array.js";

/** A closing mark is a word of its own, while "1.250,00" stays whole. */
const WORD = /\S+?(?=[.,;:!?]?(?:\s|$))/g;
/** Beyond this a text was written anew: marks would not help, and would be slow to find. */
const MAX_CHANGED_WORDS = 200;

export interface Run {
  text: string;
  changed: boolean;
}

/** Both texts as written, in runs that say which words the other one lacks. */
export function changedWords(
  before: string,
  after: string,
): Record<"before" | "after", Run[]> {
  const changes =
    diffArrays<string>(before.match(WORD) ?? [], after.match(WORD) ?? [], {
      maxEditLength: MAX_CHANGED_WORDS,
    }) ?? [];

  function runsOf(text: string, otherSide: "added" | "removed"): Run[] {
    const runs: Run[] = [];
    let written = 0;
    let end = 0;
    for (const { value, added, removed } of changes.filter(
      (change) => !change[otherSide],
    )) {
      const start = text.indexOf(value[0] ?? "", end);
      for (const word of value) end = text.indexOf(word, end) + word.length;
      if (!added && !removed) continue;
      runs.push(
        { text: text.slice(written, start), changed: false },
        { text: text.slice(start, end), changed: true },
      );
      written = end;
    }
    return [...runs, { text: text.slice(written), changed: false }];
  }

  return { before: runsOf(before, "added"), after: runsOf(after, "removed") };
}
