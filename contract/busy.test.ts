import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { askWhileBusy, SERVER_TIME_HEADER } from "./index";

const ours = (status, wait) =>
  new Response(null, {
    status,
    headers: {
      [SERVER_TIME_HEADER]: "1",
      ...(wait && { "retry-after": wait }),
    },
  });

/** The seconds at which the server was asked. Its last answer stands for all later ones. */
async function askedAt(...answers) {
  const start = Date.now();
  const times = [];
  const outcome = askWhileBusy(async () => {
    times.push((Date.now() - start) / 1000);
    return answers[times.length - 1] ?? answers.at(-1);
  });
  await vi.runAllTimersAsync();
  expect(await outcome).toBe(answers.at(-1));
  return times;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("a busy server is asked again at the time that it names", async () => {
  expect(await askedAt(ours(503, "2"), ours(503, "5"), ours(200))).toEqual([
    0, 2, 7,
  ]);
});

test("one that stays busy is given up after 90 s", async () => {
  expect(await askedAt(ours(503, "30"))).toEqual([0, 30, 60, 90]);
});

test.each([
  ["a failure that names no time", ours(503)],
  ["a time beyond anyone's patience", ours(503, "600")],
  ["a time that is no number", ours(503, "soon")],
  ["a sign-in limit", ours(429, "5")],
  [
    "a proxy's answer",
    new Response(null, { status: 503, headers: { "retry-after": "5" } }),
  ],
])("%s is final", async (_, answer) => {
  expect(await askedAt(answer)).toEqual([0]);
});
