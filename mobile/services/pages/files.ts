import { Directory, File, Paths } from "expo-file-system";
import type { PageFiles } from "./types";

// Not the caches folder, which iOS may empty while the user is offline.
const folder = (): Directory => new Directory(Paths.document, "pages");

function entries(): (File | Directory)[] {
  return folder().exists ? folder().list() : [];
}

export const pageFiles: PageFiles = {
  async find(name) {
    const file = new File(folder(), name);
    return file.exists ? file.uri : undefined;
  },

  async save(name, bytes) {
    folder().create({ idempotent: true });
    // Named only once it is whole, so that a kill leaves no half page.
    const file = new File(folder(), `${name}.part`);
    file.write(new Uint8Array(bytes));
    file.moveSync(new File(folder(), name));
    return file.uri;
  },

  async remove(which) {
    for (const entry of entries()) if (which(entry.name)) entry.delete();
  },

  names: async () => entries().map(({ name }) => name),
};
