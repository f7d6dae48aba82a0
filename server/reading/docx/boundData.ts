// A bound control shows a value kept elsewhere in the file. Its own text is only what it last showed.
import type { Link, OfficePackage } from "../office/package";
import {
  attribute,
  child,
  descendants,
  isTrue,
  ROOT,
  switchAt,
  type XmlNode,
} from "../office/xml";

const STORES = ["customXml", "core-properties", "extended-properties"];

/** Whether a control surely shows the text that it holds. */
export type ShowsOwnText = (control: XmlNode) => boolean;

function withoutSpaces(text: string): string {
  return text.replace(/\s/g, "");
}

export async function readBoundData(
  office: OfficePackage,
  links: Map<string, Link>,
): Promise<ShowsOwnText> {
  // By the last name of a binding's path. Null where two values of that name differ.
  const values = new Map<string | undefined, string | null>();
  const collect = ({ name, text, children }: XmlNode): void => {
    const value = withoutSpaces(text);
    values.set(
      name,
      values.has(name) && values.get(name) !== value ? null : value,
    );
    children.forEach(collect);
  };
  for (const [, { type, part }] of [...links, ...(await office.linksOf(""))])
    if (STORES.includes(type))
      await office.read(part, { [ROOT]: collect }, true);

  return (node) => {
    const control = child(node, "sdtPr");
    const path = attribute(child(control, "dataBinding"), "xpath");
    if (!path) return true;
    const value = values.get(
      path
        .replace(/\[\d+\]/g, "")
        .split(/[/:]/)
        .at(-1),
    );
    if (child(control, "showingPlcHdr")) return value === "";
    const box = child(control, "checkbox");
    if (box && value)
      return isTrue(value) === (switchAt(box, "checked") ?? false);
    const text = descendants(node, "t")
      .map((one) => one.text)
      .join("");
    const date = attribute(child(control, "date"), "fullDate")?.slice(0, 10);
    return (
      value === withoutSpaces(text) || Boolean(date && value?.startsWith(date))
    );
  };
}
