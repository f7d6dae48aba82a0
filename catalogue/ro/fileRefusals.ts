import { MAX_PDF_PAGES } from "@bidcheck/contract";
import type { Translation } from "../compile";
import type * as en from "../en/fileRefusals";

export const fileRefusals: Translation<typeof en.fileRefusals> = {
  signed_envelope:
    "Se acceptă doar fișiere PDF, DOCX, XLSX, JPG și PNG. Trimiteți PDF-ul din interiorul fișierului semnat.",
  other_document:
    "Se acceptă doar fișiere PDF, DOCX, XLSX, JPG și PNG. Salvați documentul ca DOCX.",
  other_spreadsheet:
    "Se acceptă doar fișiere PDF, DOCX, XLSX, JPG și PNG. Salvați tabelul ca XLSX.",
  archive:
    "Se acceptă doar fișiere PDF, DOCX, XLSX, JPG și PNG. Extrageți fișierele din arhivă și trimiteți-le.",
  heic_photo:
    "Se acceptă doar fișiere PDF, DOCX, XLSX, JPG și PNG. Salvați fotografia ca JPG.",
  other_type:
    "Se acceptă doar fișiere PDF, DOCX, XLSX, JPG și PNG. Salvați fișierul într-unul dintre aceste formate.",
  encrypted:
    "Fișierul este protejat cu parolă. Salvați o copie fără parolă și trimiteți-o.",
  damaged:
    "Fișierul este deteriorat sau incomplet. Deschideți-l, salvați-l din nou și trimiteți noua copie.",
  unzipped_too_large:
    "Fișierul conține prea mult text sau prea multe celule. Împărțiți-l în fișiere mai mici.",
  too_many_pages: `Acest PDF are peste ${MAX_PDF_PAGES} de pagini. Împărțiți-l în fișiere mai mici.`,
};
