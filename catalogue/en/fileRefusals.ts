import { MAX_PDF_PAGES } from "@bidcheck/contract";

const ONLY = "Only PDF, DOCX, XLSX, JPG and PNG files are accepted.";

export const fileRefusals = {
  signed_envelope: `${ONLY} Send the document inside the signed file.`,
  other_document: `${ONLY} Save it as DOCX.`,
  other_spreadsheet: `${ONLY} Save it as XLSX.`,
  archive: `${ONLY} Unpack it and send the files inside.`,
  heic_photo: `${ONLY} Save the photo as JPG.`,
  other_type: `${ONLY} Save it as one of these.`,
  encrypted:
    "This file is locked with a password. Save a copy without the password and send that.",
  damaged:
    "This file is damaged or incomplete. Open it, save it again and send the new copy.",
  unzipped_too_large:
    "This file holds too much text or too many cells. Split it into smaller files.",
  too_many_pages: `This PDF has more than ${MAX_PDF_PAGES} pages. Split it into smaller files.`,
} as const;
