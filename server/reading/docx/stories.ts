import type { ExcerptPlace } from "@bidcheck/contract";
import { BLANK, type Colour, lookAlike, WHITE } from "../office/colours";
import {
  allowance,
  MAX_CHARACTERS,
  mainPartOf,
  type OfficePackage,
  partOfType,
} from "../office/package";
import {
  attribute,
  child,
  descendants,
  switchAt,
  valueAt,
  type XmlHandlers,
  type XmlNode,
} from "../office/xml";
import { UNREAD } from "../quotes/symbols";
import { readBoundData } from "./boundData";
import { shadingOf } from "./colours";
import { readLists } from "./lists";
import { shownMargins } from "./margins";
import { inked, paragraphText, type RunContext, WHITE_WORDS } from "./runs";
import { readStyles } from "./styles";

/** A paragraph, which has one cell, or a table row. */
export interface Block {
  isRow: boolean;
  cells: string[];
}

/** A run of text that is read on its own: the body, a header, a note, a text box. */
export interface Story {
  place: ExcerptPlace;
  blocks: Block[];
}

const MAX_BLOCKS = 1_000_000;
/** Word stops at 63. */
const MAX_CELLS_IN_ROW = 1_000;

function hasText({ cells }: Block): boolean {
  return cells.some((cell) => cell.trim());
}

function settleWhiteWords(stories: Story[], standIn: string): Story[] {
  const whiteWords = new RegExp(`${WHITE_WORDS}+`, "g");
  for (const story of stories) {
    for (const block of story.blocks)
      block.cells = block.cells.map((cell) =>
        cell.replace(whiteWords, standIn),
      );
    story.blocks = story.blocks.filter(hasText);
  }
  return stories.filter(({ blocks }) => blocks.length > 0);
}

export async function readWordText(office: OfficePackage): Promise<Story[]> {
  const main = await mainPartOf(office);
  const links = await office.linksOf(main);
  const styles = await readStyles(office, partOfType(links, "styles"));
  const nextLabel = await readLists(office, partOfType(links, "numbering"));
  const spendCharacters = allowance(MAX_CHARACTERS);
  const spendBlocks = allowance(MAX_BLOCKS);
  const stories: Story[] = [];
  const sections: XmlNode[] = [];
  const notes = { footnote: new Set<string>(), endnote: new Set<string>() };

  let hasBackdrop = false;

  const context: RunContext = {
    styles,
    showsOwnText: await readBoundData(office, links),
    onNote(reference) {
      const cited =
        notes[reference.name === "endnoteReference" ? "endnote" : "footnote"];
      cited.add(attribute(reference, "id") ?? "");
      return cited === notes.footnote ? String(cited.size) : "";
    },
    onTextBox: (content, ground) =>
      addAll(content, startStory("text_box", ground)),
    onBackdrop() {
      hasBackdrop = true;
    },
  };

  function startStory(place: ExcerptPlace, ground?: Colour): XmlHandlers {
    const blocks: Block[] = [];
    spendBlocks(1);
    stories.push({ place, blocks });
    return collectInto(blocks, ground);
  }

  function addSection(section: XmlNode): void {
    spendBlocks(1 + section.children.length);
    sections.push(section);
  }

  function addAll(container: XmlNode, handlers: XmlHandlers): void {
    for (const node of descendants(container, ...Object.keys(handlers)))
      handlers[node.name]?.(node);
  }

  function cellText(cell: XmlNode, ground?: Colour): string {
    const merge = child(cell, "tcPr", "vMerge");
    if (
      child(cell, "tcPr", "cellDel") ||
      (merge && valueAt(merge) !== "restart")
    )
      return "";
    const inner: Block[] = [];
    addAll(cell, collectInto(inner, shadingOf(child(cell, "tcPr")) || ground));
    return inner.map(({ cells }) => cells.join("\t")).join("\n");
  }

  function collectInto(blocks: Block[], ground?: Colour): XmlHandlers {
    const add = (block: Block): void => {
      if (!hasText(block)) return;
      allowance(MAX_CELLS_IN_ROW)(block.cells.length);
      spendBlocks(block.cells.length / 10 + 1);
      blocks.push(block);
    };
    // Set where a paragraph's mark is deleted or hidden, so that the next one continues it.
    let unfinished: Block | undefined;
    let tableGround: Colour | undefined;
    const handlers: XmlHandlers = {
      p(paragraph) {
        tableGround = undefined;
        const properties = child(paragraph, "pPr");
        const styleId = valueAt(properties, "pStyle");
        const look = styles.ofParagraph(styleId);
        look.ground = (shadingOf(properties) ?? look.ground) || ground;
        const mark = child(properties, "rPr");
        const markLook = styles.ofRun(look, mark);
        const runsOn =
          child(mark, "del") || child(mark, "moveFrom") || markLook.hidden;
        const words = paragraphText(paragraph, look, context);
        const label =
          unfinished || (runsOn && !words.trim())
            ? ""
            : nextLabel(
                valueAt(properties, "numPr", "numId") ?? look.listId,
                valueAt(properties, "numPr", "ilvl") ?? look.listLevel,
                styleId,
              );
        spendCharacters(label.length + words.length);
        const block = unfinished ?? {
          isRow: false,
          cells: [label && `${inked(label, markLook)}\t`],
        };
        block.cells[0] += words;
        if (!unfinished) add(block);
        unfinished = runsOn && blocks.at(-1) === block ? block : undefined;
        const section = child(properties, "sectPr");
        if (section) addSection(section);
      },
      tblPr(properties) {
        tableGround = styles.groundOfTable(properties);
      },
      tr(row) {
        unfinished = undefined;
        if (child(row, "trPr", "del")) return;
        const under = shadingOf(child(row, "tblPrEx")) || tableGround || ground;
        const cellsIn = (node: XmlNode): string[] =>
          descendants(node, "tc", "sdt").flatMap((one) => {
            if (one.name === "tc") return cellText(one, under);
            return context.showsOwnText(one) ? cellsIn(one) : UNREAD;
          });
        add({ isRow: true, cells: cellsIn(row) });
      },
      sdt(control) {
        if (context.showsOwnText(control)) addAll(control, handlers);
        else add({ isRow: false, cells: [UNREAD] });
      },
      sectPr: addSection,
      altChunk: () => add({ isRow: false, cells: [UNREAD] }),
      background(page) {
        const colour = attribute(page, "color") ?? WHITE;
        hasBackdrop ||= page.children.length > 0 || !lookAlike(colour, WHITE);
      },
    };
    return handlers;
  }

  await office.read(main, startStory("body"));
  let evenDiffers = false;
  await office.read(partOfType(links, "settings"), {
    evenAndOddHeaders(node) {
      evenDiffers = switchAt(node) ?? false;
    },
  });
  for (const [id, place] of shownMargins(sections, evenDiffers))
    await office.read(links.get(id)?.part, startStory(place));
  for (const [kind, cited] of Object.entries(notes))
    await office.read(partOfType(links, `${kind}s`), {
      [kind](note) {
        if (cited.has(attribute(note, "id") ?? ""))
          addAll(note, startStory("note"));
      },
    });

  return settleWhiteWords(stories, hasBackdrop ? UNREAD : BLANK);
}
