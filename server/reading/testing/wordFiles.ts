import assert from "node:assert/strict";
import {
  escapeXml,
  LINK_SCHEMA,
  linksXml,
  SCHEMAS,
  zipOfficeFile,
} from "../../samples/officeFile";
import { readDocx } from "../docx/reader";

const NAMESPACES = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${LINK_SCHEMA}"`;

export const run = (text: string, look = ""): string =>
  `<w:r><w:rPr>${look}</w:rPr><w:t xml:space="preserve">${escapeXml(text)}</w:t></w:r>`;

/** Takes plain text, or runs. */
export const paragraph = (content: string, properties = ""): string =>
  `<w:p><w:pPr>${properties}</w:pPr>${content.startsWith("<") ? content : run(content)}</w:p>`;

export const tableRow = (cells: string[], properties = ""): string =>
  `<w:tr><w:trPr>${properties}</w:trPr>${cells.map((cell) => `<w:tc>${paragraph(cell)}</w:tc>`).join("")}</w:tr>`;

/** `parts` go by names such as "styles" and "header1", whose link has the id "header1xml". */
export function writeDocx(
  body: string,
  parts: Record<string, string> = {},
  files: Record<string, Uint8Array> = {},
): Buffer {
  const names = Object.keys(parts);
  return zipOfficeFile("docx", {
    ...files,
    ...Object.fromEntries(
      names.map((name) => [
        `word/${name}.xml`,
        `<w:${name} ${NAMESPACES}>${parts[name]}</w:${name}>`,
      ]),
    ),
    "word/document.xml": `<w:document ${NAMESPACES}><w:body>${body}</w:body></w:document>`,
    "word/_rels/document.xml.rels": linksXml(
      names.map((name) => [name.replace(/\d/, ""), `${name}.xml`]),
    ),
  });
}

export async function expectQuotes(
  file: Uint8Array,
  verified: string[],
  refused: string[] = [],
  unverified: string[] = [],
): Promise<void> {
  const quotes = [...verified, ...refused, ...unverified];
  const document = await readDocx(file, 10_000);
  const locations = await document.locateQuotes(
    quotes.map((quote) => ({ quote, page: 99 })),
    "RO",
  );
  const those = (outcome: string) =>
    quotes.filter((_, at) => locations[at]?.outcome === outcome);
  assert.doesNotMatch(JSON.stringify(locations), /damaged/);
  assert.deepEqual(
    {
      verified: those("found"),
      refused: those("problem"),
      unverified: those("unreadable"),
    },
    { verified, refused, unverified },
  );
}
