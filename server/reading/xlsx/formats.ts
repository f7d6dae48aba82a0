// A workbook stores numbers bare. Separators and month names come from the computer that shows it.
import { STROKE } from "@bidcheck/contract";
import { LRUCache } from "lru-cache";
import {
  format,
  formatColor,
  getFormatFromId,
  isDateFormat,
  round,
  TOKEN_LOCALE,
  TOKEN_SLASH,
  tokenize,
} from "numfmt";
import { BLACK, type Colour, WHITE } from "../office/colours";
import { struckOut } from "../office/symbols";
import type { CellStyle } from "./styles";

export const LOCALES = ["ro", "sr", "en"] as const;
export type Locale = (typeof LOCALES)[number];

/** Excel takes a number's separators from the computer, whatever locale the pattern names, and a date's "/" too. */
function leftToComputer(pattern: string, dateSeparator: string): string {
  const isDate = isDateFormat(pattern);
  return tokenize(pattern)
    .map(({ type, raw }) => {
      if (isDate) return type === TOKEN_SLASH ? `\\${dateSeparator}` : raw;
      return type === TOKEN_LOCALE
        ? `"${raw.slice(2, -1).split("-")[0]}"`
        : raw;
    })
    .join("");
}

const excelPatterns = new LRUCache<string, string>({
  max: 1_000,
  memoMethod: (key) => leftToComputer(key.slice(1), key.charAt(0)),
});

/** `asWritten` follows the pattern's own locale and slashes, as LibreOffice does. */
export function formatValue(
  value: string | number,
  style: CellStyle,
  locale: Locale,
  asWritten = false,
): string {
  // Text has its strokes already.
  if (typeof value === "number" && style.struck)
    return struckOut(
      formatValue(value, { format: style.format }, locale, asWritten),
    );
  const options = { locale, nbsp: false };
  try {
    if (typeof style.format === "number")
      return typeof value === "string"
        ? value
        : format(getFormatFromId(style.format, locale), value, options).trim();
    const pattern = asWritten
      ? style.format
      : excelPatterns.memo((locale === "en" ? "/" : ".") + style.format);
    return format(pattern, value, options).trim();
  } catch {
    // Excel shows a value with an unknown pattern plainly.
    return format("General", value, options);
  }
}

/** The built-in date, alone or with its time. Some computers give its year two digits. */
export function isShortDate({ format }: CellStyle): boolean {
  return format === 14 || format === 22;
}

export function withShortYear(style: CellStyle, locale: Locale): CellStyle {
  if (!isShortDate(style)) return style;
  const pattern = getFormatFromId(Number(style.format), locale);
  return { ...style, format: pattern.replace("yyyy", "yy") };
}

/** A pattern such as `0;[White]0` overrides the font's colour. */
export function inkOfFormat(
  value: string | number,
  style: CellStyle,
): Colour | undefined {
  if (typeof style.format === "number" || !style.format.includes("[")) return;
  return formatColor(style.format, value, { throws: false })
    ?.toString()
    .replace("#", "")
    .replace("white", WHITE)
    .replace("black", BLACK);
}

/** Below it, Excel turns to an exponent rather than round. */
const SMALLEST_ROUNDED = 1e-4;

/** A number without a format loses the decimals that do not fit into `room` characters. */
export function roundedToFit(value: number, room: number): number {
  const whole = String(Math.trunc(Math.abs(value))).length + Number(value < 0);
  if (whole > room || Math.abs(value) < SMALLEST_ROUNDED) return value;
  return round(value, Math.max(0, room - whole - 1));
}

const EITHER_WAY_NUMBER = /(?<![\d.,])[1-9]\d{0,2}[.,]\d{3}(?![.,]?\d)/;
const EITHER_WAY_DATE = /^\d\d?\/(?:\d|1[0-2])\/\d/;

/** Whether somebody who is used to `local` would take `text`, such as 1.250 or 3/4/2027, for another value. */
export function misleads(text: string, local: string): boolean {
  const plain = text.replaceAll(STROKE, "");
  const usual = local.replaceAll(STROKE, "");
  if (EITHER_WAY_DATE.test(plain))
    return Number.parseInt(plain, 10) !== Number.parseInt(usual, 10);
  return !usual.includes(EITHER_WAY_NUMBER.exec(plain)?.[0] ?? "");
}
