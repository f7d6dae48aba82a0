import type { Readable } from "node:stream";
import { type DocumentRole, documentRoleSchema } from "@bidcheck/contract";
import type { MultipartFile } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import * as z from "zod";
import { ApiError, invalidField, unavailable } from "../infra/errors";
import { hangUpOf } from "../infra/http/hangUp";

export interface UploadForm {
  fileName: string;
  /** More files follow for the same request. */
  more: boolean;
  role: DocumentRole;
  sizeBytes: number;
}

const FORM_OVERHEAD_BYTES = 64 * 1024;
export const MAX_NAME_LENGTH = 255;
// Control characters, and the direction overrides that disguise an extension.
const UNPRINTABLE = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** For the OpenAPI document. The form itself is read as a stream. */
export const UPLOAD_DESCRIPTION =
  "multipart/form-data: optional `fileName`, a bidder's `more` or the provider's `role`, then `file`.";

function tooLarge(maxBytes: number): ApiError {
  return new ApiError(
    "file_too_large",
    `The file is larger than ${maxBytes / 1024 / 1024} MB.`,
    { detail: "too_many_bytes" },
  );
}

export function refuseDeclaredOversize(
  request: FastifyRequest,
  maxBytes: number,
): void {
  if (
    Number(request.headers["content-length"]) >
    maxBytes + FORM_OVERHEAD_BYTES
  )
    throw tooLarge(maxBytes);
}

export function printable(name: string): string {
  return name.replace(UNPRINTABLE, "").normalize().trim();
}

function cleanName(given: string): string {
  const name = printable(given);
  if (name.length > MAX_NAME_LENGTH)
    throw invalidField(
      "fileName",
      `Must be at most ${MAX_NAME_LENGTH} characters`,
    );
  return name || "document";
}

async function storePart(
  { file }: MultipartFile,
  maxBytes: number,
  store: (content: Readable) => Promise<void>,
): Promise<number> {
  // Left alone, the parser cuts an oversized file and reports success.
  file.once("limit", () => file.destroy(tooLarge(maxBytes)));
  try {
    await store(file);
  } catch (error) {
    if (file.truncated) throw tooLarge(maxBytes);
    // A failing store breaks off the file too, so the file is at fault only if the store says so.
    if (file.errored && [error, (error as Error).cause].includes(file.errored))
      throw file.errored;
    throw error instanceof ApiError ? error : unavailable(error);
  }
  if (file.truncated) throw tooLarge(maxBytes);
  return file.bytesRead;
}

export async function readUploadForm(
  request: FastifyRequest,
  maxBytes: number,
  store: (content: Readable) => Promise<void>,
): Promise<UploadForm> {
  // The parser would wait for ever on a connection that closed before it began.
  hangUpOf(request).throwIfAborted();
  const fields = new Map<string, string>();
  let received: { partName: string; sizeBytes: number } | undefined;
  try {
    for await (const part of request.parts({
      limits: { fileSize: maxBytes, fields: 10, fieldSize: 4096 },
    })) {
      if (part.type === "field") {
        fields.set(part.fieldname, String(part.value));
      } else if (received) {
        throw invalidField("file", "Send one file a call");
      } else {
        received = {
          partName: part.filename ?? "",
          sizeBytes: await storePart(part, maxBytes, store),
        };
      }
    }
  } catch (error) {
    // Browsers read no answer until they have sent everything.
    request.raw.unpipe().resume();
    throw error instanceof ApiError
      ? error
      : invalidField("file", "Send it whole, as multipart/form-data");
  }

  if (!received) throw invalidField("file", "Is missing");
  if (received.sizeBytes === 0)
    throw new ApiError("empty_file", "The file is empty.");
  const more = z.stringbool().safeParse(fields.get("more")?.trim() || "false");
  if (!more.success) throw invalidField("more", "Must be true or false");
  const role = documentRoleSchema.safeParse(
    fields.get("role")?.trim().toLowerCase() || "bid",
  );
  if (!role.success) throw invalidField("role", "Must be bid or tender");
  return {
    role: role.data,
    fileName: cleanName(fields.get("fileName") || received.partName),
    more: more.data,
    sizeBytes: received.sizeBytes,
  };
}
