import { mkdir, open, readdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join, relative, sep } from "node:path";
import type { ObjectStore } from "./store";

const UNFINISHED = ".part";

function orNothing(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

export function createDiskStore(folder: string): ObjectStore {
  return {
    async put(key, body) {
      const path = join(folder, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(path + UNFINISHED, body, { mode: 0o600, flush: true });
        await rename(path + UNFINISHED, path);
      } catch (error) {
        // At once: on a full disk, the database needs this room to record the failure.
        await rm(path + UNFINISHED, { force: true });
        throw error;
      }
    },
    async get(key) {
      const file = await open(join(folder, key)).catch(orNothing);
      return file?.createReadStream() ?? null;
    },
    async remove(key) {
      await rm(join(folder, key + UNFINISHED), { force: true });
      await rm(join(folder, key), { force: true });
    },
    async *keys() {
      const entries = await readdir(folder, {
        recursive: true,
        withFileTypes: true,
      }).catch(orNothing);
      for (const entry of entries ?? []) {
        if (!entry.isFile() || entry.name.endsWith(UNFINISHED)) continue;
        yield relative(folder, join(entry.parentPath, entry.name)).replaceAll(
          sep,
          "/",
        );
      }
    },
  };
}
