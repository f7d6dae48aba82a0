import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { startLocalApns } from "../testing/apns";
import { freePort } from "../testing/privateServices";
import { startRelay } from "../testing/relay";

const apns = await startLocalApns();
afterAll(apns.close);

const send = (channel) =>
  channel.send(
    "ab12",
    {
      id: randomUUID(),
      checkId: randomUUID(),
      type: "report_ready",
    },
    "Your report is ready",
  );

async function openRelayed() {
  const relay = await startRelay(apns.port);
  const channel = apns.openChannel({ port: relay.port, answerMs: 1_500 });
  return { relay, channel };
}

test("a connection that died silently is replaced, and does not hold up closing", async () => {
  const { relay, channel } = await openRelayed();
  expect(await send(channel)).toBe("sent");
  relay.killSilently();
  await expect(send(channel)).rejects.toThrow("APNs did not take");
  expect(await send(channel)).toBe("sent");
  expect(relay.accepted).toBe(2);

  relay.killSilently();
  await channel.close();
});

test("so is one that was never answered at all", async () => {
  const { relay, channel } = await openRelayed();
  relay.deaf = true;
  await expect(send(channel)).rejects.toThrow("APNs did not take");
  relay.deaf = false;
  expect(await send(channel)).toBe("sent");
  await channel.close();
});

test("a refusal from Apple keeps the connection", async () => {
  const { relay, channel } = await openRelayed();
  apns.answers.set("ab12", [[429, "TooManyRequests"]]);
  await expect(send(channel)).rejects.toThrow("APNs did not take");
  expect(await send(channel)).toBe("sent");
  expect(relay.accepted).toBe(1);
  await channel.close();
});

test("the channel closes after a refused connection", async () => {
  const channel = apns.openChannel({ port: await freePort() });
  await expect(send(channel)).rejects.toThrow("APNs did not take");
  await channel.close();
});
