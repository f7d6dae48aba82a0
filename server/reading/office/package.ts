// The ZIP around a DOCX or XLSX, read by its central directory.
import { posix } from "node:path";
import { Readable } from "node:stream";
import { crc32 } from "node:zlib";
import { MAX_UNZIPPED_BYTES } from "@bidcheck/contract";
import yauzl, { type Entry } from "yauzl";
import type { FileInPieces } from "../../infra/workers/scratchFile";
import { attribute, parseXml, type XmlHandlers } from "./xml";

/** Of text in a whole file. */
export const MAX_CHARACTERS = 30_000_000;
const MAX_ENTRIES = 20_000;
const PIECE_BYTES = 256 * 1024;
const END_RECORD = "PK\x05\x06";
const END_RECORD_BYTES = 22;
const END_RECORD_WITHIN = END_RECORD_BYTES + 0xffff;

export class TooLarge extends Error {}

export interface Link {
  /** The last word of the relationship's type, such as "styles". */
  type: string;
  part: string;
}

export interface OfficePackage {
  has(part: string): boolean;
  /** Throws unless every part that holds XML matches its checksum. */
  verify(): Promise<void>;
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

/** Portals add a byte or a line to downloads. Word ignores that, and yauzl does not. */
function lengthOfZip(file: FileInPieces): number {
  const start = Math.max(0, file.length - END_RECORD_WITHIN);
  const tail = Buffer.from(file.read(start, file.length - start));
  const at = tail.lastIndexOf(END_RECORD, -END_RECORD_BYTES);
  if (at < 0 || tail.length < END_RECORD_BYTES) return file.length;
  // No checksum covers the number of entries, but it is written twice.
  if (tail.readUInt16LE(at + 10) < tail.readUInt16LE(at + 8))
    throw new Error("Entries are missing");
  const commentBytes = tail.readUInt16LE(at + END_RECORD_BYTES - 2);
  return Math.min(file.length, start + at + END_RECORD_BYTES + commentBytes);
}

function openZip(given: Uint8Array | FileInPieces): Promise<yauzl.ZipFile> {
  const file: FileInPieces =
    "read" in given
      ? given
      : {
          length: given.length,
          read: (at, length) => given.subarray(at, at + length),
        };
  const reader = new (class extends yauzl.RandomAccessReader {
    override _readStreamForRange(start: number, end: number): Readable {
      return Readable.from(piecesOf(file, start, end), { objectMode: false });
    }
  })();
  return yauzl.fromRandomAccessReaderPromise(reader, lengthOfZip(file), {
    autoClose: false,
    lazyEntries: true,
    decodeStrings: false,
  });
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

function sizeOf({ uncompressedSize, compressedSize }: Entry): number {
  return Math.max(uncompressedSize, compressedSize);
}

/** Throws at the end if the checksum is wrong, which yauzl does not look at. */
async function* contentOf(
  zip: yauzl.ZipFile,
  entry: Entry,
): AsyncGenerator<Uint8Array> {
  let checksum = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error("The checksum is wrong");
}

/** Pictures are never unzipped. An entry that is larger than it says fails as soon as that shows. */
export async function openPackage(
  file: Uint8Array | FileInPieces,
): Promise<OfficePackage> {
  const zip = await openZip(file);
  allowance(MAX_ENTRIES)(zip.entryCount);
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) {
    const name = partName(entry.fileNameRaw.toString());
    // No checksum covers a name, and a part under a damaged one would read as empty.
    const { fileName } = await zip.readLocalFileHeaderPromise(entry);
    if (name !== partName(fileName.toString()))
      throw new Error("An entry has two names");
    entries.set(name, entry);
  }
  const xmlEntries = [...entries].flatMap(([name, entry]) =>
    /\.(?:xml|rels|vml)$/.test(name) ? entry : [],
  );
  const declare = allowance(MAX_UNZIPPED_BYTES);
  for (const entry of xmlEntries) declare(sizeOf(entry));

  // A part may have any name, and be referred to many times.
  const unzip = allowance(MAX_UNZIPPED_BYTES);
  const read: OfficePackage["read"] = async (part, handlers, lenient) => {
    const entry = entries.get(part ?? "");
    if (!entry || !(entry.uncompressedSize || entry.crc32)) return;
    unzip(Math.max(sizeOf(entry), 4_096));
    await parseXml(contentOf(zip, entry), handlers, lenient);
  };

  return {
    has: (part) => entries.has(part),
    async verify() {
      for (const entry of xmlEntries)
        for await (const _ of contentOf(zip, entry));
    },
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
