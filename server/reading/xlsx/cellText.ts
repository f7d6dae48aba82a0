import { dateToSerial, isDateFormat } from "numfmt";
import { BLACK, type Colour } from "../office/colours";
import { styled, tickBox } from "../office/symbols";
import {
  attribute,
  child,
  isTrue,
  switchAt,
  valueAt,
  type XmlNode,
} from "../office/xml";
import type { ColourOf } from "./colours";
import type { BookStyles, CellStyle } from "./styles";

const DAYS_FROM_1900_TO_1904 = 1_462;
const BUILT_IN_DATES = [14, 15, 16, 17, 22];

/** Excel writes a character that XML cannot hold as `_x000D_`. */
function unescaped(text = ""): string {
  return text.replace(/_x([\dA-F]{4})_/gi, (_, code: string) =>
    String.fromCharCode(Number.parseInt(code, 16)),
  );
}

export interface Run {
  text: string;
  /** Set where the run has a font of its own. The others take that of each cell that shows them. */
  ink?: Colour;
}

export type RichText = string | Run[];

export function richTextOf(item: XmlNode, colourOf: ColourOf): RichText {
  if (!child(item, "r")) return unescaped(child(item, "t")?.text);
  return item.children.flatMap((run) => {
    if (run.name !== "r")
      return run.name === "t" ? { text: unescaped(run.text) } : [];
    const text = unescaped(child(run, "t")?.text);
    const look = child(run, "rPr");
    if (!look) return { text };
    const shown = styled(text, {
      font: valueAt(look, "rFont"),
      raised: valueAt(look, "vertAlign") === "superscript",
      struck: switchAt(look, "strike"),
    });
    return { text: shown, ink: colourOf(child(look, "color")) ?? BLACK };
  });
}

function inStyle(text: RichText, style: CellStyle): RichText {
  if (typeof text === "string") return styled(text, style);
  return text.map((run) => (run.ink ? run : { text: styled(run.text, style) }));
}

function showsDate({ format }: CellStyle): boolean {
  return typeof format === "number"
    ? BUILT_IN_DATES.includes(format)
    : /[dy]/i.test(format) && isDateFormat(format);
}

export interface BookSettings extends BookStyles {
  strings: RichText[];
  countsFrom1904: boolean;
}

/** A formula gives the value that was stored with it. */
export function valueOfCell(
  cell: XmlNode,
  style: CellStyle,
  { strings, countsFrom1904, colourOf }: BookSettings,
): RichText | number {
  const type = attribute(cell, "t") ?? "n";
  const inline = child(cell, "is");
  if (inline) return inStyle(richTextOf(inline, colourOf), style);
  const stored = child(cell, "v")?.text ?? "";
  if (stored === "") return "";
  const number = Number(stored);
  switch (type) {
    case "s":
      return inStyle(strings[number] ?? "", style);
    case "b":
      if (style.isTickBox) return tickBox(isTrue(stored));
      return styled(isTrue(stored) ? "TRUE" : "FALSE", style);
    case "d":
      return dateToSerial((stored.match(/\d+/g) ?? []).map(Number)) ?? stored;
    case "n":
      if (!Number.isFinite(number)) return stored;
      return countsFrom1904 && showsDate(style)
        ? number + DAYS_FROM_1900_TO_1904
        : number;
    default:
      return styled(unescaped(stored), style);
  }
}
