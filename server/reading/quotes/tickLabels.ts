// Which word a tick box belongs to. On "☐ Da ☒ Nu", the quote "Da ☒" would turn the answer round.
import { EMPTY_BOX, hasBox } from "./symbols";

export interface Token {
  text: string;
  /** Its position in the key. */
  at: number;
  /** What stands between it and the token before. */
  gap: string;
}

/** What a quote must not part, by positions in the key. */
export interface Ties {
  /** Between words that belong together. A quote neither starts nor ends there. */
  joints: Set<number>;
  /** For each tick box, the stretch that a quote with that box must cover. */
  labels: Map<number, [number, number]>;
}

interface TickBox extends Token {
  before?: Token;
  after?: Token;
}

type Side = "before" | "after";

const ANSWER = /^(?:da|nu|ne|yes|no)$/;
const LINE_BREAK = 3;

/** Ranks the gap on one side of a box: none, a space, a tab, a line break. */
function distance(box: TickBox, side: Side): number {
  const neighbour = box[side];
  if (!neighbour) return LINE_BREAK;
  const { gap } = side === "before" ? box : neighbour;
  return ["", " ", "\t", "\n"].findLastIndex((space) => gap.includes(space));
}

function isAnswer(token: Token | undefined): boolean {
  return ANSWER.test(token?.text ?? "");
}

function onlySide(fits: (side: Side) => boolean): Side | undefined {
  const sides = (["before", "after"] as const).filter(fits);
  return sides.length === 1 ? sides[0] : undefined;
}

/** The side of a row's boxes on which their labels stand, by the surest sign that the row gives. */
function labelSide(
  row: TickBox[],
  first: TickBox,
  last: TickBox,
): Side | undefined {
  if (first !== last) {
    const answers = onlySide((side) => row.every((box) => isAnswer(box[side])));
    if (answers) return answers;
    if (/[:?]/.test(first.gap) && !/[:?]/.test(last.gap)) return "after";
  }
  const outer = { before: first, after: last };
  const other = { before: "after", after: "before" } as const;
  return (
    onlySide((side) => distance(outer[side], side) < LINE_BREAK) ??
    onlySide((side) =>
      row.every((box) => distance(box, side) < distance(box, other[side])),
    )
  );
}

function rowsOfBoxes(tokens: Token[]): TickBox[][] {
  const rows: TickBox[][] = [[]];
  tokens.forEach((token, index) => {
    if (token.gap.includes("\n")) rows.push([]);
    if (!hasBox(token.text)) return;
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    rows.at(-1)?.push({ ...token, before, after });
  });
  return rows;
}

/** Where a row does not show which side the labels are on, each box is tied to the whole group. */
export function tieBoxesToLabels(tokens: Token[], ties: Ties): void {
  const start = (box: TickBox): number => (box.before ?? box).at;
  const end = (box: TickBox): number => (box.after ?? box).at + 1;
  for (const row of rowsOfBoxes(tokens)) {
    const [first, last] = [row[0], row.at(-1)];
    if (!first || !last) continue;
    const side = labelSide(row, first, last);
    for (const box of row) {
      const { at } = box;
      if (side === "before") ties.labels.set(at, [start(box), at + 1]);
      else if (side === "after") ties.labels.set(at, [at, end(box)]);
      else ties.labels.set(at, [start(first), end(last)]);

      // A line's only box can be left out if it agrees with its label, or may be a list's bullet.
      const mayBeBullet = side === "after" && !isAnswer(box.after);
      if (first === last && (box.text !== EMPTY_BOX || mayBeBullet)) continue;
      if (box.before && side !== "after") ties.joints.add(at);
      if (box.after && side !== "before") ties.joints.add(at + 1);
    }
  }
}

/** Whether the key from `start` to `end` parts nothing that belongs together. */
export function keepsTies(
  { joints, labels }: Ties,
  start: number,
  end: number,
): boolean {
  for (let at = start; at < end && labels.size > 0; at++) {
    const label = labels.get(at);
    if (label && (label[0] < start || label[1] > end)) return false;
  }
  return !joints.has(start) && !joints.has(end);
}
