import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { Pdfium } from "./pdfium";

/** With the widths of Arial, Times and Courier, and with Romanian and Cyrillic letters. */
const FAMILIES = ["Arimo", "Tinos", "Cousine"];
const STYLES = ["400Regular", "700Bold", "400Regular_Italic", "700Bold_Italic"];
const FACES = FAMILIES.flatMap((family) =>
  STYLES.map((style) => ({
    family,
    file: `@expo-google-fonts/${family.toLowerCase()}/${style}/${family}_${style}.ttf`,
  })),
);

const FIXED_PITCH = 0x01;
const SERIF = 0x10;
const SYMBOL_CHARSET = 2;
const MIN_BOLD_WEIGHT = 600;
/** Windows' numbers for Western, Cyrillic and Central European text. */
const CHARSETS = [0, 204, 238];

const LISTED_NAME = "Arial";

const loaded = new Map<string, Buffer>();

function bytesOf(file: string): Buffer {
  const bytes =
    loaded.get(file) ??
    readFileSync(createRequire(import.meta.url).resolve(file));
  loaded.set(file, bytes);
  return bytes;
}

function familyFor(name: string, traits: number): number {
  if (/arial|helvetica|sans(?!.?mono)|calibri|verdana|tahoma/i.test(name))
    return 0;
  if (traits & FIXED_PITCH || /courier|mono/i.test(name)) return 2;
  return traits & SERIF || /times|cambria|georgia|serif/i.test(name) ? 1 : 0;
}

/** Gives PDFium fonts for those that a file does not embed. Its own lack most of our letters. */
export function installFonts(lib: Pdfium): void {
  const { pdfium } = lib;
  // A font's handle is its place in FACES, from 1.
  const choose = (
    _: number,
    weight: number,
    italic: number,
    charset: number,
    traits: number,
    namePointer: number,
  ): number => {
    if (charset === SYMBOL_CHARSET) return 0;
    const name = pdfium.UTF8ToString(namePointer);
    const isBold = weight >= MIN_BOLD_WEIGHT || /bold/i.test(name);
    const isItalic = italic !== 0 || /italic|oblique/i.test(name);
    const style = Number(isBold) + 2 * Number(isItalic);
    return 1 + familyFor(name, traits) * STYLES.length + style;
  };
  const copy = (
    _: number,
    font: number,
    table: number,
    target: number,
    size: number,
  ): number => {
    const face = FACES[font - 1];
    if (!face || table !== 0) return 0;
    const bytes = bytesOf(face.file);
    if (target && size >= bytes.length) pdfium.HEAPU8.set(bytes, target);
    return bytes.length;
  };
  const list = (_: number, mapper: number): void => {
    const name = pdfium.wasmExports.malloc(LISTED_NAME.length + 1);
    pdfium.stringToUTF8(LISTED_NAME, name, LISTED_NAME.length + 1);
    for (const charset of CHARSETS)
      lib.FPDF_AddInstalledFont(mapper, name, charset);
  };

  // FPDF_SYSFONTINFO: version, Release, EnumFonts, MapFont, GetFont, GetFontData, and three more.
  const fields = Uint32Array.of(
    1,
    0,
    pdfium.addFunction(list, "vii"),
    pdfium.addFunction(choose, "iiiiiiii"),
    0,
    pdfium.addFunction(copy, "iiiiii"),
    0,
    0,
    0,
  );
  const info = pdfium.wasmExports.malloc(fields.byteLength);
  pdfium.HEAPU8.set(new Uint8Array(fields.buffer), info);
  lib.FPDF_SetSystemFontInfo(info);
}
