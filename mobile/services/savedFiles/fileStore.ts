import { PDF_TYPE } from "@bidcheck/contract";
import { Directory, File, Paths } from "expo-file-system";
import { shareFile } from "@/services/shareSheet";
import { folderName, sourceOfFolder } from "./folderName";
import type { FileStore, SavedFile, Source } from "./types";

const UNFINISHED = "unfinished";

// Not the caches folder, which iOS may empty while the user is offline. Looked up each time,
// because the app's folder moves with an update.
const root = (): Directory => new Directory(Paths.document, "files");
const folderOf = (source: Source): Directory =>
  new Directory(root(), folderName(source));

export function entriesOf(folder: Directory): (File | Directory)[] {
  return folder.exists ? folder.list() : [];
}

function madeFolder(source: Source): Directory {
  const folder = folderOf(source);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export function moveIntoStore(file: File, source: Source, name: string): void {
  const target = new File(madeFolder(source), name);
  if (target.exists) target.delete();
  file.moveSync(target);
}

function describe(file: File): SavedFile {
  return { uri: file.uri, name: file.name, savedAt: file.lastModified ?? 0 };
}

export const fileStore: FileStore = {
  sources: async () =>
    entriesOf(root()).map(({ name }) => sourceOfFolder(name)),

  names: async (source) =>
    entriesOf(folderOf(source))
      .map(({ name }) => name)
      .filter((name) => name !== UNFINISHED),

  async find(source, name) {
    const file = new File(folderOf(source), name);
    return file.exists ? describe(file) : undefined;
  },

  async readText(source, name) {
    const file = new File(folderOf(source), name);
    return file.exists ? file.text() : undefined;
  },

  async sizeOf(source, name) {
    const file = new File(folderOf(source), name);
    return file.exists ? file.size : undefined;
  },

  async save(source, name, bytes) {
    // Named only once it is whole, so that a kill leaves no half file.
    const file = new File(madeFolder(source), UNFINISHED);
    file.write(bytes);
    moveIntoStore(file, source, name);
    return describe(file);
  },

  async remove(which) {
    for (const folder of entriesOf(root())) {
      if (which(sourceOfFolder(folder.name))) folder.delete();
    }
  },

  sharePdf: ({ uri }) =>
    shareFile(uri, { mimeType: PDF_TYPE, UTI: "com.adobe.pdf" }),
};
