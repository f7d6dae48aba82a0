import { type Colour, UNKNOWN_GROUND } from "../office/colours";
import type { OfficePackage } from "../office/package";
import {
  attribute,
  child,
  descendants,
  isTrue,
  switchAt,
  valueAt,
  type XmlNode,
} from "../office/xml";
import { highlightOf, inkOf, shadingOf } from "./colours";

/** What a style or a run's own formatting does to the words that a reader sees. */
export interface Look {
  hidden?: boolean;
  struck?: boolean;
  raised?: boolean;
  font?: string;
  ink?: Colour;
  highlight?: Colour;
  shading?: Colour;
  /** The shading of the paragraph, or of what it stands in. */
  ground?: Colour;
  listId?: string;
  listLevel?: string;
}

export interface Styles {
  ofParagraph(id: string | undefined): Look;
  groundOfTable(properties: XmlNode): Colour | undefined;
  ofRun(paragraph: Look, formatting: XmlNode | undefined): Look;
}

/** Also ends a circle of styles that are based on each other. */
const MAX_ANCESTORS = 30;

function over(base: Look, own: Look): Look {
  return {
    hidden: own.hidden ?? base.hidden,
    struck: own.struck ?? base.struck,
    raised: own.raised ?? base.raised,
    font: own.font ?? base.font,
    ink: own.ink ?? base.ink,
    highlight: own.highlight ?? base.highlight,
    shading: own.shading ?? base.shading,
    ground: own.ground ?? base.ground,
    listId: own.listId ?? base.listId,
    listLevel: own.listLevel ?? base.listLevel,
  };
}

export function lookOf(run: XmlNode | undefined, paragraph?: XmlNode): Look {
  const position = valueAt(run, "vertAlign");
  const fonts = child(run, "rFonts");
  return {
    hidden: switchAt(run, "vanish"),
    struck:
      switchAt(run, "strike") ||
      (switchAt(run, "dstrike") ?? switchAt(run, "strike")),
    raised: position === undefined ? undefined : position === "superscript",
    font: attribute(fonts, "ascii") ?? attribute(fonts, "asciiTheme"),
    ink: inkOf(run),
    highlight: highlightOf(run),
    shading: shadingOf(run),
    ground: shadingOf(paragraph),
    listId: valueAt(paragraph, "numPr", "numId"),
    listLevel: valueAt(paragraph, "numPr", "ilvl"),
  };
}

export async function readStyles(
  office: OfficePackage,
  part: string | undefined,
): Promise<Styles> {
  const declared = new Map<string | undefined, { own: Look; base?: string }>();
  let defaults: Look = {};
  let usual: string | undefined;
  await office.read(part, {
    rPrDefault(node) {
      defaults = lookOf(child(node, "rPr"));
    },
    style(node) {
      const id = attribute(node, "styleId") ?? "";
      const own = lookOf(child(node, "rPr"), child(node, "pPr"));
      if (descendants(node, "tcPr", "tblPr").some(shadingOf))
        own.ground = UNKNOWN_GROUND;
      declared.set(id, { own, base: valueAt(node, "basedOn") });
      const isDefault = isTrue(attribute(node, "default"));
      if (isDefault && attribute(node, "type") === "paragraph") usual = id;
    },
  });

  function inherited(id: string | undefined, depth = 0): Look {
    const style = declared.get(id);
    if (!style || depth > MAX_ANCESTORS) return {};
    return over(inherited(style.base, depth + 1), style.own);
  }
  const looks = new Map([...declared.keys()].map((id) => [id, inherited(id)]));

  return {
    ofParagraph: (id) =>
      over(defaults, looks.get(id) ?? looks.get(usual) ?? {}),
    groundOfTable: (properties) =>
      looks.get(valueAt(properties, "tblStyle"))?.ground ||
      shadingOf(properties),
    ofRun(paragraph, formatting) {
      if (!formatting) return paragraph;
      const style = looks.get(valueAt(formatting, "rStyle")) ?? {};
      // Between styles these two toggle: hidden in a hidden paragraph is shown.
      const styled = {
        ...over(paragraph, style),
        hidden: Boolean(paragraph.hidden) !== Boolean(style.hidden),
        struck: Boolean(paragraph.struck) !== Boolean(style.struck),
      };
      return over(styled, lookOf(formatting));
    },
  };
}
