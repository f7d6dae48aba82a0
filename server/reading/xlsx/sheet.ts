import type { OfficePackage } from "../office/package";
import { tickBox } from "../office/symbols";
import {
  attribute,
  child,
  children,
  isTrue,
  type XmlNode,
} from "../office/xml";
import { MAX_COLUMN, parseAddress } from "./address";
import { type BookSettings, valueOfCell } from "./cellText";
import { type CellStyle, PLAIN } from "./styles";

export interface Cell {
  /** From 1. */
  column: number;
  /** Empty only for a formula that was saved without its result. */
  value: string | number;
  style: CellStyle;
}

/** Only rows and cells that hold something are listed, in order. */
export interface Row {
  number: number;
  hidden: boolean;
  cells: Cell[];
}

type Range = Record<"first" | "last", ReturnType<typeof parseAddress>>;

export interface Grid {
  rows: Row[];
  /** 1 at each hidden column. */
  hiddenColumns: Uint8Array;
  merges: Range[];
}

export interface Book extends BookSettings {
  styles: CellStyle[];
  spendCells(count: number): void;
  spendCharacters(count: number): void;
}

function allText(node: XmlNode | undefined): string {
  return node ? `${node.text} ${node.children.map(allText).join(" ")}` : "";
}

/** Check boxes float above the grid. Each is read, with its label, in the cell under its middle. */
async function readCheckBoxes(
  office: OfficePackage,
  part: string,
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
      .map((part) => Number.parseInt(part, 10) || 0);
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
  for (const link of (await office.linksOf(part)).values())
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
  const hiddenColumns = new Uint8Array(MAX_COLUMN + 1);
  let number = 0;
  await office.read(part, {
    col(node) {
      if (!isTrue(attribute(node, "hidden"))) return;
      const [min, max] = [attribute(node, "min"), attribute(node, "max")];
      hiddenColumns.fill(1, Number(min), Number(max) + 1);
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
        const value = valueOfCell(cell, style, book);
        if (typeof value === "string") book.spendCharacters(value.length);
        if (
          value !== "" ||
          (child(cell, "f") && attribute(cell, "t") !== "str")
        )
          cells.push({ column, value, style });
      }
      const hidden = isTrue(attribute(node, "hidden"));
      book.spendCells(cells.length || Number(hidden));
      if (cells.length > 0 || hidden) rows.push({ number, hidden, cells });
    },
    mergeCell(node) {
      book.spendCells(1);
      const [first, last] = attribute(node, "ref")?.split(":") ?? [];
      merges.push({ first: parseAddress(first), last: parseAddress(last) });
    },
  });
  const stored = inOrder(rows);
  dropCovered(stored, merges, book);
  const all = inOrder((await readCheckBoxes(office, part)).concat(stored));
  return {
    rows: all.filter(({ cells }) => cells.length > 0),
    hiddenColumns,
    merges,
  };
}
