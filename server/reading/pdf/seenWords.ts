// Turns the words that a page stores into those that a person sees on it.
import { inset, overlap, type Rect, type Word } from "../quotes/page";
import { UNREAD } from "../quotes/symbols";
import { readDrawnBoxes } from "./drawnBoxes";
import { darkShare, findInk, type Glyph } from "./ink";
import { isPrintedText, type PageObject, TEXT_OBJECT } from "./objects";
import type { Placing } from "./pageWords";
import type { OpenPage } from "./pdfium";
import { squaresOf } from "./squares";

/** Hidden, these leave no gap in the sense: a form's dots under what was typed on them, say. */
const FILLER = /^(?![%‰§])[\p{P}\p{M}\p{C}\p{Sk}\p{Lm}]$/u;

interface StoredPage {
  words: Map<Word, Glyph[]>;
  objects: PageObject[];
  /** The form's tick boxes. */
  fields: Word[];
  place: Placing;
}

function lieOn(glyph: Rect, others: Rect[]): boolean {
  const middle = inset(glyph, 0.4);
  return others.some((other) => overlap(other, middle));
}

function spell(glyphs: Glyph[], unseen: Set<Glyph>): string {
  return glyphs
    .map((glyph) => {
      if (!unseen.has(glyph)) return glyph.text;
      return FILLER.test(glyph.text) ? " " : UNREAD;
    })
    .join("")
    .replace(/ +/g, " ")
    .replace(/(?<!\d) | (?!\d)/g, "")
    .replace(/\ufffd+/g, UNREAD);
}

/** Moves what was typed over a part of a word, such as one digit of a price, into that word. */
function mergeRetyped(words: Map<Word, Glyph[]>, unseen: Set<Glyph>): void {
  for (const [word, glyphs] of words) {
    const covered = glyphs.filter((glyph) => unseen.has(glyph));
    if (covered.length === 0 || covered.length === glyphs.length) continue;
    const typed: Glyph[] = [];
    for (const [other, own] of words) {
      if (other === word || !overlap(word, other)) continue;
      if (own.some((glyph) => unseen.has(glyph))) continue;
      const isWithin = own.every((glyph) => lieOn(glyph, [word]));
      if (!isWithin || !own.some((glyph) => lieOn(glyph, covered))) continue;
      typed.push(...own);
      words.delete(other);
    }
    if (typed.length === 0) continue;
    const kept = glyphs.filter(
      (glyph) => !unseen.has(glyph) || !lieOn(glyph, typed),
    );
    words.set(
      word,
      kept.concat(typed).sort((a, b) => a.left - b.left),
    );
  }
}

function hidden(word: Word, isBlank: boolean): Word {
  return { ...word, text: UNREAD, stored: word.text, isBlank };
}

/** The page's words as far as they leave ink, and its drawn tick boxes. */
export function seenWords(
  open: OpenPage,
  { words, objects, fields, place }: StoredPage,
): { words: Word[]; boxes: Word[] } {
  if (!objects.some((object) => isPrintedText(open, object)))
    return {
      words: [...words.keys()].map((word) => hidden(word, true)),
      boxes: [],
    };

  const glyphs = [...words.values()].flat();
  const inText = new Set(glyphs.map(({ object }) => object));
  const repeats = objects
    .filter(({ object, type }) => type === TEXT_OBJECT && !inText.has(object))
    .map(({ object }) => object);
  const squares = squaresOf(open, objects, place);
  const { drawing, unseen } = findInk(open, glyphs, repeats);
  const seen = glyphs.filter((glyph) => !unseen.has(glyph));
  const { boxes, ticks } = readDrawnBoxes(drawing, squares, seen, fields);
  mergeRetyped(words, unseen);

  const shown = [...words].flatMap(([word, own]) => {
    const text = spell(
      own.filter((glyph) => !ticks.has(glyph)),
      unseen,
    );
    if (text === word.text) return word;
    if (text === "") return [];
    if (text !== UNREAD) return { ...word, text, stored: word.text };
    const isBlackedOut =
      darkShare(drawing, word) > 0.5 &&
      !own.some((glyph) => lieOn(glyph, seen));
    return hidden(word, !isBlackedOut);
  });
  open.lib.FPDFBitmap_Destroy(drawing.bitmap);
  return { words: shown, boxes };
}
