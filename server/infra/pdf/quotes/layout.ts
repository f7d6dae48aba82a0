import { onOneLine, type Word } from "./page";

/** The page's lines from top to bottom, each from left to right. */
export function linesOf(words: Word[]): Word[][] {
  const lines: Word[][] = [];
  const downwards = words.toSorted(
    (a, b) => a.top + a.bottom - b.top - b.bottom,
  );
  for (const word of downwards) {
    const line = lines.at(-1);
    if (line?.[0] && onOneLine(line[0], word)) line.push(word);
    else lines.push([word]);
  }
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}

/** The orders in which viewers copy a page, and people read it. The same kinds for every page. */
export function readingOrders(words: Word[]): Word[][] {
  return [words, linesOf(words).flat()];
}
