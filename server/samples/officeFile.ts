import { ACCEPTED_TYPES } from "@bidcheck/contract";
import { strToU8, type Zippable, zipSync } from "fflate";

export const SCHEMAS = "http://schemas.openxmlformats.org";
export const LINK_SCHEMA = `${SCHEMAS}/officeDocument/2006/relationships`;

const MAIN_PARTS = { docx: "word/document.xml", xlsx: "xl/workbook.xml" };

export function escapeXml(text: string): string {
  return text.replace(/[<>&"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** Each link's id is the letters and digits of its target. */
export function linksXml(links: [type: string, target: string][]): string {
  const list = links.map(
    ([type, target]) =>
      `<Relationship Id="${target.replace(/\W/g, "")}" Type="${LINK_SCHEMA}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${list.join("")}</Relationships>`;
}

/** `parts` go by path, and a part's kind is the letters that its name starts with. */
export function zipOfficeFile(
  kind: keyof typeof MAIN_PARTS,
  parts: Record<string, string | Uint8Array>,
): Buffer {
  const main = MAIN_PARTS[kind];
  const family = ACCEPTED_TYPES[kind]?.replace(/\.\w+$/, "");
  const types = Object.keys(parts).flatMap((path) => {
    const partKind = /\/([a-zA-Z]+)\d*\.xml$/.exec(path)?.[1];
    const type =
      path === main ? `${ACCEPTED_TYPES[kind]}.main` : `${family}.${partKind}`;
    return partKind
      ? `<Override PartName="/${path}" ContentType="${type}+xml"/>`
      : [];
  });
  // The list of types comes last, where LibreOffice puts it.
  const all = {
    ...parts,
    "_rels/.rels": linksXml([["officeDocument", main]]),
    "[Content_Types].xml": `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${types.join("")}</Types>`,
  };
  const entries: Zippable = {};
  for (const [path, content] of Object.entries<string | Uint8Array>(all))
    entries[path] = typeof content === "string" ? strToU8(content) : content;
  return Buffer.from(zipSync(entries, { level: 1 }));
}
