import type { PageText, Word } from "../quotes/page";
import { readWords, rectAt } from "./pageWords";
import { type OpenPage, WITH_ANNOTATIONS } from "./pdfium";

const MAX_CHARACTERS = 200_000;
const DIRECTION_SAMPLES = 25;
const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;
/** Typed-in text boxes and form fields. */
const TEXT_ANNOTATIONS = [3, 20];
/** A scan may carry a little real text: a page number, a signature's stamp. */
const MAX_WORDS_ON_A_SCAN = 60;
const MIN_SCAN_COVERAGE = 0.4;
const UNDECODED = /[\p{Cc}\p{Co}\ufffd]/u;

/** The quarter turns clockwise that put most of the page's text upright. */
function uprightRotation({ lib, scratch }: OpenPage, text: number): number {
  const count = lib.FPDFText_CountChars(text);
  const votes = [0, 0, 0, 0];
  const stride = Math.ceil(count / DIRECTION_SAMPLES);
  for (let index = 0; index < count; index += stride) {
    if (lib.FPDFText_IsGenerated(text, index)) continue;
    lib.FPDFText_GetMatrix(text, index, scratch);
    const [a = 1, b = 0] = lib.pdfium.HEAPF32.subarray(scratch / 4);
    const turns = (Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4;
    votes[turns] = (votes[turns] ?? 0) + 1;
  }
  return votes.indexOf(Math.max(...votes));
}

function holdsPicture(open: OpenPage, object: number): boolean {
  const { lib } = open;
  const type = lib.FPDFPageObj_GetType(object);
  if (type !== FORM_OBJECT) return type === IMAGE_OBJECT;
  return Array.from({ length: lib.FPDFFormObj_CountObjects(object) }).some(
    (_, index) => holdsPicture(open, lib.FPDFFormObj_GetObject(object, index)),
  );
}

function pictureArea(open: OpenPage): number {
  const { lib, page, scratch } = open;
  let area = 0;
  for (let index = lib.FPDFPage_CountObjects(page); index-- > 0; ) {
    const object = lib.FPDFPage_GetObject(page, index);
    if (!holdsPicture(open, object)) continue;
    lib.FPDFPageObj_GetBounds(
      object,
      scratch,
      scratch + 12,
      scratch + 8,
      scratch + 4,
    );
    const { left, top, right, bottom } = rectAt(open);
    area += (right - left) * (top - bottom);
  }
  return area;
}

/** Whether the page shows writing that is not in its text: a scan, outlines, a broken font. */
function hidesText(open: OpenPage, words: Word[], pageArea: number): boolean {
  if (words.length === 0) return open.lib.FPDFPage_CountObjects(open.page) > 0;
  const undecoded = words.filter(
    (word) => word.text.length > 1 && UNDECODED.test(word.text),
  );
  if (undecoded.length > words.length / 4) return true;
  return (
    words.length <= MAX_WORDS_ON_A_SCAN &&
    pictureArea(open) >= pageArea * MIN_SCAN_COVERAGE
  );
}

function readContent(open: OpenPage): PageText | null {
  const { lib, page } = open;
  const shownRotation = lib.FPDFPage_GetRotation(page);
  let text = lib.FPDFText_LoadPage(page);
  const rotation = uprightRotation(open, text);
  if (rotation !== shownRotation) {
    // PDFium orders the words of a line as they are shown, so it must see them upright.
    lib.FPDFText_ClosePage(text);
    lib.FPDFPage_SetRotation(page, rotation);
    text = lib.FPDFText_LoadPage(page);
  }
  const width = lib.FPDF_GetPageWidthF(page);
  const height = lib.FPDF_GetPageHeightF(page);
  const isShown = (word: Word): boolean =>
    word.right > 0 && word.left < width && word.bottom > 0 && word.top < height;
  const words =
    lib.FPDFText_CountChars(text) > MAX_CHARACTERS
      ? null
      : readWords(open, text, rotation).filter(isShown);
  lib.FPDFText_ClosePage(text);
  lib.FPDFPage_SetRotation(page, shownRotation);

  return (
    words && {
      words,
      width,
      height,
      turns: (shownRotation - rotation + 4) % 4,
      hidesText: hidesText(open, words, width * height),
    }
  );
}

function isFilledIn({ lib, page }: OpenPage): boolean {
  return Array.from({ length: lib.FPDFPage_GetAnnotCount(page) }).some(
    (_, index) => {
      const annotation = lib.FPDFPage_GetAnnot(page, index);
      const subtype = lib.FPDFAnnot_GetSubtype(annotation);
      lib.FPDFPage_CloseAnnot(annotation);
      return TEXT_ANNOTATIONS.includes(subtype);
    },
  );
}

/** Merges what was typed into a form with the page's own content, in memory only. */
function flatten(open: OpenPage): void {
  const { lib, page, scratch } = open;
  // Drawing gives an appearance to the fields that lack one.
  const bitmap = lib.FPDFBitmap_Create(1, 1, 0);
  lib.FPDF_RenderPageBitmap(bitmap, page, 0, 0, 1, 1, 0, WITH_ANNOTATIONS);
  lib.FPDFBitmap_Destroy(bitmap);
  // Flattening overlooks a page size that is inherited.
  lib.FPDF_GetPageBoundingBox(page, scratch);
  const { left, top, right, bottom } = rectAt(open);
  lib.FPDFPage_SetMediaBox(page, left, bottom, right, top);
  lib.FPDFPage_SetCropBox(page, left, bottom, right, top);
  lib.FPDFPage_Flatten(page, 0);
}

/** Null for a page with more text than any real one. */
export function readPageText(open: OpenPage): PageText | null {
  if (!isFilledIn(open)) return readContent(open);
  flatten(open);
  const page = open.lib.FPDF_LoadPage(open.document, open.index);
  const text = readContent({ ...open, page });
  open.lib.FPDF_ClosePage(page);
  return text;
}
