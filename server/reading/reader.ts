import type { Box, Country, Excerpt, QuoteAt } from "@bidcheck/contract";
import type { OfficeText } from "@bidcheck/contract/desk/office";
import type { PageWords } from "@bidcheck/contract/desk/reading";
import type { FileInPieces } from "../infra/workers/scratchFile";
import type { PageText } from "./quotes/page";

export interface DocumentFile {
  bytes: Uint8Array;
  mimeType: string;
}

export type { QuoteAt };

/** Text as written that is nearly the quote. It is a suggestion, and verifies nothing. */
export interface ClosestText {
  /** Null in a format without pages. */
  page: number | null;
  text: string;
}

export interface CitedQuote {
  /** The page's position in the file, from 1. */
  page: number | null;
  quote: string;
  /** Chooses the nearest among exact matches. */
  at?: QuoteAt | null;
}

export type PlacedQuote = Pick<CitedQuote, "quote" | "at">;

/** `damaged` includes a file that is cut off. A `dynamic_form` holds only a placeholder page. */
export type WhyUnreadable = "locked" | "damaged" | "dynamic_form";

export interface FileFacts {
  /** 0 where no page can be drawn. */
  pageCount: number;
  problem: WhyUnreadable | null;
}

/** `large` is for zooming into small print. */
export type PictureSize = "normal" | "large";

export type QuoteLocation =
  | {
      outcome: "found";
      boxes: Box[];
      nextPageBoxes: Box[];
      otherPlaces?: Box[][];
      sheet?: string;
      cell?: string;
    }
  | {
      outcome: "unreadable";
      /** An `incomplete` quote cuts a compound in half, or parts a tick box from its label. */
      reason: WhyUnreadable | "page_missing" | "not_recognised" | "incomplete";
      closest?: ClosestText;
    }
  | {
      outcome: "problem";
      reason: "page_missing" | "page_out_of_range" | "wrong_page" | "not_found";
      foundOnPages: number[];
      closest?: ClosestText;
    };

export interface LocatedQuotes {
  pageCount: number;
  locations: QuoteLocation[];
}

/** The words in a page's own text. */
export interface WrittenWords extends Pick<PageText, "hidesText"> {
  offered: PageWords;
  /** The `PageText`, serialised. */
  seen: Uint8Array;
}

/** The `seen` of pages that have been read before. */
export type KnownPages = Map<number, Uint8Array>;

/** A file that cannot be read opens too: it has no pages, and every quote in it is unreadable. */
export interface OpenDocument extends FileFacts {
  drawPage(page: number, size: PictureSize): Promise<DocumentFile | null>;
  /** As written. Null for a page that cannot be read. */
  readPage?(page: number): Promise<PageText | null>;
  /** One location for each quote, in the same order. A sheet's numbers are read as in `country`. */
  locateQuotes(
    quotes: CitedQuote[],
    country: Country,
    known?: KnownPages,
  ): Promise<QuoteLocation[]>;
  /** In a format without pages. Null for a quote that is not found. */
  makeExcerpts?(
    quotes: PlacedQuote[],
    country: Country,
  ): Promise<(Excerpt | null)[]>;
  /** Likewise. Null for a damaged file. */
  readOfficeText?(country: Country): Promise<OfficeText | null>;
}

/** Each format has one. It runs in a worker, and gets `stepMs` for opening and for each page. */
export type Reader = (
  file: Uint8Array | FileInPieces,
  stepMs: number,
) => Promise<OpenDocument>;

export function unreadable(
  problem: WhyUnreadable = "damaged",
  pageCount = 0,
): OpenDocument {
  return {
    pageCount,
    problem,
    drawPage: async () => null,
    locateQuotes: async (quotes) =>
      quotes.map(() => ({ outcome: "unreadable", reason: problem })),
  };
}
