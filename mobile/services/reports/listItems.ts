// One tab's list: the keys that say what stands where, and what each of them is now.
import type { Words } from "@bidcheck/catalogue";
import type { Category, Finding, Report } from "@bidcheck/contract";
import { documentKey } from "./arrange";

/** A finding's number, or the key of a document for its heading. */
export type ItemKey = number | string;

export type ListItem =
  | Finding
  | { key: string; firstOfDocument: Finding }
  | { key: ItemKey; gone: true };

export const isFinding = (item: ListItem): item is Finding => "number" in item;

export const keyOf = (item: ListItem): ItemKey =>
  isFinding(item) ? item.number : item.key;

export function itemKeys(findings: Finding[], byDocument: boolean): ItemKey[] {
  return byDocument
    ? [...new Set(findings.flatMap((one) => [documentKey(one), one.number]))]
    : findings.map(({ number }) => number);
}

/** Looks keys up among a tab's findings. */
export function itemsAt(
  keys: readonly ItemKey[],
  findings: readonly Finding[],
  category: Category,
): ListItem[] {
  const headed = typeof keys[0] === "string";
  const items = new Map<ItemKey, ListItem>();
  for (const finding of findings) {
    if (finding.category !== category) continue;
    items.set(finding.number, finding);
    const key = headed && documentKey(finding);
    if (key !== false && !items.has(key))
      items.set(key, { key, firstOfDocument: finding });
  }
  return keys.map((key) => items.get(key) ?? { key, gone: true });
}

/** What stands in the place of a heading or a finding that has left its tab. */
export function whyGone(
  { correction, finding, report: text, terms }: Words,
  { findings, withdrawn }: Report,
  key: ItemKey,
): { title: string; name?: string } {
  if (typeof key === "string") return { title: correction.noLongerCited };
  const moved = findings.find(({ number }) => number === key);
  if (moved) {
    const tab = terms.categories[moved.category].name;
    return { title: correction.movedTo({ tab }), name: text.numbered(moved) };
  }
  const left = withdrawn.find(({ number }) => number === key);
  return left
    ? { title: correction.withdrawn, name: text.numbered(left) }
    : { title: finding.missing };
}
