import { beforeAll, beforeEach } from "vitest";
import { newEmail, ok } from "../../server/testing/harness";
import { serverSuite } from "../../server/testing/suite";
import { newDevice, settle } from "./device";

/** Call at the top of a test file: the real server on a clock that moves only when it is told to. */
export function worldSuite() {
  const email = newEmail();
  const server = serverSuite({ parts: { now: () => new Date(world.now) } });
  let bidder: Awaited<ReturnType<typeof server.signIn>>;

  const world = {
    server,
    now: Date.now(),
    /** Calls that have left a device and not yet reached the server. */
    packets: [],
    sent: [],

    async publish(findings) {
      const check = await server.createCheck({ email });
      return server.publish(check.id, Array(findings).fill({}));
    },

    load: ({ id }) => ok(bidder.call("GET", `/reports/${id}`)),

    summary: async ({ checkId }) =>
      (await ok(bidder.call("GET", `/checks/${checkId}`))).report,

    async device(report, storage?) {
      const device = newDevice(world, structuredClone(report), storage);
      await device.launch();
      return device;
    },

    /** Hands a call to the server, and returns the reply without passing it on. */
    async reach({ findingId, tick }) {
      const path = `/findings/${findingId}/tick`;
      const reply = await bidder.call("PUT", path, tick);
      return [404, 410].includes(reply.status) ? "gone" : ok(reply);
    },

    /** A good network, until nobody has anything more to send. */
    async deliverAll() {
      for (await settle(); world.packets.length > 0; await settle()) {
        const packet = world.packets.shift();
        packet.answer(await world.reach(packet));
      }
    },

    forgetCalls() {
      world.packets = [];
      world.sent = [];
    },
  };

  beforeAll(async () => {
    bidder = await server.signIn(email);
  });
  beforeEach(world.forgetCalls);
  return world;
}
