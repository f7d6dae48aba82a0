import {
  type Block,
  enclose,
  heightOf,
  onOneLine,
  type Rect,
  stretchesOf,
  type Word,
} from "./page";
import { isMark } from "./symbols";

// In line heights.
const MAX_WORD_GAP = 0.7;
const MAX_LINE_PITCH = 1.4;
const MAX_SIZE_DIFFERENCE = 0.1;
/** Ordering blocks takes quadratic time, and a page with more is a drawing rather than a table. */
const MAX_PHRASES = 1000;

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

/** Files draw tick boxes apart from their labels. This puts each beside the nearest word of its line. */
export function withMarksInPlace(words: Word[]): Word[] {
  // A hidden word stays where the file draws it.
  const movable = words.filter(({ text, stored }) => !(stored && isMark(text)));
  if (!movable.some(({ text }) => isMark(text))) return words;
  const around = new Map<Word, Word[]>();
  const placed = new Set<Word>();
  for (const line of linesOf(movable)) {
    let previous: Word | undefined;
    let marks: Word[] = [];
    for (const word of line) {
      if (isMark(word.text)) {
        marks.push(word);
        continue;
      }
      const labelsPrevious = (mark: Word): boolean =>
        previous !== undefined &&
        mark.left - previous.right < word.left - mark.right;
      if (previous) around.get(previous)?.push(...marks.filter(labelsPrevious));
      around.set(word, [
        ...marks.filter((mark) => !labelsPrevious(mark)),
        word,
      ]);
      previous = word;
      marks = [];
    }
    if (!previous) continue;
    around.get(previous)?.push(...marks);
    for (const word of line) placed.add(word);
  }
  return words.flatMap(
    (word) => around.get(word) ?? (placed.has(word) ? [] : word),
  );
}

/** A mark holds on to both its neighbours, so that no reading down a column leaves it out. */
function phrasesOf(words: Word[]): Block[] {
  const phrases: Block[] = [];
  for (const phrase of stretchesOf(words, MAX_WORD_GAP)) {
    const last = phrases.at(-1);
    const atTheGap = [last?.words.at(-1), phrase.words[0]];
    if (
      last &&
      onOneLine(last, phrase) &&
      atTheGap.some((word) => word && isMark(word.text))
    ) {
      Object.assign(last, enclose(last, phrase)).words.push(...phrase.words);
    } else {
      phrases.push(phrase);
    }
  }
  return phrases;
}

function overlapAcross(a: Rect, b: Rect): boolean {
  return a.left < b.right && b.left < a.right;
}

function continuesBelow(above: Rect, below: Rect): boolean {
  const height = heightOf(below);
  return (
    overlapAcross(above, below) &&
    below.bottom - above.bottom < height * MAX_LINE_PITCH &&
    Math.abs(heightOf(above) - height) < height * MAX_SIZE_DIFFERENCE
  );
}

/** Stacks the phrases that are set as the lines of one text. */
function blocksOf(phrases: Block[]): Block[] {
  const groups = phrases.map((_, index) => index);
  const groupOf = (index: number): number => {
    let root = index;
    while (groups[root] !== root) root = groups[root] ?? root;
    groups[index] = root;
    return root;
  };
  phrases.forEach((phrase, index) => {
    for (const [aboveIndex, above] of phrases.slice(0, index).entries()) {
      if (continuesBelow(above, phrase))
        groups[groupOf(index)] = groupOf(aboveIndex);
    }
  });

  const blocks = new Map<number, Block>();
  phrases.forEach((phrase, index) => {
    const block = blocks.get(groupOf(index));
    blocks.set(
      groupOf(index),
      block
        ? { ...enclose(block, phrase), words: block.words.concat(phrase.words) }
        : phrase,
    );
  });
  return [...blocks.values()];
}

/** Each block after those that precede it. Where blocks precede each other, the higher wins. */
function inOrder(
  blocks: Block[],
  precedes: (a: Block, b: Block) => boolean,
): Word[] {
  const waiting = new Set(blocks);
  const ordered: Block[] = [];
  const visit = (block: Block): void => {
    waiting.delete(block);
    for (const other of waiting) if (precedes(other, block)) visit(other);
    ordered.push(block);
  };
  for (const block of waiting) visit(block);
  return ordered.flatMap((block) => block.words);
}

function earlierInRows(a: Rect, b: Rect): boolean {
  return a.bottom <= b.top || (a.right <= b.left && a.top < b.bottom);
}

function earlierInColumns(a: Rect, b: Rect): boolean {
  return overlapAcross(a, b) ? a.top < b.top : a.right <= b.left;
}

/**
 * The orders in which viewers copy a page and people read it: as drawn, line by line, cell by
 * cell along the rows, and column by column.
 */
export function readingOrders(words: Word[]): Word[][] {
  const byLines = linesOf(words.filter(({ isBlank }) => !isBlank)).flat();
  const phrases = phrasesOf(byLines);
  if (phrases.length > MAX_PHRASES) return [words, byLines];
  const blocks = blocksOf(phrases);
  return [
    words,
    byLines,
    inOrder(blocks, earlierInRows),
    inOrder(blocks, earlierInColumns),
  ];
}
