// Two Cyrillic bytes or four of an emoji each, within the 255 that a file name may have.
const MAX_STEM_CHARACTERS = 60;
const EXTENSIONS = /(\.[a-z\d]{1,4})?(\.p7[sm]){0,2}$/i;

/** A name that every file system and mail program takes. Letters of any script stay, and so does the extension. */
export function safeFileName(name: string): string {
  const end = name.search(EXTENSIONS);
  const safe = name
    .slice(0, end)
    .normalize()
    .replace(/\s+/g, " ")
    .replace(/[\p{Cc}\p{Cf}/\\:*?"<>|#%]+/gu, "-");
  const stem = [...safe]
    .slice(0, MAX_STEM_CHARACTERS)
    .join("")
    .replace(/[ .-]+$/, "");
  return (stem || "_") + name.slice(end);
}
