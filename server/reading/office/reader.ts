import type { FileInPieces } from "../../infra/workers/scratchFile";
import type { QuoteLocation, Reader } from "../reader";
import type { QuotePlace } from "./passages";

export interface Search {
  places: Map<string, QuotePlace>;
  /** The file shows more than was read, so a quote that is missing may still be right. */
  hidesText?: boolean;
}

/** Throws for a file that is damaged or too large. */
export type SearchFile = (
  file: Uint8Array | FileInPieces,
  quotes: string[],
) => Promise<Search>;

function locationIn(search: Search | null, quote: string): QuoteLocation {
  if (!search) return { outcome: "unreadable", reason: "damaged" };
  const place = search.places.get(quote);
  if (place) {
    const { excerpt: _, ...address } = place;
    return { outcome: "found", boxes: [], nextPageBoxes: [], ...address };
  }
  return search.hidesText
    ? { outcome: "unreadable", reason: "not_recognised" }
    : { outcome: "problem", reason: "not_found", foundOnPages: [] };
}

/** Such a file has no pages, so a finding's page is neither needed nor checked. */
export function officeReader(searchFile: SearchFile): Reader {
  return async (file) => {
    const search = (quotes: string[]): Promise<Search | null> =>
      searchFile(file, quotes).catch(() => null);
    return {
      pageCount: 0,
      problem: null,
      drawPage: async () => null,
      async locateQuotes(cited) {
        const quotes = cited.map(({ quote }) => quote);
        const result = await search(quotes);
        return quotes.map((quote) => locationIn(result, quote));
      },
      async makeExcerpts(cited) {
        const quotes = cited.map(({ quote }) => quote);
        const result = await search(quotes);
        return quotes.map(
          (quote) => result?.places.get(quote)?.excerpt() ?? null,
        );
      },
    };
  };
}
