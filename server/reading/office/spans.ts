import type { ExcerptSpan } from "@bidcheck/contract";
import type { Mark } from "./passages";

/** Of unmarked text, on each side of a mark or at the start of a neighbour. */
const CONTEXT_CHARACTERS = 300;

function start(text: string): string {
  return text
    .slice(0, CONTEXT_CHARACTERS)
    .replace(/\s\S{0,40}$|[\ud800-\udbff]$/, "");
}

function end(text: string): string {
  return text
    .slice(-CONTEXT_CHARACTERS)
    .replace(/^\S{0,40}\s|^[\udc00-\udfff]/, "");
}

/** A text with its marks. Long stretches without one are cut down to their ends beside a mark, or to `side`. */
export function spansOf(
  text: string,
  marks: Pick<Mark, "start" | "end">[],
  side: "start" | "end" = "start",
): ExcerptSpan[] {
  const spans: ExcerptSpan[] = [];
  const addPlain = (
    plain: string,
    keepsStart: boolean,
    keepsEnd: boolean,
  ): void => {
    const room = CONTEXT_CHARACTERS * (keepsStart && keepsEnd ? 2.2 : 1.2);
    const ends = [keepsStart && start(plain), "…", keepsEnd && end(plain)];
    const shown = plain.length <= room ? plain : ends.filter(Boolean).join(" ");
    if (shown) spans.push({ text: shown, marked: false });
  };
  let done = 0;
  for (const mark of marks) {
    addPlain(text.slice(done, Math.max(done, mark.start)), done > 0, true);
    spans.push({
      text: text.slice(Math.max(done, mark.start), mark.end),
      marked: true,
    });
    done = mark.end;
  }
  const keepsStart = done > 0 || side === "start";
  addPlain(text.slice(done), keepsStart, !keepsStart);
  return spans;
}

/** Up to `limit` of the candidates, in order: the marked ones, then those nearest to the first of them. */
export function around(
  candidates: number[],
  marked: number[],
  limit: number,
): number[] {
  const first = marked[0] ?? 0;
  const chosen = new Set(marked);
  for (const one of candidates.toSorted(
    (a, b) => Math.abs(a - first) - Math.abs(b - first),
  ))
    if (chosen.size < limit) chosen.add(one);
  return [...chosen].sort((a, b) => a - b);
}
