import { LRUCache } from "lru-cache";
import { foldCharacters } from "./comparable";
import { readingOrders } from "./layout";
import { createReading, type Reading, type WordOrder } from "./match";
import type { PageText, Word } from "./page";
import { runningWords } from "./runningLines";

export interface PageSource {
  pageCount: number;
  /** Null for a page that cannot be read. */
  readPage(page: number): Promise<PageText | null>;
}

/** A page with the ways to read it, each worked out when it is first needed. */
export interface SearchablePage {
  text: PageText;
  /** The page alone first, then running on to the next one. */
  readings(): AsyncIterable<Reading>;
}

export interface Pages {
  text(page: number): Promise<PageText | null>;
  open(page: number): Promise<SearchablePage | null>;
}

/** Enough for a thousand full pages; of a longer file, some pages are read a second time. */
const CACHED_WORDS = 600_000;
/** Two pages each way, since odd and even pages can have different headers. */
const NEIGHBOURS = [-2, -1, 1, 2];

function sameWords(a: Word[], b: Word[]): boolean {
  return a.length === b.length && a.every((word, index) => word === b[index]);
}

export function createPages(source: PageSource): Pages {
  const cache = new LRUCache<number, { text: PageText | null }>({
    maxSize: CACHED_WORDS,
    sizeCalculation: ({ text }) => 1 + (text?.words.length ?? 0),
  });

  async function textOf(page: number): Promise<PageText | null> {
    if (page < 1 || page > source.pageCount) return null;
    const cached = cache.get(page);
    if (cached) return cached.text;
    const text = await source.readPage(page);
    for (const word of text?.words ?? []) word.text = foldCharacters(word.text);
    cache.set(page, { text });
    return text;
  }

  async function runningOn(page: number, text: PageText): Promise<Word[]> {
    const neighbours = [];
    for (const pagesApart of NEIGHBOURS) {
      const other = await textOf(page + pagesApart);
      if (other) neighbours.push({ page: other, pagesApart });
    }
    return runningWords(text, neighbours);
  }

  async function* wordOrders(
    page: number,
    text: PageText,
  ): AsyncGenerator<WordOrder> {
    yield { page: text.words };
    const orders = readingOrders(text.words);
    for (const order of orders) yield { page: order };

    const next = await textOf(page + 1);
    if (!next) return;
    const running = new Set([
      ...(await runningOn(page, text)),
      ...(await runningOn(page + 1, next)),
    ]);
    const inBody = (word: Word): boolean => !running.has(word);
    for (const [kind, nextPage] of readingOrders(next.words).entries()) {
      const order = orders[kind] ?? [];
      yield { page: order.filter(inBody), nextPage: nextPage.filter(inBody) };
      yield { page: order, nextPage, running };
    }
  }

  return {
    text: textOf,
    async open(page) {
      const text = await textOf(page);
      if (!text) return null;
      const orders = wordOrders(page, text);
      const made: Reading[] = [];
      return {
        text,
        async *readings() {
          yield* made;
          // Not `for await`, which would close the generator when a caller stops early.
          for (
            let order = await orders.next();
            !order.done;
            order = await orders.next()
          ) {
            const words = order.value.page.concat(order.value.nextPage ?? []);
            if (made.some((reading) => sameWords(reading.words, words)))
              continue;
            const reading = createReading(order.value);
            made.push(reading);
            yield reading;
          }
        },
      };
    },
  };
}
