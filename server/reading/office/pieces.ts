import type { QuoteAt } from "@bidcheck/contract";
import { type OfficeText, startOfCell } from "@bidcheck/contract/desk/office";

export interface Piece {
  text: string;
  at: QuoteAt;
}

/** Each paragraph or row as a list of its cells. */
export function piecesOf({ blocks, sheets }: OfficeText): Piece[][] {
  return [
    ...blocks.map(({ cells }, block) =>
      cells.map((text, cell) => ({
        text,
        at: { block, offset: startOfCell(cells, cell) },
      })),
    ),
    ...sheets.flatMap(({ name, columns, rows }) =>
      rows.map(({ number, cells }) =>
        cells.map(([column, text]) => ({
          text,
          at: { sheet: name, cell: `${columns[column]}${number}` },
        })),
      ),
    ),
  ];
}
