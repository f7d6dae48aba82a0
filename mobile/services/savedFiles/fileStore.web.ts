import { PDF_TYPE } from "@bidcheck/contract";
import {
  createStore,
  delMany,
  get,
  keys,
  promisifyRequest,
  set,
} from "idb-keyval";
import { folderName, sourceOfFolder } from "./folderName";
import type { FileStore, SavedFile, Source } from "./types";

export interface FileRecord {
  bytes: Uint8Array<ArrayBuffer>;
  savedAt: number;
}

const records = createStore("files", "files");
/** The copies that have an address, by key and newest first. */
const opened = new Map<string, (SavedFile & { file: File })[]>();
/** By key. A record tells its size only when all of it is read. */
const sizes = new Map<string, number | undefined>();

const keyOf = (source: Source, name: string): string =>
  `${folderName(source)}/${name}`;
const sourceOf = (key: string): Source =>
  sourceOfFolder(key.slice(0, key.indexOf("/")));

export async function putRecord(
  source: Source,
  name: string,
  record: FileRecord,
): Promise<void> {
  await set(keyOf(source, name), record, records);
  sizes.set(keyOf(source, name), record.bytes.length);
}

function open(key: string, name: string, record: FileRecord): SavedFile {
  const { bytes, savedAt } = record;
  const type = name.endsWith(".pdf") ? PDF_TYPE : "image/jpeg";
  const file = new File([bytes], name, { type });
  const saved = { uri: URL.createObjectURL(file), name, savedAt };
  // The copy before stays, since the screen may still show it.
  const [shown, ...older] = opened.get(key) ?? [];
  for (const { uri } of older) URL.revokeObjectURL(uri);
  opened.set(key, [{ ...saved, file }, ...(shown ? [shown] : [])]);
  return saved;
}

export const fileStore: FileStore = {
  sources: async () => (await keys<string>(records)).map(sourceOf),

  async names(source) {
    const prefix = keyOf(source, "");
    return (await keys<string>(records))
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  },

  async find(source, name) {
    const key = keyOf(source, name);
    const record = await get<FileRecord>(key, records);
    const [newest] = opened.get(key) ?? [];
    return record && record.savedAt > (newest?.savedAt ?? -1)
      ? open(key, name, record)
      : newest;
  },

  async readText(source, name) {
    const record = await get<FileRecord>(keyOf(source, name), records);
    return record && new TextDecoder().decode(record.bytes);
  },

  async sizeOf(source, name) {
    const key = keyOf(source, name);
    const count = await records("readonly", (store) =>
      promisifyRequest(store.count(key)),
    );
    if (count === 0) return undefined;
    if (sizes.get(key) === undefined)
      sizes.set(key, (await get<FileRecord>(key, records))?.bytes.length);
    return sizes.get(key);
  },

  async save(source, name, bytes) {
    const record = { bytes, savedAt: Date.now() };
    const saved = open(keyOf(source, name), name, record);
    // With storage full it can still be read and shared now.
    await putRecord(source, name, record).catch(() => {});
    return saved;
  },

  async remove(which) {
    const leaves = (key: string): boolean => which(sourceOf(key));
    for (const [key, copies] of opened) {
      if (!leaves(key)) continue;
      opened.delete(key);
      for (const { uri } of copies) URL.revokeObjectURL(uri);
    }
    for (const key of [...sizes.keys()].filter(leaves)) sizes.delete(key);
    await delMany((await keys<string>(records)).filter(leaves), records);
  },

  async sharePdf({ uri, name }) {
    const files = [...opened.values()]
      .flat()
      .filter((copy) => copy.uri === uri)
      .map(({ file }) => file);
    if (!navigator.canShare?.({ files })) {
      const link = document.createElement("a");
      return Object.assign(link, { href: uri, download: name }).click();
    }
    await navigator.share({ files }).catch((error: Error) => {
      // That is the user closing the sheet.
      if (error.name !== "AbortError") throw error;
    });
  },
};
