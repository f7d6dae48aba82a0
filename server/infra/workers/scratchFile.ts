// A PDF that a worker reads piece by piece, so that neither process holds it whole.
// It lies on disk under a key of its own, in counter mode, which can be read from any position.
import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { createWriteStream, readSync } from "node:fs";
import { open, rm } from "node:fs/promises";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { temporaryPath } from "../temporary";

const ALGORITHM = "aes-256-ctr";
const BLOCK_BYTES = 16;

export interface ScratchFile {
  path: string;
  key: Uint8Array;
}

export interface FileInPieces {
  length: number;
  read(position: number, length: number): Uint8Array;
}

function counterAt(position: number): Buffer {
  const counter = Buffer.alloc(BLOCK_BYTES);
  counter.writeUInt32BE(position / BLOCK_BYTES, BLOCK_BYTES - 4);
  return counter;
}

export async function withScratchFile<T>(
  content: Readable,
  use: (file: ScratchFile) => Promise<T>,
): Promise<T> {
  const file = { path: temporaryPath(), key: randomBytes(32) };
  try {
    await pipeline(
      content,
      createCipheriv(ALGORITHM, file.key, counterAt(0)),
      createWriteStream(file.path, { flags: "wx", mode: 0o600 }),
    );
    return await use(file);
  } finally {
    await rm(file.path, { force: true });
  }
}

export async function readScratchFile<T>(
  { path, key }: ScratchFile,
  use: (file: FileInPieces) => Promise<T>,
): Promise<T> {
  const file = await open(path);
  try {
    return await use({
      length: (await file.stat()).size,
      read(position, length) {
        const lead = position % BLOCK_BYTES;
        const blocks = Buffer.alloc(lead + length);
        readSync(file.fd, blocks, { position: position - lead });
        return createDecipheriv(ALGORITHM, key, counterAt(position - lead))
          .update(blocks)
          .subarray(lead);
      },
    });
  } finally {
    await file.close();
  }
}
