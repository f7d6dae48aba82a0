// A file that a worker reads piece by piece, so that neither process holds it whole.
// Each piece is sealed on its own, under a key that opens nothing else and is never stored.
import { randomBytes } from "node:crypto";
import { readSync } from "node:fs";
import { open, readdir, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { Readable } from "node:stream";
import { HEADER_BYTES, KEY_BYTES, seal, unseal } from "../crypto/cipher";
import { temporaryPath } from "../temporary";

const PIECE_BYTES = 64 * 1024;
const SEALED_BYTES = HEADER_BYTES + PIECE_BYTES;
const NAME = /^bidcheck-[\da-f-]{36}\.scratch$/;

export interface ScratchFile {
  path: string;
  key: Uint8Array;
  length: number;
}

/** The file is there for as long as `use` takes. */
export type LentFile = <T>(
  use: (file: ScratchFile) => Promise<T>,
) => Promise<T>;

export interface FileInPieces {
  length: number;
  read(position: number, length: number): Uint8Array;
}

/** Leaves nothing if the content fails, as a stored file does at its end if it was altered. */
export async function writeScratchFile(
  content: Readable,
  key: Uint8Array,
): Promise<Omit<ScratchFile, "key">> {
  const path = `${temporaryPath()}.scratch`;
  let length = 0;
  async function* sealedPieces(): AsyncGenerator<Buffer> {
    const piece = Buffer.alloc(PIECE_BYTES);
    let number = 0;
    for await (const chunk of content as AsyncIterable<Buffer>) {
      for (let at = 0; at < chunk.length; ) {
        const copied = chunk.copy(piece, length % PIECE_BYTES, at);
        at += copied;
        length += copied;
        if (length % PIECE_BYTES === 0) yield seal(key, `${number++}`, piece);
      }
    }
    yield seal(key, `${number}`, piece.subarray(0, length % PIECE_BYTES));
  }
  try {
    await writeFile(path, sealedPieces(), { flag: "wx", mode: 0o600 });
    return { path, length };
  } catch (error) {
    content.destroy();
    await rm(path, { force: true });
    throw error;
  }
}

/** A scratch file for one job. */
export function lendOnce(openContent: () => Promise<Readable>): LentFile {
  return async (use) => {
    const key = randomBytes(KEY_BYTES);
    const file = await writeScratchFile(await openContent(), key);
    return use({ ...file, key }).finally(() => rm(file.path, { force: true }));
  };
}

/** Streams a scratch file that a worker wrote, and then removes it. */
export function drainScratchFile<T>(
  file: ScratchFile,
  use: (content: Readable) => Promise<T>,
): Promise<T> {
  function* inOrder({ length, read }: FileInPieces): Generator<Uint8Array> {
    for (let at = 0; at < length; at += PIECE_BYTES)
      yield read(at, PIECE_BYTES);
  }
  return readScratchFile(file, (pieces) =>
    use(Readable.from(inOrder(pieces))),
  ).finally(() => rm(file.path, { force: true }));
}

/** What a killed server left. Nobody can read it, since its key ended with that server. */
export async function removeScratchFilesBefore(time: number): Promise<void> {
  const folder = dirname(temporaryPath());
  const names = (await readdir(folder)).filter((name) => NAME.test(name));
  // Another server may remove one first, or own it.
  await Promise.allSettled(
    names.map(async (name) => {
      const path = join(folder, name);
      if ((await stat(path)).mtimeMs < time) await rm(path);
    }),
  );
}

/** Throws if a piece was altered, even where `use` took that for a damaged document. */
export async function readScratchFile<T>(
  { path, key, length }: ScratchFile,
  use: (file: FileInPieces) => Promise<T>,
): Promise<T> {
  const file = await open(path);
  const sealed = Buffer.alloc(SEALED_BYTES);
  let last: { number: number; bytes: Buffer } | undefined;
  let failure: unknown;

  function piece(number: number): Buffer {
    if (last?.number === number) return last.bytes;
    try {
      const position = number * SEALED_BYTES;
      const size = readSync(file.fd, sealed, { position });
      const bytes = unseal(key, `${number}`, sealed.subarray(0, size));
      last = { number, bytes };
      return bytes;
    } catch (error) {
      failure = error;
      throw error;
    }
  }

  function read(position: number, wanted: number): Uint8Array {
    const size = Math.max(0, Math.min(wanted, length - position));
    const bytes = Buffer.alloc(size);
    for (let at = position; at < position + size; ) {
      const from = piece(Math.floor(at / PIECE_BYTES));
      at += from.copy(bytes, at - position, at % PIECE_BYTES);
    }
    return bytes;
  }

  const result = await use({ length, read }).finally(() => file.close());
  if (failure) throw failure;
  return result;
}
