/** A browser makes no copies: a picked file is an object URL, which dies with the page. */
export const pickedFiles = {
  sizeOf: async (uri: string): Promise<number> =>
    (await (await fetch(uri)).blob()).size,
  discard: (uri: string): void => URL.revokeObjectURL(uri),
  discardSystemCopies(): void {},
  discardAll(): void {},
};
