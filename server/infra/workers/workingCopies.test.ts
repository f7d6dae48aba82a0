import { randomBytes } from "node:crypto";
import { existsSync, utimesSync } from "node:fs";
import { Readable } from "node:stream";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { lendOnce, readScratchFile } from "./scratchFile";
import { createWorkingCopies } from "./workingCopies";

const PIECE = 65_536;
const checkKey = randomBytes(32);
const original = (storageKey) => ({
  storageKey,
  sizeBytes: 100,
  checkKey,
  open: async () => Readable.from([Buffer.alloc(100)]),
  isHeld: async () => true,
});
const pathOf = async ({ path }) => path;

function copiesWith(maxBytes?) {
  const copies = createWorkingCopies(maxBytes);
  onTestFinished(() => copies.close());
  return copies;
}

test("any part of a scratch file reads as it was written, however it arrived", async () => {
  const bytes = randomBytes(3 * PIECE);
  const place = fc.oneof(
    fc.nat(bytes.length),
    fc.constantFrom(0, PIECE - 1, PIECE, PIECE + 1, 2 * PIECE),
  );
  await fc.assert(
    fc.asyncProperty(place, place, place, place, (size, cut, from, length) => {
      const whole = bytes.subarray(0, size);
      const chunks = [whole.subarray(0, cut), whole.subarray(cut)];
      return lendOnce(async () => Readable.from(chunks))((file) =>
        readScratchFile(file, async ({ read }) =>
          whole.subarray(from, from + length).equals(read(from, length)),
        ),
      );
    }),
    { seed: 4, numRuns: 100 },
  );
});

test("past the bound the copy used longest ago goes, but not from under its job", async () => {
  const copies = copiesWith(250);
  const paths = [];
  await copies.lend(original("a"), async ({ path }) => {
    paths.push(path);
    for (const name of ["b", "c"])
      paths.push(await copies.lend(original(name), pathOf));
    expect(existsSync(path)).toBe(true);
  });
  await copies.review();
  expect(paths.map(existsSync)).toEqual([false, true, true]);
  await copies.close();
  expect(paths.some(existsSync)).toBe(false);
});

test("a copy opens only with its check's key", async () => {
  const copies = copiesWith();
  const read = (file) => readScratchFile(file, async ({ read }) => read(0, 9));
  expect(await copies.lend(original("a"), read)).toEqual(Buffer.alloc(9));
  await expect(
    copies.lend({ ...original("a"), checkKey: randomBytes(32) }, read),
  ).rejects.toThrow(/authenticate/);
});

test("a server removes what a killed one left, and not what a living one uses", async () => {
  const other = copiesWith();
  const left = await other.lend(original("a"), pathOf);
  const inUse = await other.lend(original("b"), pathOf);
  utimesSync(left, new Date(), new Date(Date.now() - 21 * 60_000));
  await copiesWith().review();
  expect([left, inUse].map(existsSync)).toEqual([false, true]);
});
