// A backup is one line of JSON, then frames: two lengths, a label, and a payload sealed under a key
// that comes from the master key and that line. Each seal covers the frame's number and label,
// and the last frame is an end mark, so a change, a gap or a cut cannot pass unnoticed.
import { type FileHandle, open, rename, rm } from "node:fs/promises";
import * as z from "zod";
import { seal, unseal } from "../infra/crypto/cipher";
import type { Keyring } from "../infra/crypto/keyring";
import { OperatorError } from "../infra/errors";
import { markerSchema, requireMasterKey } from "../infra/installation";

const FORMAT = 1;
const MAX_HEAD_BYTES = 4096;
const LENGTHS_BYTES = 6;
const MAX_PAYLOAD_BYTES = 256 * 1024 * 1024;

const formatSchema = z.object({ bidcheckBackup: z.int().min(FORMAT) });
const headSchema = z.object({
  version: z.string(),
  /** The migration level of its rows. */
  schema: z.int(),
  createdAt: z.iso.datetime(),
  installation: markerSchema,
});
export type Head = z.infer<typeof headSchema>;

/** `rows` holds a JSON list for the table `name`. `data` continues the `object` before it. */
type Kind = "rows" | "object" | "data" | "end";

export type AddFrame = (
  kind: Kind,
  name: string,
  payload?: string | Uint8Array,
) => Promise<void>;

export interface Frame {
  kind: Kind;
  name: string;
  read(): Promise<Buffer>;
}

export interface Archive {
  head: Head;
  frames(): AsyncGenerator<Frame>;
}

function keyOf(keyring: Keyring, headLine: string): Buffer {
  return Buffer.from(keyring.hash("backup", headLine), "base64url");
}

/** The file appears whole or not at all. */
export async function writeArchive<T>(
  path: string,
  keyring: Keyring,
  head: Head,
  fill: (add: AddFrame) => Promise<T>,
): Promise<T> {
  const headLine = `${JSON.stringify({ bidcheckBackup: FORMAT, ...head })}\n`;
  const key = keyOf(keyring, headLine);
  const unfinished = `${path}.part`;
  const file = await open(unfinished, "wx", 0o600);
  let number = 0;
  const add: AddFrame = async (kind, name, payload = "") => {
    const label = Buffer.from(`${kind} ${name}`);
    const sealed = seal(key, `${number++} ${label}`, payload);
    const lengths = Buffer.alloc(LENGTHS_BYTES);
    lengths.writeUInt16BE(label.length);
    lengths.writeUInt32BE(sealed.length, 2);
    await file.writeFile(Buffer.concat([lengths, label, sealed]));
  };
  try {
    await file.writeFile(headLine);
    const result = await fill(add);
    await add("end", "");
    await file.sync();
    await rename(unfinished, path);
    return result;
  } finally {
    await file.close();
    await rm(unfinished, { force: true });
  }
}

function damaged(): OperatorError {
  return new OperatorError("The backup is damaged or cut short.");
}

async function readAt(
  file: FileHandle,
  position: number,
  length: number,
): Promise<Buffer> {
  if (length > MAX_PAYLOAD_BYTES) throw damaged();
  const { buffer, bytesRead } = await file.read(
    Buffer.allocUnsafe(length),
    0,
    length,
    position,
  );
  if (bytesRead < length) throw damaged();
  return buffer;
}

async function* readFrames(
  file: FileHandle,
  key: Buffer,
  start: number,
): AsyncGenerator<Frame> {
  for (let number = 0, position = start; ; number++) {
    const lengths = await readAt(file, position, LENGTHS_BYTES);
    const label = await readAt(
      file,
      position + LENGTHS_BYTES,
      lengths.readUInt16BE(),
    );
    const payloadAt = position + LENGTHS_BYTES + label.length;
    const payloadBytes = lengths.readUInt32BE(2);
    position = payloadAt + payloadBytes;
    const [kind, ...name] = String(label).split(" ");
    yield {
      kind: kind as Kind,
      name: name.join(" "),
      async read() {
        const sealed = await readAt(file, payloadAt, payloadBytes);
        try {
          return unseal(key, `${number} ${label}`, sealed);
        } catch {
          throw damaged();
        }
      },
    };
    if (kind === "end") return;
  }
}

function parseHead(line: string): Head {
  try {
    const content: unknown = JSON.parse(line);
    if (formatSchema.parse(content).bidcheckBackup === FORMAT)
      return headSchema.parse(content);
  } catch {
    throw new OperatorError(
      "The file is not a bidcheck backup, or its start is damaged.",
    );
  }
  throw new OperatorError(
    "The backup was made by a newer version of bidcheck. Upgrade, then restore it.",
  );
}

/** A frame is checked when it is read. */
export async function openArchive(
  file: FileHandle,
  givenKeyring: Keyring | undefined,
): Promise<Archive> {
  const stats = await file.stat();
  const start = await readAt(
    file,
    0,
    stats.isFile() ? Math.min(stats.size, MAX_HEAD_BYTES) : 0,
  );
  const headLine = start.subarray(0, start.indexOf("\n") + 1);
  const head = parseHead(String(headLine));
  const keyring = requireMasterKey(head.installation, givenKeyring);
  const key = keyOf(keyring, String(headLine));
  return { head, frames: () => readFrames(file, key, headLine.length) };
}
