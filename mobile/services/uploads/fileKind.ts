import { pickedFiles } from "./pickedFiles";

const HEAD_BYTES = 12;

const SIGNATURES = {
  pdf: /^%PDF-/,
  png: /^\x89PNG/,
  jpeg: /^\xff\xd8\xff/,
  heic: /^....ftyp(hei|mif1)/s,
  zip: /^PK/,
};

export type FileKind = keyof typeof SIGNATURES;

/** What a file's first bytes say it is. */
export async function kindOf(uri: string): Promise<FileKind | undefined> {
  const head = String.fromCharCode(
    ...(await pickedFiles.headOf(uri, HEAD_BYTES)),
  );
  return (Object.keys(SIGNATURES) as FileKind[]).find((kind) =>
    SIGNATURES[kind].test(head),
  );
}
