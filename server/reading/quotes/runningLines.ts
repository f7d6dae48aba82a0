import { linesOf } from "./layout";
import { onOneLine, type PageText, type Word } from "./page";

const MAX_RUNNING_LINES = 4;
/** The share of the page's height, at its top and at its bottom, where they can stand. */
const MARGIN = 0.15;
const PAGE_NUMBER =
  /^\W*(?:pag\w*|page|str\w*)?\W*\d{1,4}(?:\W*(?:\/|din|od|of)\W*\d{1,4})?\W*$/;

interface Neighbour {
  page: PageText;
  pagesApart: number;
}

type Edge = "top" | "bottom";

function marginLines(page: PageText, edge: Edge): Word[][] {
  const lines = linesOf(
    page.words.filter((word) =>
      edge === "top"
        ? word.top < page.height * MARGIN
        : word.bottom > page.height * (1 - MARGIN),
    ),
  );
  return (edge === "top" ? lines : lines.reverse()).slice(0, MAX_RUNNING_LINES);
}

function textOf(line: Word[]): string {
  return line.map((word) => word.text).join(" ");
}

/** The same words at the same height, but for a number that counts the pages. */
function repeats(line: Word[], other: Word[], pagesApart: number): boolean {
  if (!line[0] || !other[0] || !onOneLine(line[0], other[0])) return false;
  const pieces = textOf(line).split(/(\d+)/);
  const others = textOf(other).split(/(\d+)/);
  return (
    pieces.length === others.length &&
    pieces.every(
      (piece, index) =>
        piece === others[index] ||
        Number(others[index]) - Number(piece) === pagesApart,
    )
  );
}

function runningAt(
  edge: Edge,
  page: PageText,
  neighbours: Neighbour[],
): Word[] {
  const around = neighbours.flatMap(({ page: other, pagesApart }) =>
    marginLines(other, edge).map((line) => ({ line, pagesApart })),
  );
  const running: Word[][] = [];
  for (const line of marginLines(page, edge)) {
    const isRunning =
      (running.length === 0 && PAGE_NUMBER.test(textOf(line))) ||
      around.some((other) => repeats(line, other.line, other.pagesApart));
    if (!isRunning) break;
    running.push(line);
  }
  return running.flat();
}

/** The words of a page's running header and footer, told by the pages around it. */
export function runningWords(page: PageText, neighbours: Neighbour[]): Word[] {
  return runningAt("top", page, neighbours).concat(
    runningAt("bottom", page, neighbours),
  );
}
