import { type Box, type Citation, openingPage } from "@bidcheck/contract";
import { type Size, turned } from "./viewport";

/** Each place that is marked on a page, as the boxes of its lines once the page is turned. */
export function placesOn(citation: Citation, page: number, turns = 0): Box[][] {
  if (!citation.evidence) return [];
  const { boxes, otherPlaces = [], nextPageBoxes } = citation.evidence;
  const fromCitedPage = [[boxes, ...otherPlaces], [nextPageBoxes]];
  return (fromCitedPage[page - openingPage(citation)] ?? [])
    .filter((place) => place.length > 0)
    .map((place) => place.map((box) => turned(box, turns)));
}

/** A picture's width over its height, once it is turned. */
export function ratioOf({ width, height }: Size, turns: number): number {
  return turns % 2 ? height / width : width / height;
}
