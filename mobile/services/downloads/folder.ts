import { Directory, File, Paths } from "expo-file-system";
import { shareFile } from "@/services/shareSheet";
import type { DownloadFolder } from "./types";

/** A folder among the caches. */
export function downloadFolder(...path: string[]): DownloadFolder {
  const folder = (): Directory => new Directory(Paths.cache, ...path);
  return {
    async download({ url, name, headers, onProgress, signal }) {
      folder().create({ intermediates: true, idempotent: true });
      const file = await File.downloadFileAsync(url, new File(folder(), name), {
        headers,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        signal,
      });
      return {
        size: file.size,
        uri: file.uri,
        async lastBytes(count) {
          const handle = file.open();
          try {
            handle.offset = Math.max(0, file.size - count);
            return handle.readBytes(count);
          } finally {
            handle.close();
          }
        },
        handOver: (options) => shareFile(file.uri, options),
      };
    },

    hasRoomFor: (bytes) => Paths.availableDiskSpace > bytes,

    discard() {
      if (folder().exists) folder().delete();
    },
  };
}
