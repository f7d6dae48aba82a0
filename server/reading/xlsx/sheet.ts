import type { Link, OfficePackage } from "../office/package";
import { tickBox } from "../office/symbols";
import {
  attribute,
  child,
  children,
  isTrue,
  type XmlNode,
} from "../office/xml";
import { MAX_COLUMN, parseAddress, parseRange, type Range } from "./address";
import { type BookSettings, type Run, valueOfCell } from "./cellText";
import { conditionalOverlays, type Overlay, tableOverlay } from "./overlays";
import { type CellStyle, PLAIN } from "./styles";

export interface Cell {
  /** From 1. */
  column: number;
  /** Empty only for a formula that was saved without its result. */
  value: string | number;
  style: CellStyle;
  /** The value again, where it is text in several fonts. */
  runs?: Run[];
}

/** Only rows and cells that hold something are listed, in order. */
export interface Row {
  number: number;
  hidden: boolean;
  cells: Cell[];
}

export interface Grid {
  rows: Row[];
  /** Of each column, in digits. 0 for a hidden one. */
  widths: Float32Array;
  merges: Range[];
  overlays: Overlay[];
  hidesZeros: boolean;
}

const USUAL_DIGITS = 8;
/** What Excel adds to that number for a column's whole width. */
const USUAL_MARGIN = 8 / 7;

export interface Book extends BookSettings {
  spendCells(count: number): void;
  spendCharacters(count: number): void;
}

function allText(node: XmlNode | undefined): string {
  return node ? `${node.text} ${node.children.map(allText).join(" ")}` : "";
}

/** Check boxes float above the grid. Each is read, with its label, in the cell under its middle. */
async function readCheckBoxes(
  office: OfficePackage,
  links: Link[],
): Promise<Row[]> {
  const rows: Row[] = [];
  const shape = (node: XmlNode): void => {
    const control = child(node, "ClientData");
    if (!/^(?:Checkbox|Radio)$/.test(attribute(control, "ObjectType") ?? ""))
      return;
    if (/visibility:\s*hidden/.test(attribute(node, "style") ?? "")) return;
    const [left = 0, , top = 0, , , , bottom = 0] = allText(
      child(control, "Anchor"),
    )
      .split(",")
      .map((part) => parseAddress(part.trim()).row);
    const box = tickBox(child(control, "Checked")?.text.trim() === "1");
    const label = allText(child(node, "textbox")).replace(/\s+/g, " ").trim();
    rows.push({
      number: Math.floor((top + bottom) / 2) + 1,
      hidden: false,
      cells: [
        { column: left + 1, value: `${box} ${label}`.trim(), style: PLAIN },
      ],
    });
  };
  // Excel leaves the <br> in these open.
  for (const link of links)
    if (link.type === "vmlDrawing")
      await office.read(link.part, { shape }, true);
  return rows;
}

/** A merged range shows its first cell alone, though the others may still hold values. */
function dropCovered(rows: Row[], ranges: Range[], book: Book): void {
  const lastColumn = rows.reduce(
    (last, { cells }) => Math.max(last, cells.at(-1)?.column ?? 0),
    0,
  );
  const waiting = ranges.toSorted((a, b) => b.first.row - a.first.row);
  const covering: Range[] = [];
  for (const row of rows) {
    for (
      let next = waiting.at(-1);
      next && next.first.row <= row.number;
      next = waiting.at(-1)
    ) {
      waiting.pop();
      const end = Math.min(next.last.column, lastColumn);
      book.spendCharacters(Math.max(0, end - next.first.column));
      for (let column = next.first.column; column <= end; column++)
        covering[column] = next;
    }
    row.cells = row.cells.filter(({ column }) => {
      const range = covering[column];
      if (!range || range.last.row < row.number) return true;
      return range.first.row === row.number && range.first.column === column;
    });
  }
}

function inOrder(rows: Row[]): Row[] {
  const merged: Row[] = [];
  for (const row of rows.sort((a, b) => a.number - b.number)) {
    const last = merged.at(-1);
    if (last?.number !== row.number) merged.push(row);
    else {
      last.hidden ||= row.hidden;
      for (const cell of row.cells) last.cells.push(cell);
    }
  }
  for (const { cells } of merged) cells.sort((a, b) => a.column - b.column);
  return merged;
}

export async function readGrid(
  office: OfficePackage,
  part: string,
  book: Book,
): Promise<Grid> {
  const rows: Row[] = [];
  const merges: Range[] = [];
  const overlays: Overlay[] = [];
  const widths = new Float32Array(MAX_COLUMN + 1).fill(Number.NaN);
  let usualWidth = USUAL_DIGITS + USUAL_MARGIN;
  let hidesZeros = false;
  let number = 0;
  await office.read(part, {
    sheetView(node) {
      hidesZeros ||= !isTrue(attribute(node, "showZeros") ?? "1");
    },
    sheetFormatPr(node) {
      usualWidth =
        Number(attribute(node, "defaultColWidth")) ||
        (Number(attribute(node, "baseColWidth")) || USUAL_DIGITS) +
          USUAL_MARGIN;
    },
    col(node) {
      const width = isTrue(attribute(node, "hidden"))
        ? 0
        : attribute(node, "width");
      const [min, max] = [attribute(node, "min"), attribute(node, "max")];
      widths.fill(Number(width), Number(min), Number(max) + 1);
    },
    row(node) {
      // Rows and cells may leave out their address, and then follow the one before.
      number = parseAddress(attribute(node, "r")).row || number + 1;
      const cells: Cell[] = [];
      let column = 0;
      for (const cell of children(node, "c")) {
        column = parseAddress(attribute(cell, "r")).column || column + 1;
        if (cell.children.length === 0) continue;
        const style = book.styles[Number(attribute(cell, "s") ?? 0)] ?? PLAIN;
        const content = valueOfCell(cell, style, book);
        const isRich = Array.isArray(content);
        if (isRich) book.spendCharacters(content.length);
        const value = isRich
          ? content.map(({ text }) => text).join("")
          : content;
        if (typeof value === "string") book.spendCharacters(value.length);
        if (
          value !== "" ||
          (child(cell, "f") && attribute(cell, "t") !== "str")
        )
          cells.push({
            column,
            value,
            style,
            ...(isRich && { runs: content }),
          });
      }
      const hidden =
        isTrue(attribute(node, "hidden")) || attribute(node, "ht") === "0";
      book.spendCells(cells.length || Number(hidden));
      if (cells.length > 0 || hidden) rows.push({ number, hidden, cells });
    },
    mergeCell(node) {
      book.spendCells(1);
      merges.push(parseRange(attribute(node, "ref")));
    },
    conditionalFormatting(node) {
      for (const overlay of conditionalOverlays(node, book)) {
        book.spendCells(1);
        overlays.push(overlay);
      }
    },
  });
  const links = [...(await office.linksOf(part)).values()];
  for (const link of links)
    if (link.type === "table")
      await office.read(link.part, {
        table: (node) => void overlays.push(tableOverlay(node)),
      });
  const stored = inOrder(rows);
  dropCovered(stored, merges, book);
  const all = inOrder((await readCheckBoxes(office, links)).concat(stored));
  return {
    rows: all.filter(({ cells }) => cells.length > 0),
    widths: widths.map((width) =>
      Number.isFinite(width) ? width : usualWidth,
    ),
    merges,
    overlays,
    hidesZeros,
  };
}
