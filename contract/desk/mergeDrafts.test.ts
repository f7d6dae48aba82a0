import fc from "fast-check";
import { expect, test } from "vitest";
import { mergeDrafts } from "./mergeDrafts";

const finding = (key, fields = {}) => ({
  key,
  number: null,
  title: key,
  recommendation: key,
  deleted: false,
  contested: false,
  ...fields,
});
const BASE = {
  summary: "",
  note: "",
  findings: ["a", "b", "c"].map((key) => finding(key)),
};

/** What one reviewer may make of the base. All that they type starts with their name. */
const editedBy = (name) =>
  fc
    .array(
      fc.tuple(
        fc.constantFrom(
          "title",
          "recommendation",
          "summary",
          "add",
          "move",
          "delete",
          "drop",
        ),
        fc.nat(),
      ),
      { maxLength: 5 },
    )
    .map((steps) => {
      const draft = structuredClone(BASE);
      for (const [step, [what, place]] of steps.entries()) {
        const { findings } = draft;
        const [text, at] = [`${name}${step}`, place % findings.length];
        if (what === "summary") draft.summary = text;
        else if (what === "add" || findings.length === 0)
          findings.push(finding(text));
        else if (what === "move") findings.push(...findings.splice(at, 1));
        else if (what === "drop") findings.splice(at, 1);
        else if (what === "delete") findings[at].deleted = true;
        else findings[at][what] = text;
      }
      return draft;
    });
const typedIn = ({ summary, findings }) =>
  [
    summary,
    ...findings
      .filter(({ deleted }) => !deleted)
      .flatMap((one) => [one.title, one.recommendation]),
  ]
    .join()
    .match(/(ana|ion)\d/g) ?? [];
const always = (check) =>
  fc.assert(fc.property(editedBy("ana"), editedBy("ion"), check), {
    seed: 27,
    numRuns: 500,
  });

test("a merge keeps all that either reviewer typed, under keys that differ", () => {
  always((mine, theirs) => {
    const merged = mergeDrafts(BASE, mine, theirs, "1");
    expect(typedIn(merged)).toEqual(
      expect.arrayContaining([...typedIn(mine), ...typedIn(theirs)]),
    );
    expect(new Set(merged.findings.map(({ key }) => key)).size).toBe(
      merged.findings.length,
    );
  });
});

test("a change by one side, or the same by both, is taken as it is", () => {
  always((draft) => {
    expect(mergeDrafts(BASE, BASE, draft, "1")).toEqual(draft);
    expect(mergeDrafts(BASE, draft, BASE, "1")).toEqual(draft);
    expect(mergeDrafts(BASE, draft, draft, "1")).toEqual(draft);
  });
});

test("two fields of a finding are joined, and two wordings of one field stand apart", () => {
  const edited = (fields) => ({
    ...BASE,
    findings: [finding("a", { number: 1, ...fields })],
  });
  const merge = (mine, theirs) =>
    mergeDrafts(edited({}), edited(mine), edited(theirs), "7").findings;
  expect(merge({ title: "mine" }, { recommendation: "theirs" })).toMatchObject([
    { title: "mine", recommendation: "theirs", contested: false },
  ]);
  expect(merge({ title: "mine" }, { title: "theirs" })).toMatchObject([
    { key: "a", number: 1, title: "theirs" },
    { key: "a~7", number: null, title: "mine", contested: true },
  ]);
});
