import { openAsBlob } from "node:fs";
import { readFile, stat, writeFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { OperatorError } from "../infra/errors";
import { parseJson } from "../infra/http/jsonBody";

function failTo(
  action: string,
  path: string,
): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw new OperatorError(`Cannot ${action} ${path} (${error.code}).`);
  };
}

/** "-" is standard input. */
export async function readJsonFile(path: string): Promise<unknown> {
  const bytes = await (path === "-"
    ? buffer(process.stdin)
    : readFile(path)
  ).catch(failTo("read", path));
  try {
    return parseJson(bytes);
  } catch (error) {
    const cause =
      error instanceof SyntaxError
        ? `is not valid JSON: ${error.message}`
        : "is not UTF-8 text. Save it as UTF-8";
    throw new OperatorError(`${path} ${cause}.`);
  }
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
  await writeFile(path, bytes, { flag: "wx", mode: 0o600 }).catch(
    failTo("create", path),
  );
}
