import {
  type Excerpt,
  type ExcerptRow,
  MAX_PASSAGE_LENGTH,
} from "@bidcheck/contract";
import { startOfCell } from "@bidcheck/contract/desk/office";
import { MAX_CHARACTERS, openPackage } from "../office/package";
import type { Mark, Passage } from "../office/passages";
import { officeReader } from "../office/reader";
import { around, spansOf } from "../office/spans";
import { NOTE_MARK } from "./runs";
import { type Block, readWordText, type Story } from "./stories";

/** A story is searched in stretches, which overlap by more than the longest quote. */
const STRETCH_CHARACTERS = 60_000;
const OVERLAP_CHARACTERS = 1.5 * MAX_PASSAGE_LENGTH;
const SHOWN_CELLS = 12;
const NOTE_NUMBER = new RegExp(`${NOTE_MARK}[⁰¹²³⁴-⁹]*`, "g");

interface CellPosition {
  block: number;
  cell: number;
}

function excerptOf(
  { place, blocks }: Story,
  marks: (Mark & CellPosition)[],
): Excerpt {
  const first = marks[0]?.block ?? 0;
  const last = marks.at(-1)?.block ?? 0;
  const shown = [
    ...new Set([first - 1, ...marks.map(({ block }) => block), last + 1]),
  ];
  const markedCells = [...new Set(marks.map(({ cell }) => cell))];
  const rows = shown.flatMap((at, position): ExcerptRow[] => {
    const block = blocks[at];
    if (!block) return [];
    const own = marks.filter((mark) => mark.block === at);
    const cells = around(
      [...block.cells.keys()],
      markedCells,
      SHOWN_CELLS,
    ).filter((cell) => cell < block.cells.length);
    const side = at < first && !block.isRow ? "end" : "start";
    return [
      {
        kind: block.isRow ? "row" : "paragraph",
        number: null,
        afterGap: at > (shown[position - 1] ?? at) + 1,
        cells: cells.map((cell) =>
          spansOf(
            block.cells[cell] ?? "",
            own.filter((mark) => mark.cell === cell),
            side,
          ),
        ),
      },
    ];
  });
  return { place, columns: [], rows };
}

/** The block after the fewest from `from` on that hold `characters`. */
function endAfter(blocks: Block[], from: number, characters: number): number {
  let end = from;
  for (let left = characters; left > 0 && end < blocks.length; end++)
    for (const cell of blocks[end]?.cells ?? []) left -= cell.length + 1;
  return end;
}

function* passagesOf(story: Story, blocksBefore: number): Generator<Passage> {
  const { blocks } = story;
  for (let from = 0; from < blocks.length; ) {
    const next = endAfter(blocks, from, STRETCH_CHARACTERS);
    const cells = blocks
      .slice(from, endAfter(blocks, next, OVERLAP_CHARACTERS))
      .flatMap((block, at) =>
        block.cells.map((content, cell) => ({
          content,
          block: from + at,
          cell,
        })),
      );
    const describe: Passage["describe"] = (marks) => {
      const placed = marks.map((mark) => ({
        block: 0,
        cell: 0,
        ...cells[mark.text],
        ...mark,
      }));
      const { block = 0, cell = 0, start = 0 } = placed[0] ?? {};
      return {
        excerpt: () => excerptOf(story, placed),
        distanceFrom(at) {
          if (!("block" in at)) return 0;
          const offset = startOfCell(blocks[block]?.cells ?? [], cell) + start;
          return (
            Math.abs(blocksBefore + block - at.block) * MAX_CHARACTERS +
            Math.abs(offset - (at.offset ?? offset))
          );
        },
      };
    };
    const texts = cells.map(({ content }) => content);
    const lineEnds = new Set(
      cells.flatMap(({ block }, text) =>
        cells[text + 1]?.block === block ? [] : text,
      ),
    );
    yield { texts, lineEnds, describe };
    if (texts.some((text) => text.includes(NOTE_MARK))) {
      // Blanked, not cut, so that positions stay as they are.
      const blank = (number: string): string => NOTE_MARK.repeat(number.length);
      yield {
        texts: texts.map((text) => text.replace(NOTE_NUMBER, blank)),
        lineEnds,
        isVariant: true,
        describe,
      };
    }
    from = next;
  }
}

export const readDocx = officeReader({
  async *passagesIn(file) {
    let blocksBefore = 0;
    for (const story of await readWordText(await openPackage(file))) {
      yield passagesOf(story, blocksBefore);
      blocksBefore += story.blocks.length;
    }
  },
  async textOf(file) {
    const stories = await readWordText(await openPackage(file));
    return {
      blocks: stories.flatMap(({ place, blocks }, story) =>
        blocks.map((block) => ({ story, place, ...block })),
      ),
      sheets: [],
    };
  },
});
