import { MAX_PDF_PAGES } from "@bidcheck/contract";
import type { Topic } from "../words";

const ONLY = "Se acceptă doar fișiere PDF, DOCX, XLSX, JPG și PNG.";

export const fileRefusals: Topic<"fileRefusals"> = {
  signed_envelope: `${ONLY} Trimiteți documentul din interiorul fișierului semnat.`,
  other_document: `${ONLY} Salvați documentul ca DOCX.`,
  other_spreadsheet: `${ONLY} Salvați tabelul ca XLSX.`,
  archive: `${ONLY} Extrageți fișierele din arhivă și trimiteți-le.`,
  heic_photo: `${ONLY} Salvați fotografia ca JPG.`,
  other_type: `${ONLY} Salvați fișierul într-unul dintre aceste formate.`,
  encrypted:
    "Fișierul este protejat cu parolă. Salvați o copie fără parolă și trimiteți-o.",
  damaged:
    "Fișierul este deteriorat sau incomplet. Deschideți-l, salvați-l din nou și trimiteți noua copie.",
  unzipped_too_large:
    "Fișierul conține prea mult text sau prea multe celule. Împărțiți-l în fișiere mai mici.",
  too_many_pages: `Acest PDF are peste ${MAX_PDF_PAGES} de pagini. Împărțiți-l în fișiere mai mici.`,
};
