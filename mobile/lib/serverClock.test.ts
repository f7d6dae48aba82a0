import fc from "fast-check";
import { expect, test } from "vitest";
import { noteServerTime, serverOffset } from "./serverClock";

test("the offset is never ahead of the truth, nor behind by more than the last round trip", () => {
  const delay = fc.nat(5_000);
  const calls = fc.array(fc.tuple(delay, delay), { minLength: 1 });
  let years = 0;
  fc.assert(
    fc.property(calls, fc.boolean(), (trips, ahead) => {
      // Each run is a phone whose clock was just set to another year.
      const truth = (ahead ? -1 : 1) * ++years * 365 * 86_400_000;
      let phone = 1_800_000_000_000;
      for (const [there, back] of trips) {
        noteServerTime(phone + there + truth, phone, phone + there + back);
        phone += there + back;
        expect(serverOffset()).toBeLessThanOrEqual(truth);
        expect(serverOffset()).toBeGreaterThanOrEqual(truth - back);
      }
    }),
    { seed: 5 },
  );
});
