import type { ExcerptPlace } from "@bidcheck/contract";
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
  children,
  descendants,
  switchAt,
  valueAt,
  type XmlHandlers,
  type XmlNode,
} from "../office/xml";
import { readLists } from "./lists";
import { paragraphText, type RunContext } from "./runs";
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

export interface WordText {
  stories: Story[];
  /** Word shows more than `stories` hold, so a quote that is missing may still be right. */
  hidesText: boolean;
}

const MAX_BLOCKS = 1_000_000;

/** The headers and footers that some page shows. A section without its own takes the one before. */
function shownMargins(
  sections: XmlNode[],
  evenDiffers: boolean,
): Map<string, ExcerptPlace> {
  const shown = new Map<string, ExcerptPlace>();
  for (const place of ["header", "footer"] as const) {
    const current = new Map<string | undefined, string | undefined>();
    for (const section of sections) {
      for (const one of children(section, `${place}Reference`))
        current.set(attribute(one, "type") ?? "default", attribute(one, "id"));
      const types = [
        "default",
        switchAt(section, "titlePg") && "first",
        evenDiffers && "even",
      ];
      for (const type of types) {
        const id = type && current.get(type);
        if (id) shown.set(id, place);
      }
    }
  }
  return shown;
}

export async function readWordText(office: OfficePackage): Promise<WordText> {
  const main = await mainPartOf(office);
  const links = await office.linksOf(main);
  const styles = await readStyles(office, partOfType(links, "styles"));
  const nextLabel = await readLists(office, partOfType(links, "numbering"));
  const spendCharacters = allowance(MAX_CHARACTERS);
  const spendBlocks = allowance(MAX_BLOCKS);
  const text: WordText = { stories: [], hidesText: false };
  const sections: XmlNode[] = [];
  const notes = { footnote: new Set<string>(), endnote: new Set<string>() };

  const context: RunContext = {
    styles,
    onNote(reference) {
      const cited =
        notes[reference.name === "endnoteReference" ? "endnote" : "footnote"];
      cited.add(attribute(reference, "id") ?? "");
      return cited === notes.footnote ? String(cited.size) : "";
    },
    onTextBox: (content) => addAll(content, startStory("text_box")),
    onUnreadable() {
      text.hidesText = true;
    },
  };

  function startStory(place: ExcerptPlace): XmlHandlers {
    const blocks: Block[] = [];
    spendBlocks(1);
    text.stories.push({ place, blocks });
    return collectInto(blocks);
  }

  function addSection(section: XmlNode): void {
    spendBlocks(1 + section.children.length);
    sections.push(section);
  }

  function addAll(container: XmlNode, handlers: XmlHandlers): void {
    for (const node of descendants(container, ...Object.keys(handlers)))
      handlers[node.name]?.(node);
  }

  function cellText(cell: XmlNode): string {
    const merge = child(cell, "tcPr", "vMerge");
    if (
      child(cell, "tcPr", "cellDel") ||
      (merge && valueAt(merge) !== "restart")
    )
      return "";
    const inner: Block[] = [];
    addAll(cell, collectInto(inner));
    return inner.map(({ cells }) => cells.join("\t")).join("\n");
  }

  function collectInto(blocks: Block[]): XmlHandlers {
    const add = (block: Block): void => {
      if (!block.cells.some((cell) => cell.trim())) return;
      spendBlocks(block.cells.length / 10 + 1);
      blocks.push(block);
    };
    // Set where a paragraph's mark is deleted or hidden, so that the next one continues it.
    let unfinished: Block | undefined;
    return {
      p(paragraph) {
        const properties = child(paragraph, "pPr");
        const styleId = valueAt(properties, "pStyle");
        const look = styles.ofParagraph(styleId);
        const mark = child(properties, "rPr");
        const runsOn =
          child(mark, "del") ||
          child(mark, "moveFrom") ||
          styles.ofRun(look, mark).hidden;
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
          cells: [label && `${label}\t`],
        };
        block.cells[0] += words;
        if (!unfinished) add(block);
        unfinished = runsOn && blocks.at(-1) === block ? block : undefined;
        const section = child(properties, "sectPr");
        if (section) addSection(section);
      },
      tr(row) {
        unfinished = undefined;
        if (child(row, "trPr", "del")) return;
        add({ isRow: true, cells: descendants(row, "tc").map(cellText) });
      },
      sectPr: addSection,
      altChunk: context.onUnreadable,
    };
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

  // A file of pictures alone is a scan.
  text.hidesText ||= text.stories.every(({ blocks }) => blocks.length === 0);
  return text;
}
