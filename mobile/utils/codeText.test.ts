import fc from "fast-check";
import { expect, test } from "vitest";
import { findCode, nextEntry } from "./codeText";

test.each([
  "012345",
  "012 345",
  "012-345",
  "012\u00a0345",
  "012\n345",
  "012345\r\n",
  "0 1 2 3 4 5",
  "０１２３４５",
  "012345 is your Bid Checker sign-in code",
  "Your 6-digit code is 012345. It works for 10 minutes.",
  "On 06.01.2027 at 10:15, +40721000111 wrote: 012345",
])("pasting %j gives the code, over whatever was typed", (pasted) => {
  expect(nextEntry("", pasted)).toBe("012345");
  expect(nextEntry("98", `98${pasted}`)).toBe("012345");
  expect(nextEntry("98", `${pasted}98`)).toBe("012345");
  expect(nextEntry("98", `9${pasted}8`)).toBe("012345");
});

test.each(["", "12345", "1234567", "valid for 10 minutes"])(
  "%j holds no code",
  (text) => expect(findCode(text)).toBeUndefined(),
);

test("pasted text that is no code does not complete the entry and spend a try", () => {
  expect(nextEntry("98", "98+40721000111")).toBe("98");
  expect(nextEntry("", "Order 4411 of 2027")).toBe("");
});

test("a code that starts like the typed digits arrives whole", () => {
  expect(nextEntry("01", "012345")).toBe("012345");
  expect(nextEntry("01", "01012345")).toBe("012345");
});

test("keys act on the last box wherever the unseen caret stands", () => {
  expect(nextEntry("0123", "123")).toBe("012");
  expect(nextEntry("0123", "04123")).toBe("01234");
});

test("any keys give what a plain six-digit field would", () => {
  const key = fc.constantFrom(..."0123456789a -", "backspace");
  fc.assert(
    fc.property(fc.array(key, { maxLength: 30, size: "max" }), (keys) => {
      let entry = "";
      for (const pressed of keys) {
        const text =
          pressed === "backspace" ? entry.slice(0, -1) : entry + pressed;
        const plain = text.replace(/\D/g, "").slice(0, 6);
        entry = nextEntry(entry, text);
        expect(entry).toBe(plain);
      }
    }),
    { seed: 3 },
  );
});
