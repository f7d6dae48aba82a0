import type { Box } from "@bidcheck/contract";

export interface DocumentFile {
  bytes: Uint8Array;
  mimeType: string;
}

export interface CitedQuote {
  /** The page's position in the file, from 1. */
  page: number | null;
  quote: string;
}

export type QuoteLocation =
  | { outcome: "found"; boxes: Box[]; nextPageBoxes: Box[] }
  | { outcome: "unreadable" }
  | {
      outcome: "problem";
      reason: "page_missing" | "page_out_of_range" | "wrong_page" | "not_found";
      foundOnPages: number[];
    };

export interface LocatedQuotes {
  pageCount: number;
  locations: QuoteLocation[];
}
