import { SaxesParser } from "saxes";

/** Names lack their prefix, which differs between programs and between the standard's two dialects. */
export interface XmlNode {
  name: string;
  attributes: Record<string, string>;
  children: XmlNode[];
  text: string;
}

/** By name. Each gets the outermost elements of that name, one at a time, so no part is held whole. */
export type XmlHandlers = Record<string, (node: XmlNode) => void>;

/** As a handler's name, the outermost element, whatever it is called. */
export const ROOT = "/";

const MAX_DEPTH = 500;
const MAX_NODES_IN_ELEMENT = 1_000_000;

/** Word's deleted and moved-away text, and the copy of a drawing for older programs. They read as empty. */
const UNSHOWN = new Set(["del", "moveFrom", "Fallback"]);

function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}

/** Throws on anything but well-formed XML, unless `lenient`. Entities of the file's own are never expanded. */
export async function parseXml(
  content: AsyncIterable<Uint8Array>,
  handlers: XmlHandlers,
  lenient = false,
): Promise<void> {
  const parser = new SaxesParser({ xmlns: false, position: false });
  const handlerOf = new Map(Object.entries(handlers));
  const open: XmlNode[] = [];
  let depth = 0;
  let unshownFrom = Number.POSITIVE_INFINITY;
  let nodes = 0;

  parser.on("opentag", ({ name: prefixed, attributes }) => {
    if (++depth > MAX_DEPTH || nodes > MAX_NODES_IN_ELEMENT)
      throw new Error("The XML is too intricate");
    if (depth > unshownFrom) return;
    const name = withoutPrefix(prefixed);
    if (UNSHOWN.has(name)) unshownFrom = depth;
    const parent = open.at(-1);
    if (!parent && !handlerOf.has(name) && !handlerOf.has(ROOT)) return;
    const node: XmlNode = { name, attributes, children: [], text: "" };
    nodes = parent ? nodes + 1 : 0;
    parent?.children.push(node);
    open.push(node);
  });
  parser.on("closetag", () => {
    if (depth-- > unshownFrom) return;
    unshownFrom = Number.POSITIVE_INFINITY;
    const node = open.pop();
    if (node && open.length === 0)
      (handlerOf.get(node.name) ?? handlerOf.get(ROOT))?.(node);
  });
  const addText = (text: string): void => {
    const node = open.at(-1);
    if (node && depth < unshownFrom) node.text += text;
  };
  parser.on("text", addText);
  parser.on("cdata", addText);
  if (lenient) parser.on("error", () => {});

  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for await (const chunk of content) {
    // The standard allows UTF-8 and UTF-16.
    decoder ??= new TextDecoder(
      chunk[0] === 0xff ? "utf-16le" : chunk[0] === 0xfe ? "utf-16be" : "utf-8",
    );
    parser.write(decoder.decode(chunk, { stream: true }));
  }
  parser.close();
}

export function attribute(
  node: XmlNode | undefined,
  name: string,
): string | undefined {
  if (!node) return undefined;
  if (name in node.attributes) return node.attributes[name];
  for (const key in node.attributes)
    if (withoutPrefix(key) === name) return node.attributes[key];
}

/** The first child of that name, then its first child of the next, and so on. */
export function child(
  node: XmlNode | undefined,
  ...path: string[]
): XmlNode | undefined {
  return path.reduce(
    (parent, name) => parent?.children.find((one) => one.name === name),
    node,
  );
}

export function children(node: XmlNode | undefined, name: string): XmlNode[] {
  return node?.children.filter((one) => one.name === name) ?? [];
}

/** The outermost elements with one of these names, at any depth. */
export function descendants(node: XmlNode, ...names: string[]): XmlNode[] {
  const found: XmlNode[] = [];
  const visit = (one: XmlNode): void => {
    if (names.includes(one.name)) found.push(one);
    else one.children.forEach(visit);
  };
  node.children.forEach(visit);
  return found;
}

export function valueAt(
  node: XmlNode | undefined,
  ...path: string[]
): string | undefined {
  return attribute(child(node, ...path), "val");
}

export function isTrue(value: string | undefined): boolean {
  return value === "1" || value === "true" || value === "on";
}

/** A switch such as `<vanish/>` is on unless it says otherwise. Undefined where it is absent. */
export function switchAt(
  node: XmlNode | undefined,
  ...path: string[]
): boolean | undefined {
  const element = child(node, ...path);
  return element && isTrue(attribute(element, "val") ?? "1");
}
