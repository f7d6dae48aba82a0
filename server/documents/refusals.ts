import { english } from "@bidcheck/catalogue/en";
import {
  type FileRefusal,
  MAX_ENVELOPE_LAYERS,
  MAX_PDF_PAGES,
  MAX_SIGNERS_PER_LAYER,
  MAX_UNZIPPED_BYTES,
} from "@bidcheck/contract";
import { ApiError } from "../infra/errors";
import type { EnvelopeFault } from "../reading/envelope/unwrap";

const MESSAGES: Record<FileRefusal, string> = {
  ...english.fileRefusals,
  encrypted:
    "The file is locked with a password. Save a copy without the password.",
  damaged: "The file is damaged or incomplete. Open it and save it again.",
  unzipped_too_large: `The file's text and cells unzip to more than ${MAX_UNZIPPED_BYTES / 2 ** 20} MB. Split it.`,
  too_many_pages: `The PDF has more than ${MAX_PDF_PAGES} pages. Split it.`,
};

type EnvelopeRefusal = EnvelopeFault | FileRefusal;

const ENVELOPE_FAULTS: Record<EnvelopeFault, string> = {
  no_document:
    "The signed envelope holds a signature and no document. Attach the document that came with it.",
  damaged: "The signed envelope is damaged or incomplete. Download it again.",
  encrypted:
    "The envelope is encrypted, and only its recipient can open it. Attach a decrypted copy.",
  too_many_layers: `The signed envelope has more than ${MAX_ENVELOPE_LAYERS} layers. Attach the document inside it.`,
  too_many_parts: `The signed envelope holds more than ${MAX_SIGNERS_PER_LAYER} signatures, or too much beside its document. Attach the document inside it.`,
};

const CONTENTS: Record<FileRefusal, string> = {
  signed_envelope: "another envelope",
  other_document: "a document in another format",
  other_spreadsheet: "a spreadsheet in another format",
  archive: "an archive",
  heic_photo: "a HEIC photo",
  other_type: "a file of another type",
  encrypted: "a locked file",
  damaged: "a damaged file",
  unzipped_too_large: "too large a file",
  too_many_pages: "too long a PDF",
};

function refuse(detail: EnvelopeRefusal, message: string): ApiError {
  const isSize = detail === "unzipped_too_large" || detail === "too_many_pages";
  return new ApiError(isSize ? "file_too_large" : "unsupported_type", message, {
    detail,
  });
}

export function refuseFile(detail: FileRefusal): ApiError {
  return refuse(detail, MESSAGES[detail]);
}

export function refuseEnvelope(detail: EnvelopeFault): ApiError {
  return refuse(detail, ENVELOPE_FAULTS[detail]);
}

export function refuseEnvelopeContent(detail: FileRefusal): ApiError {
  return refuse(
    detail,
    `The signed envelope holds ${CONTENTS[detail]}. ${MESSAGES[detail]}`,
  );
}
