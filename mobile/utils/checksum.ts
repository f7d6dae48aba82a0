/** FNV-1a. It tells contents apart, and withstands no forger. */
export function checksum(bytes: Uint8Array): string {
  const sum = bytes.reduce(
    (hash, byte) => Math.imul(hash ^ byte, 0x01000193),
    0x811c9dc5,
  );
  return (sum >>> 0).toString(16);
}
