import type { Box, Finding } from "@bidcheck/contract";
import { clamp } from "./viewport";

/** The page to open: the cited one, or the nearest that the file has. */
export function openingPage({ page, evidence }: Finding): number {
  return clamp(page ?? 1, 1, evidence?.pageCount ?? 1);
}

/** Each place where the quote stands on a page, as the boxes of its lines. */
export function placesOn(finding: Finding, page: number): Box[][] {
  const { evidence } = finding;
  if (!evidence?.verified) return [];
  const { boxes, otherPlaces = [], nextPageBoxes } = evidence;
  const fromCitedPage = [[boxes, ...otherPlaces], [nextPageBoxes]];
  const places = fromCitedPage[page - openingPage(finding)] ?? [];
  return places.filter((place) => place.length > 0);
}
