import { expect, test } from "vitest";
import { hasLapsed, resendWaitSeconds } from "./codeTiming";

const code = { sentAt: 1_000_000_000, resent: false };

test.each([
  [0, 60],
  [20_000, 40],
  [59_999, 1],
  [60_000, 0],
  [-3_600_000, 0],
])("%i ms after sending, Resend waits %i s", (elapsed, wait) => {
  expect(resendWaitSeconds(code, code.sentAt + elapsed)).toBe(wait);
});

test("a code lapses after ten minutes, and one of unknown age is left to the server", () => {
  expect(hasLapsed(code, code.sentAt + 599_999)).toBe(false);
  expect(hasLapsed(code, code.sentAt + 600_000)).toBe(true);
  expect(hasLapsed({ ...code, sentAt: null }, code.sentAt)).toBe(false);
});

test("a request that got no answer can be repeated after 20 s", () => {
  const unconfirmed = { ...code, unconfirmed: true };
  expect(resendWaitSeconds(unconfirmed, code.sentAt + 19_000)).toBe(1);
  expect(resendWaitSeconds(unconfirmed, code.sentAt + 20_000)).toBe(0);
});
