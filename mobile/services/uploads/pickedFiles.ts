import { Directory, File, FileMode, Paths } from "expo-file-system";

// Where the pickers, the camera, the re-encoder and the upload task leave copies.
const CACHE_FOLDERS = [
  "DocumentPicker",
  "ImagePicker",
  "Camera",
  "ImageManipulator",
  "uploads",
];

function remove(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It is gone already, or the next launch sweeps it. Neither should fail an upload.
  }
}

/** The system's document picker makes a copy of its own, in tmp/<bundle id>-Inbox. */
function inboxCopies(): (File | Directory)[] {
  const temporary = new Directory(Paths.document.parentDirectory, "tmp");
  if (!temporary.exists) return [];
  return temporary
    .list()
    .flatMap((entry) =>
      entry instanceof Directory && entry.name.endsWith("-Inbox")
        ? entry.list()
        : [],
    );
}

/** The app's own copies of what the user picked. The originals are never touched. */
export const pickedFiles = {
  async sizeOf(uri: string): Promise<number> {
    const file = new File(uri);
    if (!file.exists) throw new Error("The picked file is gone");
    return file.size;
  },

  async headOf(uri: string, length: number): Promise<Uint8Array> {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async checksumOf(uri: string): Promise<string> {
    const { md5 } = new File(uri);
    if (!md5) throw new Error("The picked file is gone");
    return md5;
  },

  discard: (uri: string): void => remove(new File(uri)),

  /** Once the picker has handed over our copy. */
  discardSystemCopies: (): void => inboxCopies().forEach(remove),

  discardAll(): void {
    for (const name of CACHE_FOLDERS) remove(new Directory(Paths.cache, name));
    pickedFiles.discardSystemCopies();
  },
};
