import { type Colour, UNKNOWN_GROUND } from "../office/colours";
import { type Link, type OfficePackage, partOfType } from "../office/package";
import type { TextLook } from "../office/symbols";
import {
  attribute,
  child,
  children,
  descendants,
  isTrue,
  ROOT,
  switchAt,
  valueAt,
  type XmlNode,
} from "../office/xml";
import { type ColourOf, coloursIn } from "./colours";

export interface CellStyle extends TextLook {
  /** A pattern, or the number of a built-in one. */
  format: string | number;
  /** Shows TRUE and FALSE as a tick box. */
  isTickBox?: boolean;
  ink?: Colour;
  ground?: Colour;
  /** In the unit of column widths. 0 where the text shrinks to fit. */
  digitWidth?: number;
}

export const PLAIN: CellStyle = { format: 0 };

export interface BookStyles {
  styles: CellStyle[];
  /** What a conditional format's rule changes. */
  changeOf(rule: XmlNode): Partial<CellStyle>;
  colourOf: ColourOf;
}

/** Excel's own limit. */
const MAX_PATTERN_LENGTH = 255;

function patternOf(format: XmlNode | undefined): string | undefined {
  const pattern = attribute(format, "formatCode");
  return pattern && pattern.length <= MAX_PATTERN_LENGTH ? pattern : undefined;
}

function groundOf(
  fill: XmlNode | undefined,
  colourOf: ColourOf,
): Colour | undefined {
  if (child(fill, "gradientFill")) return UNKNOWN_GROUND;
  const pattern = child(fill, "patternFill");
  const type = attribute(pattern, "patternType") ?? "none";
  if (type === "none") return undefined;
  return (
    (type === "solid" && colourOf(child(pattern, "fgColor"))) || UNKNOWN_GROUND
  );
}

export async function readStyles(
  office: OfficePackage,
  links: Map<string, Link>,
): Promise<BookStyles> {
  let sheet: XmlNode | undefined;
  let scheme: XmlNode | undefined;
  await office.read(partOfType(links, "styles"), {
    [ROOT](node) {
      sheet = node;
    },
  });
  await office.read(
    partOfType(links, "theme"),
    {
      clrScheme(node) {
        scheme ??= node;
      },
    },
    true,
  );
  const list = (name: string): XmlNode[] => child(sheet, name)?.children ?? [];
  const colourOf = coloursIn(scheme, child(sheet, "colors", "indexedColors"));
  const patterns = new Map(
    list("numFmts").map((one) => [
      Number(attribute(one, "numFmtId")),
      patternOf(one),
    ]),
  );
  const usualSize = Number(valueAt(list("fonts")[0], "sz"));

  const styles = children(child(sheet, "cellXfs"), "xf").map(
    (style): CellStyle => {
      const id = Number(attribute(style, "numFmtId") ?? 0);
      const font = list("fonts")[Number(attribute(style, "fontId"))];
      const shrinks = isTrue(
        attribute(child(style, "alignment"), "shrinkToFit"),
      );
      return {
        format: patterns.get(id) ?? id,
        font: valueAt(font, "name"),
        struck: switchAt(font, "strike"),
        isTickBox: descendants(style, "xfComplement").length > 0,
        ink: colourOf(child(font, "color")),
        ground: groundOf(
          list("fills")[Number(attribute(style, "fillId"))],
          colourOf,
        ),
        digitWidth: shrinks ? 0 : Number(valueAt(font, "sz")) / usualSize || 1,
      };
    },
  );
  const changeOf: BookStyles["changeOf"] = (rule) => {
    const change =
      child(rule, "dxf") ?? list("dxfs")[Number(attribute(rule, "dxfId"))];
    return {
      format: patternOf(child(change, "numFmt")),
      struck: switchAt(change, "font", "strike"),
      ink: colourOf(child(change, "font", "color")),
      // Here a plain fill is the pattern's background.
      ground:
        colourOf(child(change, "fill", "patternFill", "bgColor")) ??
        groundOf(child(change, "fill"), colourOf),
    };
  };
  return { styles, changeOf, colourOf };
}
