import { execFile } from "node:child_process";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";
import { promisify } from "node:util";

/** Unpacks with the system's `unzip`, which checks every checksum. Gives the files by path. */
export async function unzip(archive) {
  const folder = await mkdtemp(join(tmpdir(), "bidcheck-unzip-"));
  const [zip, out] = [join(folder, "a.zip"), join(folder, "out")];
  try {
    await writeFile(zip, archive);
    await promisify(execFile)("unzip", ["-qn", zip, "-d", out], {
      env: { ...process.env, LC_ALL: "C.UTF-8" },
    });
    const files = {};
    for (const entry of await readdir(out, {
      recursive: true,
      withFileTypes: true,
    })) {
      const path = join(entry.parentPath, entry.name);
      if (entry.isFile()) files[relative(out, path)] = await readFile(path);
    }
    return files;
  } finally {
    await rm(folder, { recursive: true });
  }
}
