// A page is recognised twice, in different ways, which seldom misread the same word.
import type { PageText, Rect, Word } from "../quotes/page";
import { UNREAD } from "../quotes/symbols";
import type { PictureSize } from "../reader";
import type { Language } from "./engine";

/** The picture that each pass takes: the quick one, then the thorough one. */
export const PASSES: readonly PictureSize[] = ["normal", "large"];

export interface RecognisedWord extends Word {
  shown: Rect;
  /** What Tesseract made of it, also where `text` is unread. */
  asRead: string;
  /** The other pass read the same there. */
  isAgreed?: boolean;
}

/** What one pass has read. Its size is that of the picture, turned upright. */
export interface RecognisedPage extends PageText {
  words: RecognisedWord[];
  /** From 0 to 100. */
  confidence: number;
  language?: Language;
}

/** The wrong script, text upside down and a picture without text all read at about 50 or less. */
const LEGIBLE = 62;

export function isLegible(page?: RecognisedPage): page is RecognisedPage {
  return page !== undefined && page.confidence >= LEGIBLE;
}

export function clearestFirst(passes: RecognisedPage[]): RecognisedPage[] {
  return passes.toSorted((a, b) => b.confidence - a.confidence);
}

/** Quarter turns clockwise that make the picture upright. None where no pass found real text. */
export function uprightTurns(passes: RecognisedPage[]): number {
  const [clearest] = clearestFirst(passes);
  return isLegible(clearest) ? (4 - clearest.turns) % 4 : 0;
}

/** What a quote may rely on. A misread word is seldom another word, but a misread number is always another number. */
export function countedText(page: RecognisedPage): RecognisedPage {
  return {
    ...page,
    words: page.words.map((word) =>
      word.isAgreed || !/\d/.test(word.text) ? word : { ...word, text: UNREAD },
    ),
  };
}
