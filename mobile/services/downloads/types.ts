import type { SharingOptions } from "expo-sharing";

export interface Watch {
  onProgress?: (bytes: number) => void;
  signal: AbortSignal;
}

export interface Download extends Required<Watch> {
  url: string;
  name: string;
  headers: Record<string, string>;
}

/** A downloaded file that is not held in memory. */
export interface Downloaded {
  size: number;
  /** None in a browser. */
  uri?: string;
  lastBytes(count: number): Promise<Uint8Array>;
  /** To the share sheet or the browser's downloads. It may be discarded after this. */
  handOver(options?: SharingOptions): Promise<void>;
}

export interface DownloadFolder {
  /** Rejects unless the answer was a success and arrived to its end. */
  download(request: Download): Promise<Downloaded>;
  hasRoomFor(bytes: number): boolean;
  discard(): void;
}
