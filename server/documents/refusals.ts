import {
  type FileRefusal,
  MAX_PDF_PAGES,
  MAX_UNZIPPED_BYTES,
} from "@bidcheck/contract";
import { ApiError } from "../infra/errors";

const ONLY = "Only PDF, DOCX, XLSX, JPG and PNG files are accepted.";

const MESSAGES: Record<FileRefusal, string> = {
  signed_envelope: `${ONLY} Send the PDF inside the signed file.`,
  other_document: `${ONLY} Save it as DOCX.`,
  other_spreadsheet: `${ONLY} Save it as XLSX.`,
  archive: `${ONLY} Unpack it and send the files inside.`,
  heic_photo: `${ONLY} Save the photo as JPG.`,
  other_type: `${ONLY} Save it as one of these.`,
  encrypted:
    "The file is locked with a password. Save a copy without the password.",
  damaged: "The file is damaged or incomplete. Open it and save it again.",
  unzipped_too_large: `The file's text and cells unzip to more than ${MAX_UNZIPPED_BYTES / 2 ** 20} MB. Split it.`,
  too_many_pages: `The PDF has more than ${MAX_PDF_PAGES} pages. Split it.`,
};

export function refuseFile(detail: FileRefusal): ApiError {
  const isSize = detail === "unzipped_too_large" || detail === "too_many_pages";
  return new ApiError(
    isSize ? "file_too_large" : "unsupported_type",
    MESSAGES[detail],
    { detail },
  );
}
