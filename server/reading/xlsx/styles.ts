import { format, getFormatFromId } from "numfmt";
import type { OfficePackage } from "../office/package";
import { struckOut, type TextLook } from "../office/symbols";
import {
  attribute,
  children,
  descendants,
  switchAt,
  valueAt,
} from "../office/xml";

/** A workbook stores numbers bare. Separators and month names come from the computer that shows it. */
export const LOCALES = ["ro", "sr", "en"] as const;
export type Locale = (typeof LOCALES)[number];

export interface CellStyle extends TextLook {
  /** A pattern, or the number of a built-in one. */
  format: string | number;
  /** Shows TRUE and FALSE as a tick box. */
  isTickBox?: boolean;
}

export const PLAIN: CellStyle = { format: 0 };

/** Excel's own limit. */
const MAX_PATTERN_LENGTH = 255;

export async function readCellStyles(
  office: OfficePackage,
  part: string | undefined,
): Promise<CellStyle[]> {
  const patterns = new Map<number, string>();
  let fonts: TextLook[] = [];
  let styles: CellStyle[] = [];
  await office.read(part, {
    numFmts(list) {
      for (const one of list.children) {
        const pattern = attribute(one, "formatCode") ?? "";
        if (pattern.length <= MAX_PATTERN_LENGTH)
          patterns.set(Number(attribute(one, "numFmtId")), pattern);
      }
    },
    fonts(list) {
      fonts = list.children.map((font) => ({
        font: valueAt(font, "name"),
        struck: switchAt(font, "strike"),
      }));
    },
    cellXfs(list) {
      styles = children(list, "xf").map((style) => {
        const id = Number(attribute(style, "numFmtId") ?? 0);
        return {
          format: patterns.get(id) || id,
          ...fonts[Number(attribute(style, "fontId"))],
          isTickBox: descendants(style, "xfComplement").length > 0,
        };
      });
    },
  });
  return styles;
}

export function formatValue(
  value: string | number,
  style: CellStyle,
  locale: Locale,
): string {
  // Text has its strokes already.
  if (typeof value === "number" && style.struck)
    return struckOut(formatValue(value, { format: style.format }, locale));
  if (typeof value === "string" && typeof style.format === "number")
    return value;
  const options = { locale, nbsp: false };
  try {
    const pattern =
      typeof style.format === "string"
        ? style.format
        : getFormatFromId(style.format, locale);
    return format(pattern, value, options).trim();
  } catch {
    // Excel shows a value with an unknown pattern plainly.
    return format("General", value, options);
  }
}
