import { locateQuotes } from "../quotes/locate";
import type { PageText } from "../quotes/page";
import type { CitedQuote, QuoteLocation } from "../reader";

/** Sets text as on a typewriter: each character 5 points wide, each line 12 below the last. */
export function typed(text: string): PageText {
  const words = text.split("\n").flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      left: 20 + index * 5,
      right: 20 + (index + word.length) * 5,
      top: 20 + row * 12,
      bottom: 30 + row * 12,
    })),
  );
  return { words, width: 1000, height: 800, turns: 0, hidesText: false };
}

export function locateAll(
  pages: string[],
  quotes: CitedQuote[],
): Promise<QuoteLocation[]> {
  const readPage = async (page: number) => typed(pages[page - 1] ?? "");
  return locateQuotes({ pageCount: pages.length, readPage }, quotes);
}

export async function locate(
  pages: string | string[],
  quote: string,
  page = 1,
): Promise<QuoteLocation | undefined> {
  return (await locateAll([pages].flat(), [{ page, quote }]))[0];
}
