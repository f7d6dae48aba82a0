import fc from "fast-check";
import { expect, test } from "vitest";
import { CallerGone } from "./errors";
import { networkOf, proxyTest } from "./network";

test("an address is the same caller with any port", () => {
  const port = fc.integer({ min: 1, max: 65_535 });
  fc.assert(
    fc.property(fc.ipV4(), fc.ipV6(), port, (v4, v6, port) => {
      expect(networkOf(`${v4}:${port}`)).toBe(v4);
      expect(networkOf(`[${v6}]:${port}`)).toBe(networkOf(v6));
    }),
    { seed: 2027 },
  );
});

test("proxies named by address are recognised with a port too", () => {
  const isProxy = proxyTest(["10.0.0.0/8", "192.0.2.5", "2001:db8::/32"]);
  const proxies = ["10.1.2.3:443", "::ffff:192.0.2.5", "[2001:db8::9]:443"];
  const others = ["192.0.2.6:443", "2001:db9::1", "unknown"];
  expect([...proxies, ...others].filter(isProxy)).toEqual(proxies);
});

test("a caller without an address has hung up", () => {
  expect(() => networkOf(undefined)).toThrow(CallerGone);
});
