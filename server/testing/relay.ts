import { once } from "node:events";
import { connect, createServer } from "node:net";
import { onTestFinished } from "vitest";

/** A TCP relay on loopback in front of a loopback port. It ends with the test. */
export async function startRelay(targetPort, atEnd = onTestFinished) {
  const links = new Set();
  const relay = { port: 0, accepted: 0, deaf: false };
  const server = createServer({ allowHalfOpen: true }, (near) => {
    relay.accepted += 1;
    const far = connect(targetPort, "127.0.0.1");
    const link = { near, far, dead: relay.deaf };
    links.add(link);
    for (const socket of [near, far]) {
      socket.on("error", () => {});
      socket.on("close", () => {
        if (link.dead) return;
        links.delete(link);
        near.end();
        far.destroy();
      });
    }
    if (!link.dead) near.pipe(far).pipe(near);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  atEnd(() => {
    server.close();
    for (const { near, far } of links) {
      near.destroy();
      far.destroy();
    }
  });
  return Object.assign(relay, {
    port: server.address().port,
    open: () => links.size,
    /** The open connections pass nothing more, not even their end. With `deaf`, new ones start so. */
    killSilently() {
      for (const link of links) {
        link.dead = true;
        link.near.unpipe().pause();
        link.far.unpipe().pause();
      }
    },
  });
}
