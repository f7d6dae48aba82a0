/** What a saved file was made from. The file stays only as long as its check has that. */
export interface Source {
  checkId: string;
  kind: "report" | "document";
  id: string;
  /** Of a report's PDF: see reports/pdfEdition.ts. */
  edition?: string;
}

export interface SavedFile {
  /** An address that an Image or a viewer can show. */
  uri: string;
  name: string;
  /** Differs from one save to the next. */
  savedAt: number;
}

/** Files on the device, in one folder for each source. */
export interface FileStore {
  sources(): Promise<Source[]>;
  names(source: Source): Promise<string[]>;
  find(source: Source, name: string): Promise<SavedFile | undefined>;
  readText(source: Source, name: string): Promise<string | undefined>;
  /** In bytes. Undefined unless the file would still be there after a restart. */
  sizeOf(source: Source, name: string): Promise<number | undefined>;
  /** Replaces a file of the same name. */
  save(
    source: Source,
    name: string,
    bytes: Uint8Array<ArrayBuffer>,
  ): Promise<SavedFile>;
  remove(which: (source: Source) => boolean): Promise<void>;
  sharePdf(pdf: SavedFile): Promise<void>;
}
