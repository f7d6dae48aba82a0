import { checksum } from "@/utils/checksum";

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
const bytesOf = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

/** A browser makes no copies: a picked file is an object URL, which dies with the page. */
export const pickedFiles = {
  sizeOf: async (uri: string): Promise<number> => (await blobAt(uri)).size,

  headOf: async (uri: string, length: number): Promise<Uint8Array> =>
    bytesOf((await blobAt(uri)).slice(0, length)),

  // Browsers give `crypto.subtle` to HTTPS pages only.
  checksumOf: async (uri: string): Promise<string> =>
    checksum(await bytesOf(await blobAt(uri))),

  discard: (uri: string): void => URL.revokeObjectURL(uri),
  discardSystemCopies(): void {},
  discardAll(): void {},
};
