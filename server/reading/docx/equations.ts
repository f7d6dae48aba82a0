import { raised } from "../office/symbols";
import {
  child,
  children,
  switchAt,
  valueAt,
  type XmlNode,
} from "../office/xml";

/** Structures whose parts are simply read in turn. */
const STACKED = new Set([
  "sSub",
  "sSubSup",
  "sPre",
  "limLow",
  "limUpp",
  "func",
  "eqArr",
  "mr",
]);

function grouped(term: string): string {
  return /^[\p{L}\p{N}\p{M}.,]*$/u.test(term) ? term : `(${term})`;
}

/** A part of an equation on one line, so that its numbers never run together. Undefined for any other element. */
export function equationText(
  node: XmlNode,
  textOf: (node: XmlNode) => string,
): string | undefined {
  const part = (name: string, separator = ""): string =>
    children(node, name)
      .map((one) => textOf(one).trim())
      .join(separator);
  const allParts = (): string =>
    node.children.map(textOf).filter(Boolean).join("\t");
  const settings = child(node, `${node.name}Pr`);
  const sign = (name: string, usual: string): string =>
    valueAt(settings, name) ?? usual;

  switch (node.name) {
    case "f":
      if (sign("type", "bar") === "noBar") return ` ${allParts()} `;
      return ` ${grouped(part("num"))}/${grouped(part("den"))} `;
    case "sSup":
      return part("e") + raised(grouped(part("sup")));
    case "rad":
      return ` ${raised(part("deg"))}√${grouped(part("e"))} `;
    case "d":
      return (
        sign("begChr", "(") +
        part("e", sign("sepChr", "|")) +
        sign("endChr", ")")
      );
    case "nary":
      return `${sign("chr", "∫")} ${allParts()} `;
    case "phant":
      return switchAt(settings, "show") === false ? " " : undefined;
    default:
      return STACKED.has(node.name) ? ` ${allParts()} ` : undefined;
  }
}
