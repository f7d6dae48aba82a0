// A sheet as a person sees it, which is all that quotes, excerpts and the desk get of it.
import { BLACK, BLANK, type Colour, coverOf, WHITE } from "../office/colours";
import { UNREAD } from "../quotes/symbols";
import {
  formatValue,
  inkOfFormat,
  type Locale,
  roundedToFit,
  withShortYear,
} from "./formats";
import type { Cell } from "./sheet";
import { type CellStyle, PLAIN } from "./styles";
import type { Sheet } from "./workbook";

export interface ShownCell extends Cell {
  /** How many characters fit, for a number that is rounded to its column or nearly so. */
  room?: number;
}

export interface ShownRow {
  number: number;
  cells: ShownCell[];
}

/** One of the ways in which a computer may show a row. */
export interface Display {
  locale: Locale;
  asWritten?: boolean;
  /** How many characters more than we reckon fit into each column. */
  slack?: number;
  shortYear?: boolean;
}

/** Five pixels of a column's width, whose unit is a digit of seven. */
const PADDING = 0.7;

export function textOf(
  { value, style, room }: ShownCell,
  { locale, asWritten, slack = 0, shortYear }: Display,
): string {
  const isRounded =
    typeof value === "number" && room !== undefined && slack < Infinity;
  const shown = isRounded ? roundedToFit(value, room + slack) : value;
  return formatValue(
    shown,
    shortYear ? withShortYear(style, locale) : style,
    locale,
    asWritten,
  );
}

/** Empty if nothing is seen, and unread wherever one of `changes` would show something else. */
function seenValue(
  { value, style, runs }: Cell,
  changes: Partial<CellStyle>[],
): Cell["value"] {
  const differs = ({
    format = style.format,
    struck,
  }: Partial<CellStyle>): boolean =>
    (struck && !style.struck) ||
    (format !== style.format &&
      formatValue(value, { ...style, format }, "en") !==
        formatValue(value, style, "en"));
  if (changes.some(differs)) return UNREAD;

  const { ground = WHITE } = style;
  const coverFor = (ink: Colour = style.ink ?? BLACK): string | undefined => {
    const cover = coverOf(ink, ground);
    const isSure = changes.every(
      (change) => coverOf(change.ink ?? ink, change.ground ?? ground) === cover,
    );
    return isSure ? cover : UNREAD;
  };
  const seen = runs
    ? runs.map(({ text, ink }) => coverFor(ink) ?? text).join("")
    : (coverFor(inkOfFormat(value, style)) ?? value);
  return seen === BLANK ? "" : seen;
}

function isHiddenZero({ value, style }: Cell, sheet: Sheet): boolean {
  // A pattern's third section shows a zero all the same.
  return value === 0 && sheet.hidesZeros && !/;.*;/.test(String(style.format));
}

function roomFor(
  { value, style }: Cell,
  width: () => number,
): number | undefined {
  if (typeof value !== "number" || Number.isInteger(value)) return;
  if (style.format !== 0 && !/^general$/i.test(String(style.format))) return;
  const room = Math.floor((width() - PADDING) / (style.digitWidth ?? 1));
  return String(value).length < room ? undefined : room;
}

export function shownRows(sheet: Sheet): ShownRow[] {
  if (sheet.hidden) return [];
  const { widths } = sheet;
  const mergedTo = new Map(
    sheet.merges.map(({ first, last }) => [
      `${first.row} ${first.column}`,
      last.column,
    ]),
  );
  return sheet.rows.flatMap(({ number, hidden, cells: stored }) => {
    if (hidden) return [];
    const overlays = sheet.overlays.filter(
      ({ first, last }) => first.row <= number && number <= last.row,
    );
    const cells = stored.flatMap((cell): ShownCell | [] => {
      const { column } = cell;
      if (
        cell.value === "" ||
        widths[column] === 0 ||
        isHiddenZero(cell, sheet)
      )
        return [];
      const changes = overlays
        .filter(
          ({ first, last }) => first.column <= column && column <= last.column,
        )
        .flatMap(({ rules }) =>
          rules.filter((rule) => rule.mayApplyTo(cell.value)),
        )
        .map(({ change }) => change);
      const value = seenValue(cell, changes);
      if (value !== cell.value)
        return value ? { column, value, style: PLAIN } : [];
      const room = roomFor(cell, () =>
        widths
          .subarray(column, (mergedTo.get(`${number} ${column}`) ?? column) + 1)
          .reduce((sum, width) => sum + width, 0),
      );
      return room === undefined ? cell : { ...cell, room };
    });
    return cells.length > 0 ? { number, cells } : [];
  });
}
