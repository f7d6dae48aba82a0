import { BLACK, type Colour, UNKNOWN_GROUND, WHITE } from "../office/colours";
import { attribute, child, isTrue, valueAt, type XmlNode } from "../office/xml";

const HIGHLIGHTS = new Map([
  ["black", BLACK],
  ["white", WHITE],
  ["red", "FF0000"],
  ["green", "00FF00"],
  ["blue", "0000FF"],
  ["yellow", "FFFF00"],
  ["magenta", "FF00FF"],
  ["cyan", "00FFFF"],
  ["darkRed", "800000"],
  ["darkGreen", "008000"],
  ["darkBlue", "000080"],
  ["darkYellow", "808000"],
  ["darkMagenta", "800080"],
  ["darkCyan", "008080"],
  ["darkGray", "808080"],
  ["lightGray", "C0C0C0"],
]);

// Each of these gives undefined where the formatting says nothing, and "" where it says "none".

export function inkOf(formatting: XmlNode | undefined): Colour | undefined {
  return valueAt(formatting, "color")?.replace("auto", "");
}

export function highlightOf(
  formatting: XmlNode | undefined,
): Colour | undefined {
  const name = valueAt(formatting, "highlight");
  return name && (HIGHLIGHTS.get(name) ?? "");
}

export function shadingOf(formatting: XmlNode | undefined): Colour | undefined {
  const shading = child(formatting, "shd");
  if (!shading) return undefined;
  switch (valueAt(shading) ?? "clear") {
    case "nil":
      return "";
    case "clear":
      return attribute(shading, "fill")?.replace("auto", "") ?? "";
    case "solid":
      return attribute(shading, "color")?.replace("auto", "") || BLACK;
    default:
      return UNKNOWN_GROUND;
  }
}

/** The ground of a text box. */
export function fillOf(shape: XmlNode): Colour {
  const colour = child(shape, "spPr", "solidFill", "srgbClr");
  return (colour?.children.length === 0 && valueAt(colour)) || UNKNOWN_GROUND;
}

export function liesBehindText(drawing: XmlNode): boolean {
  return drawing.children.some(
    (shape) =>
      isTrue(attribute(shape, "behindDoc")) ||
      /z-index:\s*-/.test(attribute(shape, "style") ?? ""),
  );
}
