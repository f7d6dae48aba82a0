// Where on its page a quote stands, and which of several places is meant.
import type { Box } from "@bidcheck/contract";
import { findQuote, type Match } from "./match";
import { highlight, type Word } from "./page";
import type { SearchablePage } from "./pages";

const MAX_OTHER_PLACES = 50;

interface Point {
  x: number;
  y: number;
}

export interface Place extends Match {
  boxes: Box[];
  /** From the point that the citation names. */
  distance: number;
}

function distanceTo({ x, y }: Point, box: Box): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}

/** The place nearest to `at`, or else the first, followed by the others. */
export async function placesOf(
  page: SearchablePage,
  parts: string[],
  at?: Point,
): Promise<Place[]> {
  const places: Place[] = [];
  for await (const reading of page.readings()) {
    let match = findQuote(reading, parts);
    while (match && (at || places.length <= MAX_OTHER_PLACES)) {
      const boxes = highlight(match.onPage, page.text);
      const distance = at
        ? Math.min(...boxes.map((box) => distanceTo(at, box)))
        : 0;
      places.push({ ...match, boxes, distance });
      match = findQuote(reading, parts, at ? match.start + 1 : match.end);
    }
    if (places.some(({ distance }) => distance === 0)) break;
  }

  // Each order finds most places again.
  const taken = new Set<Word>();
  return places
    .sort((a, b) => a.distance - b.distance)
    .filter(({ onPage }) => {
      const words = onPage.flat();
      if (words.every((word) => taken.has(word))) return false;
      for (const word of words) taken.add(word);
      return true;
    })
    .slice(0, 1 + MAX_OTHER_PLACES);
}
