export interface SavedPdf {
  uri: string;
  name: string;
  /** Differs from one download to the next. */
  savedAt: number;
}

/** One report PDF a check, kept on the device. */
export interface PdfShelf {
  find(checkId: string): Promise<SavedPdf | null>;
  /** Replaces the check's copy, but only with a whole PDF. Rejects with an ApiError when none came. */
  download(checkId: string, path: string, name: string): Promise<SavedPdf>;
  share(pdf: SavedPdf): Promise<void>;
  remove(which: (checkId: string) => boolean): Promise<void>;
}
