// A page's words as a reviewer selects them.
import type { Box } from "@bidcheck/contract";
import type { PageWords } from "@bidcheck/contract/desk/reading";
import { readingOrders } from "./quotes/layout";
import { highlight, type PageText } from "./quotes/page";
import { UNREAD } from "./quotes/symbols";
import {
  clearestFirst,
  countedText,
  type RecognisedPage,
  type RecognisedWord,
  uprightTurns,
} from "./recognition/passes";

export function offeredWords(page: PageText): PageWords {
  const { words, width, height, turns } = page;
  const positions = new Map(words.map((word, position) => [word, position]));
  const orders = new Map(
    [words, ...readingOrders(words)]
      .map((order) => order.flatMap((word) => positions.get(word) ?? []))
      .map((order) => [order.join(), order]),
  );
  return {
    recognised: false,
    turns: (4 - turns) % 4,
    aspect: turns % 2 ? height / width : width / height,
    words: words.map((word) => ({
      text: word.text,
      box: highlight([[word]], page)[0] as Box,
      ...(word.text.includes(UNREAD) && { doubtful: true }),
    })),
    orders: [...orders.values()].slice(1),
  };
}

/** One for each pass, the clearest first. A word that does not count is given as it was read, to be mended. */
export function offeredPasses(passes: RecognisedPage[]): PageWords[] {
  return clearestFirst(passes).map((pass) => {
    const offered = offeredWords(countedText(pass));
    return {
      ...offered,
      recognised: true,
      turns: uprightTurns(passes),
      words: offered.words.map((word, position) => {
        const { asRead, isAgreed } = pass.words[position] as RecognisedWord;
        return { ...word, text: asRead, ...(!isAgreed && { doubtful: true }) };
      }),
    };
  });
}
