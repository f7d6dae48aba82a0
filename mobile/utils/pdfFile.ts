const EDGE_BYTES = 2048;

// Two Cyrillic bytes or four of an emoji each, within the 255 that a file name may have.
const MAX_NAME_CHARACTERS = 60;

/** Tells a PDF from a Wi-Fi login page, and from a transfer that stopped halfway. */
export function isWholePdf(bytes: Uint8Array): boolean {
  const head = bytes.subarray(0, EDGE_BYTES);
  const tail = bytes.subarray(-EDGE_BYTES);
  return (
    String.fromCharCode(...head).includes("%PDF-") &&
    String.fromCharCode(...tail).includes("%%EOF")
  );
}

/** A name that every file system and mail program takes. Letters of any script stay. */
export function pdfFileName(title: string): string {
  const safe = title
    .normalize()
    .replace(/\s+/g, " ")
    .replace(/[\p{Cc}\p{Cf}/\\:*?"<>|#%]+/gu, "-");
  return `${[...safe]
    .slice(0, MAX_NAME_CHARACTERS)
    .join("")
    .replace(/[ .-]+$/, "")}.pdf`;
}
