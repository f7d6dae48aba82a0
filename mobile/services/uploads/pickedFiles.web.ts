const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
const bytesOf = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

/** A browser makes no copies: a picked file is an object URL, which dies with the page. */
export const pickedFiles = {
  sizeOf: async (uri: string): Promise<number> => (await blobAt(uri)).size,

  async headOf(uri: string, length: number): Promise<Uint8Array> {
    // The camera gives a data address, which the page may draw but not fetch.
    if (uri.startsWith("data:")) return new Uint8Array();
    return bytesOf((await blobAt(uri)).slice(0, length));
  },

  async areEqual(one: string, other: string): Promise<boolean> {
    const a = await bytesOf(await blobAt(one));
    const b = await bytesOf(await blobAt(other));
    return a.length === b.length && a.every((byte, index) => byte === b[index]);
  },

  copyToShow: (bytes: Uint8Array<ArrayBuffer>, type: string): string =>
    URL.createObjectURL(new Blob([bytes], { type })),

  discard: (uri: string): void => URL.revokeObjectURL(uri),
  discardSystemCopies(): void {},
  discardAll(): void {},
};
