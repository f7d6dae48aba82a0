// Joins two drafts that grew from one, so that nothing which either side wrote is lost.
import type { DraftContent, DraftFinding } from "./drafts";

export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!(a instanceof Object && b instanceof Object)) return false;
  return Object.keys({ ...a, ...b }).every((key) =>
    isSame(Reflect.get(a, key), Reflect.get(b, key)),
  );
}

/** Undefined where both changed it, each in their own way. */
function changedOne<Value>(
  base: Value,
  mine: Value,
  theirs: Value,
): Value | undefined {
  if (isSame(theirs, base) || isSame(theirs, mine)) return mine;
  return isSame(mine, base) ? theirs : undefined;
}

function mergeFields(
  base: DraftFinding | undefined,
  mine: DraftFinding,
  theirs: DraftFinding,
): DraftFinding | undefined {
  const whole = changedOne(base, mine, theirs);
  if (whole) return whole;
  const fields = (Object.keys(mine) as (keyof DraftFinding)[]).map((field) => [
    field,
    changedOne(base?.[field], mine[field], theirs[field]),
  ]);
  if (fields.some(([, value]) => value === undefined)) return;
  // What one side deleted stays while the other works on it.
  return {
    ...Object.fromEntries(fields),
    deleted: mine.deleted && theirs.deleted,
  };
}

function byKey({ findings }: DraftContent): Map<string, DraftFinding> {
  return new Map(findings.map((finding) => [finding.key, finding]));
}

/** The key of my version of a finding, where theirs has kept the finding's own. */
export function contestedKey(key: string, occasion: string): string {
  return `${key}~${occasion}`;
}

export function uncontestedKey(key: string): string {
  return key.replace(/~.*/, "");
}

/** `occasion` is any text that no earlier merge of this draft has used. */
export function mergeDrafts(
  base: DraftContent,
  mine: DraftContent,
  theirs: DraftContent,
  occasion: string,
): DraftContent {
  const [inBase, inMine, inTheirs] = [byKey(base), byKey(mine), byKey(theirs)];

  function versionsOf(key: string): DraftFinding[] {
    const [was, my, their] = [
      inBase.get(key),
      inMine.get(key),
      inTheirs.get(key),
    ];
    const standing = their ? [their] : [];
    if (!my) return isSame(their, was) ? [] : standing;
    if (isSame(my, was)) return standing;
    const merged = their ? mergeFields(was, my, their) : !was && my;
    if (merged) return [merged];
    return [
      ...standing,
      {
        ...my,
        key: contestedKey(key, occasion),
        number: null,
        contested: true,
      },
    ];
  }

  const mergeText = (field: "summary" | "note"): string =>
    changedOne(base[field], mine[field], theirs[field]) ??
    `${theirs[field]}\n\n${mine[field]}`;

  const keptMyOrder = base.findings.every(
    ({ key }, at) => mine.findings[at]?.key === key,
  );
  const [leading, following] = keptMyOrder
    ? [inTheirs, inMine]
    : [inMine, inTheirs];
  return {
    summary: mergeText("summary"),
    note: mergeText("note"),
    findings: [...new Set([...leading.keys(), ...following.keys()])].flatMap(
      versionsOf,
    ),
  };
}
