const EDGE_BYTES = 2048;

const END_MARKER = [..."%%EOF"].map((letter) => letter.charCodeAt(0));

const textAt = (bytes: Uint8Array, start: number): string =>
  String.fromCharCode(...bytes.subarray(start, start + EDGE_BYTES));

/**
 * Tells a PDF from a Wi-Fi login page, and from a transfer that stopped halfway. Any padding may
 * follow the last end marker, but no further object: a PDF can have such markers in its middle too.
 */
export function isWholePdf(bytes: Uint8Array): boolean {
  const markerAt = (start: number): boolean =>
    END_MARKER.every((byte, index) => bytes[start + index] === byte);
  let end = bytes.length - END_MARKER.length;
  while (end >= 0 && !(bytes[end] === END_MARKER[0] && markerAt(end))) end -= 1;
  return (
    end >= 0 &&
    textAt(bytes, 0).includes("%PDF-") &&
    !/\d\s+\d+\s+obj\b/.test(textAt(bytes, end))
  );
}
