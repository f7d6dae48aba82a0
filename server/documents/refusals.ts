import { english } from "@bidcheck/catalogue/en";
import {
  type FileRefusal,
  MAX_PDF_PAGES,
  MAX_UNZIPPED_BYTES,
} from "@bidcheck/contract";
import { ApiError } from "../infra/errors";

const MESSAGES: Record<FileRefusal, string> = {
  ...english.fileRefusals,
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
