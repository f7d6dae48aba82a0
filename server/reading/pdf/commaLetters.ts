import type { OpenPage } from "./pdfium";

const WITH_CEDILLA: Record<string, string> = { ș: "ş", ț: "ţ", Ș: "Ş", Ț: "Ţ" };

/**
 * PDFium draws a value that has no stored appearance through Windows' code pages, and leaves out
 * ș and ț, which they lack. This spells them ş and ţ, in memory only, before the fields are set up.
 */
export function respellCommaLetters({ lib, form, page }: OpenPage): void {
  const { pdfium } = lib;
  for (let index = lib.FPDFPage_GetAnnotCount(page); index-- > 0; ) {
    const field = lib.FPDFPage_GetAnnot(page, index);
    const bytes = lib.FPDFAnnot_GetFormFieldValue(form, field, 0, 0);
    const buffer = bytes > 0 ? pdfium.wasmExports.malloc(bytes) : 0;
    if (buffer) {
      lib.FPDFAnnot_GetFormFieldValue(form, field, buffer, bytes);
      const value = pdfium.UTF16ToString(buffer);
      const respelt = value.replace(
        /[șțȘȚ]/g,
        (letter) => WITH_CEDILLA[letter] ?? letter,
      );
      if (respelt !== value) {
        pdfium.stringToUTF16(respelt, buffer, bytes);
        lib.EPDFAnnot_SetFormFieldValue(form, field, buffer);
      }
      pdfium.wasmExports.free(buffer);
    }
    lib.FPDFPage_CloseAnnot(field);
  }
}
