import { ZIP_TYPE } from "@bidcheck/contract";
import { Directory, File, Paths } from "expo-file-system";
import { shareFile } from "@/services/shareSheet";
import type { ArchiveStore } from "./types";

const folder = (): Directory => new Directory(Paths.cache, "export");

export const archiveStore: ArchiveStore = {
  async download({ url, name, headers, onProgress, signal }) {
    folder().create({ intermediates: true, idempotent: true });
    const file = await File.downloadFileAsync(url, new File(folder(), name), {
      headers,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      signal,
    });
    return {
      async lastBytes(count) {
        const handle = file.open();
        try {
          handle.offset = Math.max(0, file.size - count);
          return handle.readBytes(count);
        } finally {
          handle.close();
        }
      },
      handOver: () =>
        shareFile(file.uri, { mimeType: ZIP_TYPE, UTI: "public.zip-archive" }),
    };
  },

  hasRoomFor: (bytes) => Paths.availableDiskSpace > bytes,

  discard() {
    if (folder().exists) folder().delete();
  },
};
