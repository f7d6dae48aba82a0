import type { Rect } from "../quotes/page";
import { rectAt } from "./pageWords";
import { type OpenPage, type Pdfium, WITH_ANNOTATIONS } from "./pdfium";

const FIELD = 20;
/** Text boxes, stamps and fields. */
const WITH_TEXT = [3, 13, FIELD];
/** Check boxes and radio buttons. */
const TICK_FIELDS = [2, 3];
const HIDDEN = 0x02;
const NOT_ON_SCREEN = 0x20;

export interface TickField {
  /** In the page's own space. */
  rect: Rect;
  isTicked: boolean;
}

/** Flattening removes a page's fields, and the page may be read again. Each document has its own PDFium. */
const flattenedTicks = new WeakMap<Pdfium, Map<number, TickField[]>>();

/** Merges what was typed in with the page's own content, in memory only. */
function flatten(open: OpenPage): void {
  const { lib, page, scratch } = open;
  // Drawing gives an appearance to the text boxes that lack one.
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

/** Hands over the page with its filled-in values as text, and its tick fields beside it. */
export function withFormAsText<T>(
  open: OpenPage,
  use: (open: OpenPage, ticks: TickField[]) => T,
): T {
  const { lib, form, scratch } = open;
  const flattened = flattenedTicks.get(lib) ?? new Map<number, TickField[]>();
  const known = flattened.get(open.index);
  if (known) return use(open, known);

  const ticks: TickField[] = [];
  let isFilledIn = false;
  for (let index = lib.FPDFPage_GetAnnotCount(open.page); index-- > 0; ) {
    const annotation = lib.FPDFPage_GetAnnot(open.page, index);
    const subtype = lib.FPDFAnnot_GetSubtype(annotation);
    isFilledIn ||= WITH_TEXT.includes(subtype);
    const isShown = !(
      lib.FPDFAnnot_GetFlags(annotation) &
      (HIDDEN | NOT_ON_SCREEN)
    );
    const isTick =
      subtype === FIELD &&
      TICK_FIELDS.includes(lib.FPDFAnnot_GetFormFieldType(form, annotation));
    if (isShown && isTick) {
      lib.FPDFAnnot_GetRect(annotation, scratch);
      // A file may name any two opposite corners.
      const { left, top, right, bottom } = rectAt(open);
      ticks.push({
        rect: {
          left: Math.min(left, right),
          top: Math.max(top, bottom),
          right: Math.max(left, right),
          bottom: Math.min(top, bottom),
        },
        isTicked: lib.FPDFAnnot_IsChecked(form, annotation),
      });
    }
    // A tick is drawn with a digit or a letter of a symbol font, which is no text.
    if (isTick || !isShown) lib.FPDFAnnot_SetFlags(annotation, HIDDEN);
    lib.FPDFPage_CloseAnnot(annotation);
  }
  if (!isFilledIn) return use(open, []);

  flatten(open);
  flattenedTicks.set(lib, flattened.set(open.index, ticks));
  const page = lib.FPDF_LoadPage(open.document, open.index);
  const value = use({ ...open, page }, ticks);
  lib.FPDF_ClosePage(page);
  return value;
}
