// What to say of a quote that is not found. Nothing here verifies one.
import search from "approx-string-match";
import type { ClosestText, QuoteLocation } from "../reader";
import type { Comparable } from "./comparable";
import { findRanges } from "./match";
import { UNREAD } from "./symbols";
import type { Ties } from "./tickLabels";

/** For how many of a call's missing quotes to look through a whole file. Each costs a pass over its text. */
export const MAX_SUGGESTIONS = 25;
const MAX_ERROR_SHARE = 1 / 3;
const MAX_ERRORS = 32;
const NO_TIES: Ties = { joints: new Set(), labels: new Map() };

export interface NearMiss {
  /** How many characters differ. */
  errors: number;
  /** The quote stands there, but parts words that belong together. */
  isIncomplete?: boolean;
  closest: ClosestText;
}

export interface WrittenText {
  text: Comparable;
  page: number | null;
  /** The words, as written, between two positions of the folded text. */
  written(from: number, to: number): string;
  /** A position in the folded text from which on no suggestion starts. */
  limit?: number;
}

/** So many errors leave one of so many pieces and one more intact, which is quick to rule out. */
function mayBeIn(key: string, part: string, errors: number): boolean {
  if (key.length < part.length - errors) return false;
  const length = Math.max(1, Math.floor(part.length / (errors + 1)));
  for (let at = 0; at + length <= part.length; at += length)
    if (key.includes(part.slice(at, at + length))) return true;
  return false;
}

/** Widens a stretch of the key until it could be quoted, and gives its place in the folded text. */
function quotable(
  { key, starts, ends, joints, labels }: Comparable,
  from: number,
  to: number,
): [number, number] {
  let [start, end] = [from, to];
  for (let length = -1; length < end - start; ) {
    length = end - start;
    while (start > 0 && (!starts.has(start) || joints.has(start))) start--;
    while (end < key.length && (!ends.has(end) || joints.has(end))) end++;
    for (let at = start; at < end; at++) {
      const [first, last] = labels.get(at) ?? [start, end];
      [start, end] = [Math.min(start, first), Math.max(end, last)];
    }
  }
  return [starts.get(start) ?? 0, ends.get(end) ?? 0];
}

function findNearly(
  text: Comparable,
  parts: string[],
  maxErrors: number,
): (Omit<NearMiss, "closest"> & { ranges: [number, number][] }) | null {
  const cut = findRanges({ ...text, ...NO_TIES }, parts);
  if (cut && !findRanges(text, parts)) {
    const ranges = cut.starts.map((start, index) =>
      quotable(text, start, start + (parts[index]?.length ?? 0)),
    );
    return { ranges, errors: 0, isIncomplete: true };
  }
  const ranges: [number, number][] = [];
  let errors = 0;
  let from = 0;
  for (const part of parts) {
    const rest = text.key.slice(from);
    const allowed = Math.min(maxErrors - errors, part.length - 1);
    if (allowed < 0 || !mayBeIn(rest, part, allowed)) return null;
    // Of equally good ends in one place, the last takes in a last word that differs.
    const matches = search(rest, part, allowed);
    const match = matches.findLast(({ start }) => start === matches[0]?.start);
    if (!match) return null;
    ranges.push(quotable(text, from + match.start, from + match.end));
    errors += match.errors;
    from += match.end;
  }
  return { ranges, errors };
}

function errorsAllowed(best: NearMiss | undefined, parts: string[]): number {
  const toBeat = best?.errors ?? MAX_ERRORS + 1;
  const share = Math.floor(parts.join("").length * MAX_ERROR_SHARE);
  return Math.min(share, toBeat - 1);
}

/** False if `nearerMiss` would find nothing in any of the texts whose keys are joined here. */
export function mayComeNearer(
  best: NearMiss | undefined,
  parts: string[],
  keys: string,
): boolean {
  const errors = Math.max(0, errorsAllowed(best, parts));
  return parts.every(
    (part) => search(keys, part, Math.min(errors, part.length - 1)).length > 0,
  );
}

/** For a text that does not hold the quote: what in it comes closest, unless `best` is as close. */
export function nearerMiss(
  best: NearMiss | undefined,
  parts: string[],
  { text, page, written, limit = Infinity }: WrittenText,
): NearMiss | undefined {
  if (best?.isIncomplete) return best;
  const found = findNearly(text, parts, errorsAllowed(best, parts));
  if (!found?.ranges[0] || found.ranges[0][0] >= limit) return best;
  const words = found.ranges.map((range) => written(...range)).join(" … ");
  return {
    errors: found.errors,
    isIncomplete: found.isIncomplete,
    closest: { page, text: words.replaceAll(UNREAD, "…") },
  };
}

/** Adds the suggestion to the answer for a missing quote. Words that do stand there are not refused. */
export function withNearMiss(
  location: Exclude<QuoteLocation, { outcome: "found" }>,
  miss: NearMiss | undefined,
): QuoteLocation {
  if (!miss) return location;
  const { isIncomplete, closest } = miss;
  return isIncomplete
    ? { outcome: "unreadable", reason: "incomplete", closest }
    : { ...location, closest };
}
