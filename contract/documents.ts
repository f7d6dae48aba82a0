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

const ADVICE: readonly [extensions: string[], advice: string][] = [
  [["p7s", "p7m"], "Send the PDF inside the signed file."],
  [["doc", "rtf", "odt"], "Save it as DOCX."],
  [["xls", "ods", "csv"], "Save it as XLSX."],
  [["zip", "rar", "7z"], "Unpack it and send the files inside."],
  [["heic", "heif"], "Save the photo as JPG."],
];

export function extensionOf(fileName: string): string {
  return /\.([^.]+)$/.exec(fileName.trim())?.[1]?.toLowerCase() ?? "";
}

/** Why a file is refused and what to do about it, given what it seems to be, best guess first. */
export function unsupportedTypeMessage(...extensions: string[]): string {
  const advice = extensions
    .map((extension) => ADVICE.find(([known]) => known.includes(extension)))
    .find(Boolean)?.[1];
  return `Only PDF, DOCX, XLSX, JPG and PNG files are accepted. ${advice ?? "Save it as one of these."}`;
}

export const documentRequestSchema = z.object({
  id: idSchema,
  label: z.string(),
  note: z.string(),
  fulfilled: z.boolean(),
  /** The check is waiting for it. One that was closed is neither open nor fulfilled. */
  open: z.boolean(),
  requestedAt: instantSchema,
});
export type DocumentRequest = z.infer<typeof documentRequestSchema>;

/** Why the reviewer may be unable to open a file. */
export const fileProblemSchema = z.enum(["locked", "damaged"]);
export type FileProblem = z.infer<typeof fileProblemSchema>;

export const documentSchema = z.object({
  id: idSchema,
  requestId: idSchema.nullable(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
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
