export interface Download {
  url: string;
  name: string;
  headers: Record<string, string>;
  onProgress: (bytes: number) => void;
  signal: AbortSignal;
}

/** A downloaded file that is not held in memory. */
export interface Archive {
  lastBytes(count: number): Promise<Uint8Array>;
  /** To the share sheet or the browser's downloads. It may be discarded after this. */
  handOver(): Promise<void>;
}

export interface ArchiveStore {
  /** Rejects unless the answer was a success and arrived to its end. */
  download(request: Download): Promise<Archive>;
  hasRoomFor(bytes: number): boolean;
  discard(): void;
}
