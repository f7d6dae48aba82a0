import type { FileInPieces } from "../../infra/workers/scratchFile";
import {
  allowance,
  MAX_CHARACTERS,
  mainPartOf,
  openPackage,
  partOfType,
} from "../office/package";
import { attribute, isTrue, type XmlNode } from "../office/xml";
import { richTextOf } from "./cellText";
import { type Book, type Grid, readGrid } from "./sheet";
import { readStyles } from "./styles";

const MAX_CELLS = 2_000_000;
const MAX_SHEETS = 5_000;

export interface Sheet extends Grid {
  name: string;
  hidden: boolean;
}

/** One sheet at a time. Throws for a file that is damaged or too large. */
export async function* sheetsOf(
  file: Uint8Array | FileInPieces,
): AsyncGenerator<Sheet> {
  const office = await openPackage(file);
  const main = await mainPartOf(office);
  const links = await office.linksOf(main);
  const book: Book = {
    strings: [],
    countsFrom1904: false,
    ...(await readStyles(office, links)),
    spendCells: allowance(MAX_CELLS),
    spendCharacters: allowance(MAX_CHARACTERS),
  };
  const listed: XmlNode[] = [];
  await office.read(main, {
    workbookPr(node) {
      book.countsFrom1904 ||= isTrue(attribute(node, "date1904"));
    },
    sheets: (node) => void listed.push(...node.children),
  });
  allowance(MAX_SHEETS)(listed.length);
  await office.read(partOfType(links, "sharedStrings"), {
    si: (node) => void book.strings.push(richTextOf(node, book.colourOf)),
  });
  for (const node of listed) {
    const link = links.get(attribute(node, "id") ?? "");
    if (link?.type !== "worksheet") continue;
    if (!office.has(link.part)) throw new Error("A sheet is missing");
    yield {
      name: attribute(node, "name")?.slice(0, 100) ?? "",
      hidden: (attribute(node, "state") ?? "visible") !== "visible",
      ...(await readGrid(office, link.part, book)),
    };
  }
}
