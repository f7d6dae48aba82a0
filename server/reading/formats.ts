import { ACCEPTED_TYPES, PDF_TYPE } from "@bidcheck/contract";
import { type Reader, unreadable } from "./reader";

/** Imported on demand, so that a new worker loads only what it needs. */
export async function readerFor(mimeType: string): Promise<Reader> {
  if (mimeType === PDF_TYPE) return (await import("./pdf/reader")).readPdf;
  if (mimeType.startsWith("image/"))
    return (await import("./picture/reader")).readPicture;
  if (mimeType === ACCEPTED_TYPES.docx)
    return (await import("./docx/reader")).readDocx;
  if (mimeType === ACCEPTED_TYPES.xlsx)
    return (await import("./xlsx/reader")).readXlsx;
  return async () => unreadable();
}
