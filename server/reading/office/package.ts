// The ZIP around a DOCX or XLSX, read by its central directory.
import { posix } from "node:path";
import { Readable } from "node:stream";
import { MAX_UNZIPPED_BYTES } from "@bidcheck/contract";
import yauzl, { type Entry } from "yauzl";
import type { FileInPieces } from "../../infra/workers/scratchFile";
import { attribute, parseXml, type XmlHandlers } from "./xml";

/** Of text in a whole file. */
export const MAX_CHARACTERS = 30_000_000;
const MAX_ENTRIES = 20_000;
const PIECE_BYTES = 256 * 1024;

export class TooLarge extends Error {}

export interface Link {
  /** The last word of the relationship's type, such as "styles". */
  type: string;
  part: string;
}

export interface OfficePackage {
  has(part: string): boolean;
  /** A part that is missing reads as empty. */
  read(
    part: string | undefined,
    handlers: XmlHandlers,
    lenient?: boolean,
  ): Promise<void>;
  /** The parts that a part refers to, by id. The package's own are those of "". */
  linksOf(part: string): Promise<Map<string, Link>>;
}

/** Counts down what a file may use, and throws once that is spent. */
export function allowance(limit: number): (amount: number) => void {
  let left = limit;
  return (amount) => {
    left -= amount;
    if (left < 0) throw new TooLarge("The file is too large to read");
  };
}

export function* piecesOf(
  file: FileInPieces,
  start = 0,
  end = file.length,
): Generator<Uint8Array> {
  for (let at = start; at < Math.min(end, file.length); at += PIECE_BYTES)
    yield file.read(at, Math.min(PIECE_BYTES, end - at, file.length - at));
}

function openZip(file: Uint8Array | FileInPieces): Promise<yauzl.ZipFile> {
  const options = { autoClose: false, lazyEntries: true, decodeStrings: false };
  if (!("read" in file))
    return yauzl.fromBufferPromise(
      Buffer.from(file.buffer, file.byteOffset, file.length),
      options,
    );
  const reader = new (class extends yauzl.RandomAccessReader {
    override _readStreamForRange(start: number, end: number): Readable {
      return Readable.from(piecesOf(file, start, end), { objectMode: false });
    }
  })();
  return yauzl.fromRandomAccessReaderPromise(reader, file.length, options);
}

/** Names ignore case, and some programs write them with backslashes. */
export function partName(path: string): string {
  return posix.join("/", path.replaceAll("\\", "/")).toLowerCase();
}

export function partOfType(
  links: Map<string, Link>,
  type: string,
): string | undefined {
  return [...links.values()].find((link) => link.type === type)?.part;
}

/** The document or workbook itself. */
export async function mainPartOf(office: OfficePackage): Promise<string> {
  const part = partOfType(await office.linksOf(""), "officeDocument");
  if (!part || !office.has(part)) throw new Error("There is no main part");
  return part;
}

/** Pictures are never unzipped. An entry that is larger than it says fails as soon as that shows. */
export async function openPackage(
  file: Uint8Array | FileInPieces,
): Promise<OfficePackage> {
  const zip = await openZip(file);
  allowance(MAX_ENTRIES)(zip.entryCount);
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry())
    entries.set(partName(entry.fileNameRaw.toString()), entry);
  const declare = allowance(MAX_UNZIPPED_BYTES);
  for (const [name, { uncompressedSize }] of entries)
    if (name.endsWith(".xml")) declare(uncompressedSize);

  // A part may have any name, and be referred to many times.
  const unzip = allowance(MAX_UNZIPPED_BYTES);
  const read: OfficePackage["read"] = async (part, handlers, lenient) => {
    const entry = entries.get(part ?? "");
    if (!entry?.uncompressedSize) return;
    unzip(Math.max(entry.uncompressedSize, entry.compressedSize, 4_096));
    await parseXml(await zip.openReadStreamPromise(entry), handlers, lenient);
  };

  return {
    has: (part) => entries.has(part),
    read,
    async linksOf(part) {
      const { dir, base } = posix.parse(part);
      const links = new Map<string, Link>();
      await read(partName(`${dir}/_rels/${base}.rels`), {
        Relationship(node) {
          const target = attribute(node, "Target") ?? "";
          links.set(attribute(node, "Id") ?? "", {
            type: posix.basename(attribute(node, "Type") ?? ""),
            part: partName(/^[/\\]/.test(target) ? target : `${dir}/${target}`),
          });
        },
      });
      return links;
    },
  };
}
