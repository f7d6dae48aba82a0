import type { Words } from "@bidcheck/catalogue";

/** "840 kB", "2.4 MB", in the binary units that the upload limit uses. */
export function formatSize(words: Words, bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? `${kilobytes} kB`
    : `${(kilobytes / 1024).toLocaleString(words.language, { maximumFractionDigits: 1 })} MB`;
}
