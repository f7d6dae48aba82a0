import { randomBytes } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { findingsWithTicks, sealFindings } from "./storedFindings";

const awkwardText = fc
  .array(
    fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("\n,", '"tick":null}', '{"id":"', "ș", "ђ"),
    ),
  )
  .map((parts) => parts.join(""));

test("each tick lands on the finding with its id, whatever the order and the text", () => {
  const finding = fc.record({
    quote: awkwardText,
    id: fc.uuid(),
    tick: fc.option(fc.record({ fixed: fc.boolean() })),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(finding, { selector: ({ id }) => id }),
      (findings) => {
        const key = randomBytes(32);
        const stored = findings.map(({ tick: _, ...rest }) => rest);
        const ticks = new Map(
          findings.toReversed().map(({ id, tick }) => [id, tick]),
        );
        const sealed = sealFindings(key, "report", stored);
        const pieces = findingsWithTicks(key, "report", sealed, ticks);
        expect(JSON.parse(`[${Buffer.concat(pieces)}]`)).toEqual(findings);
      },
    ),
    { seed: 12, numRuns: 200 },
  );
});
