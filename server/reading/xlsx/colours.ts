import { BLACK, type Colour, channelsOf, WHITE } from "../office/colours";
import { attribute, child, valueAt, type XmlNode } from "../office/xml";

/** In the order in which styles count them. */
const THEME_SLOTS =
  "lt1 dk1 lt2 dk2 accent1 accent2 accent3 accent4 accent5 accent6".split(" ");
const WHITE_INDEXES = ["1", "9", "65"];
const BLACK_INDEXES = ["0", "8", "64"];

/** Undefined for the automatic colour. */
export type ColourOf = (node: XmlNode | undefined) => Colour | undefined;

function tinted(colour: Colour, tint: number): Colour {
  if (!tint) return colour;
  const towards = tint > 0 ? 255 : 0;
  return Buffer.from(
    channelsOf(colour).map(
      (value) => value + (towards - value) * Math.abs(tint),
    ),
  ).toString("hex");
}

export function coloursIn(
  scheme: XmlNode | undefined,
  palette: XmlNode | undefined,
): ColourOf {
  function ofTheme(slot: number): Colour {
    const colour = child(scheme, THEME_SLOTS[slot] ?? "hlink")?.children[0];
    return (
      attribute(colour, "lastClr") ??
      valueAt(colour) ??
      (slot === 0 ? WHITE : BLACK)
    );
  }
  function ofIndex(index: string): Colour {
    const own = attribute(palette?.children[Number(index)], "rgb");
    if (own) return own.slice(-6);
    if (WHITE_INDEXES.includes(index)) return WHITE;
    return BLACK_INDEXES.includes(index) ? BLACK : `index ${index}`;
  }
  return (node) => {
    const slot = attribute(node, "theme");
    if (slot)
      return tinted(ofTheme(Number(slot)), Number(attribute(node, "tint")));
    const index = attribute(node, "indexed");
    return attribute(node, "rgb")?.slice(-6) ?? (index && ofIndex(index));
  };
}
