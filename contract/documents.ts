import * as z from "zod";
import { idSchema, instantSchema } from "./common";
import { type RemovalReason, removalReasonSchema } from "./errors";

export const PDF_TYPE = "application/pdf";

/** The accepted file types, by extension. */
export const ACCEPTED_TYPES: Readonly<Record<string, string>> = {
  pdf: PDF_TYPE,
  docx: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  jpg: "image/jpeg",
  jpeg: "image/jpeg",
  png: "image/png",
};

/** The `detail` of an `unsupported_type` or `file_too_large` answer to an upload. */
export type FileRefusal =
  | "signed_envelope"
  | "other_document"
  | "other_spreadsheet"
  | "archive"
  | "heic_photo"
  | "other_type"
  | "encrypted"
  | "damaged"
  | "unzipped_too_large"
  | "too_many_pages";

const REFUSED: readonly [extensions: string[], refusal: FileRefusal][] = [
  [["p7s", "p7m"], "signed_envelope"],
  [["doc", "rtf", "odt"], "other_document"],
  [["xls", "ods", "csv"], "other_spreadsheet"],
  [["zip", "rar", "7z"], "archive"],
  [["heic", "heif"], "heic_photo"],
];

export function extensionOf(fileName: string): string {
  return /\.([^.]+)$/.exec(fileName.trim())?.[1]?.toLowerCase() ?? "";
}

/** "Oferta.pdf" for "Oferta.pdf.p7s". Any other name stays as it is. */
export function nameInsideEnvelope(fileName: string): string {
  return fileName.replace(/(\.p7[sm])+$/i, "");
}

/** Why a file is refused, given what it seems to be, best guess first. */
export function refusalOfExtension(...extensions: string[]): FileRefusal {
  const refusal = extensions
    .map((extension) => REFUSED.find(([known]) => known.includes(extension)))
    .find(Boolean)?.[1];
  return refusal ?? "other_type";
}

export const documentRequestSchema = z.object({
  id: idSchema,
  label: z.string(),
  note: z.string(),
  fulfilled: z.boolean(),
  /** The check is waiting for it. */
  open: z.boolean(),
  /** It never opens again. It can be fulfilled too, if it was closed afterwards. */
  closed: z.boolean(),
  requestedAt: instantSchema,
});
export type DocumentRequest = z.infer<typeof documentRequestSchema>;

/** Why the reviewer may be unable to open a file. */
export const fileProblemSchema = z.enum(["locked", "damaged"]);
export type FileProblem = z.infer<typeof fileProblemSchema>;

/** Whose paper a file is: the bidder's, or the contracting authority's. */
export const documentRoleSchema = z.enum(["bid", "tender"]);
export type DocumentRole = z.infer<typeof documentRoleSchema>;

/** Each is null where it cannot be told. The certificate itself is not checked. */
const signatureSchema = z.object({
  /** Whom the certificate names. */
  name: z.string().nullable(),
  /** The document has not changed since it was signed. */
  intact: z.boolean().nullable(),
});
export type Signature = z.infer<typeof signatureSchema>;

export const documentSchema = z.object({
  id: idSchema,
  requestId: idSchema.nullable(),
  fileName: z.string(),
  role: documentRoleSchema,
  /** Of a signed envelope, the type of the document inside. The name and size are the envelope's. */
  mimeType: z.string(),
  sizeBytes: z.int(),
  /** 0 where there are no pages to draw, as in a DOCX or XLSX. */
  pageCount: z.int(),
  /** Empty unless it is a signed envelope. */
  signatures: z.array(signatureSchema),
  problem: fileProblemSchema.nullable(),
  uploadedAt: instantSchema,
  deleteAfter: instantSchema,
  deletedAt: instantSchema.nullable(),
  removalReason: removalReasonSchema.nullable(),
});
export type UploadedDocument = z.infer<typeof documentSchema>;

/** Why a file is gone, or null. One past its date counts as gone, also offline and before the daily job. */
export function removalReasonOf(
  file: { removalReason: RemovalReason | null; deleteAfter: Date | string },
  now: Date | number,
): RemovalReason | null {
  const expired = new Date(file.deleteAfter) <= now;
  return file.removalReason ?? (expired ? "retention" : null);
}
