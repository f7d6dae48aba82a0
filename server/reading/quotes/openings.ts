import type { Comparable } from "./comparable";

const OPENING_LENGTH = 48;

interface Branch<T> {
  next: Map<number, Branch<T>>;
  items: T[];
}

/**
 * A tree of the quotes' first characters. One pass over a page then tells which few quotes may
 * stand there, so a search of the whole file does not cost pages times quotes.
 */
export function indexOpenings<T extends { parts: string[] }>(
  items: T[],
): (text: Comparable) => T[] {
  const root: Branch<T> = { next: new Map(), items: [] };
  for (const item of items) {
    const longest = item.parts.reduce(
      (a, b) => (b.length > a.length ? b : a),
      "",
    );
    let branch = root;
    for (let at = 0; at < Math.min(longest.length, OPENING_LENGTH); at++) {
      const code = longest.charCodeAt(at);
      const child = branch.next.get(code) ?? { next: new Map(), items: [] };
      branch.next.set(code, child);
      branch = child;
    }
    branch.items.push(item);
  }

  return ({ key, starts }) => {
    const reached = new Set<Branch<T>>();
    for (let at of starts.keys()) {
      let branch = root.next.get(key.charCodeAt(at));
      while (branch) {
        if (branch.items.length > 0) reached.add(branch);
        at += 1;
        branch = branch.next.get(key.charCodeAt(at));
      }
    }
    return [...reached].flatMap((branch) => branch.items);
  };
}
