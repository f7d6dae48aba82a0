import { LRUCache } from "lru-cache";
import { foldCharacters } from "./comparable";
import { readingOrders } from "./layout";
import { createReading, type Reading, type WordOrder } from "./match";
import type { PageText, Word } from "./page";
import { runningWords } from "./runningLines";

/** Null for a page that cannot be read. */
type ReadPage = (page: number) => Promise<PageText | null>;

export interface PageSource {
  pageCount: number;
  /** What a person sees on the page. */
  readPage: ReadPage;
  /** What the file stores for it, hidden text too, where that is quicker to read. */
  skimPage?: ReadPage;
}

/** A page with the ways to read it, each worked out when it is first needed. */
export interface SearchablePage {
  number: number;
  text: PageText;
  /** The page alone first, then running on to the next one. */
  readings(): AsyncIterable<Reading>;
}

export interface Pages {
  skim(page: number): Promise<SearchablePage | null>;
  open(page: number): Promise<SearchablePage | null>;
}

/** Enough for a thousand full pages; of a longer file, some pages are read a second time. */
const CACHED_WORDS = 600_000;
/** Two pages each way, since odd and even pages can have different headers. */
const NEIGHBOURS = [-2, -1, 1, 2];

function sameWords(a: Word[], b: Word[]): boolean {
  return a.length === b.length && a.every((word, index) => word === b[index]);
}

/** Keeps folded copies of the pages, and leaves the source's words as they are written. */
function folding(read: ReadPage, pageCount: number): ReadPage {
  const cache = new LRUCache<number, { text: PageText | null }>({
    maxSize: CACHED_WORDS,
    sizeCalculation: ({ text }) => 1 + (text?.words.length ?? 0),
  });
  return async (page) => {
    if (page < 1 || page > pageCount) return null;
    const cached = cache.get(page);
    if (cached) return cached.text;
    const written = await read(page);
    const text = written && { ...written, words: written.words.map(folded) };
    cache.set(page, { text });
    return text;
  };
}

function folded(word: Word): Word {
  return { written: word.text, ...word, text: foldCharacters(word.text) };
}

/** `skim` serves for the neighbours, which only tell what is a header or footer. */
function opening(textOf: ReadPage, skim: ReadPage): Pages["open"] {
  async function runningOn(page: number, text: PageText): Promise<Word[]> {
    const neighbours = [];
    for (const pagesApart of NEIGHBOURS) {
      const other = await skim(page + pagesApart);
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

  return async (page) => {
    const text = await textOf(page);
    if (!text) return null;
    const orders = wordOrders(page, text);
    const made: Reading[] = [];
    return {
      number: page,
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
          if (made.some((reading) => sameWords(reading.words, words))) continue;
          const reading = createReading(order.value);
          made.push(reading);
          yield reading;
        }
      },
    };
  };
}

export function createPages({
  pageCount,
  readPage,
  skimPage,
}: PageSource): Pages {
  const read = folding(readPage, pageCount);
  const skim = skimPage ? folding(skimPage, pageCount) : read;
  return { open: opening(read, skim), skim: opening(skim, skim) };
}
