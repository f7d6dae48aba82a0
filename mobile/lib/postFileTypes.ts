export interface FilePost {
  url: string;
  uri: string;
  headers: Record<string, string>;
  /** Sent before the file, whose part is named `file`. */
  fields: Record<string, string>;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Any answer, a refusal too. A post rejects only when there was none. */
export interface PostAnswer {
  status: number;
  body: string;
  hasHeader(name: string): boolean;
}
