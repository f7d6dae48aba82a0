import { existsSync, openAsBlob } from "node:fs";
import { readFile, stat, writeFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { OperatorError } from "../infra/errors";
import { parseJsonText } from "./json";

export function failTo(
  action: string,
  path: string,
): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw new OperatorError(`Cannot ${action} ${path} (${error.code}).`);
  };
}

/** "-" is standard input. */
export function readBytes(path: string): Promise<Buffer> {
  return (path === "-" ? buffer(process.stdin) : readFile(path)).catch(
    failTo("read", path),
  );
}

export function textOf(path: string, bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(
      `${path} is not UTF-8 text. Save it as UTF-8, which Excel calls "CSV UTF-8".`,
    );
  }
}

export async function readJsonFile(path: string): Promise<unknown> {
  return parseJsonText(path, textOf(path, await readBytes(path)));
}

export function requireNewPath(path: string): void {
  if (existsSync(path))
    throw new OperatorError(
      `${path} exists already. Remove it, or choose another name.`,
    );
}

export async function openFile(path: string): Promise<Blob> {
  const entry = await stat(path).catch(failTo("read", path));
  if (!entry.isFile()) throw new OperatorError(`${path} is not a file.`);
  return openAsBlob(path);
}

export async function saveNewFile(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  requireNewPath(path);
  await writeFile(path, bytes, { flag: "wx", mode: 0o600 }).catch(
    failTo("create", path),
  );
}
