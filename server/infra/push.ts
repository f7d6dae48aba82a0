import { isIP } from "node:net";
import { connect, type TLSSocket } from "node:tls";
import type { NotificationEvent } from "@bidcheck/contract";
import apn from "@parse/node-apn";
import type { ApnsSettings } from "./settings";

export interface PushChannel {
  /** Throws where another try may succeed. */
  send(
    deviceToken: string,
    event: NotificationEvent,
    sentence: string,
  ): Promise<"sent" | "refused" | "unregistered">;
  close(): Promise<void>;
}

const LIFETIME_SECONDS = 24 * 60 * 60;
const TOKEN_FAULTS = ["BadDeviceToken", "DeviceTokenNotForTopic"];

/** `address`, `port` and `ca` point the channel at a server other than Apple's. */
export function createApnsChannel(
  { key, keyId, teamId, topic, production }: ApnsSettings,
  {
    address,
    port = 443,
    ca,
    answerMs = 5_000,
  }: { address?: string; port?: number; ca?: Buffer[]; answerMs?: number } = {},
): PushChannel {
  // The library keeps a connection that has died silently, and waits for it when closing.
  // It does replace one whose socket is gone, so the socket is ours.
  let socket: TLSSocket | undefined;
  const options = {
    token: { key, keyId, teamId },
    production,
    address,
    // The job queue retries.
    connectionRetryLimit: 0,
    requestTimeout: answerMs,
    createConnection({ hostname: host }: URL): TLSSocket {
      const servername = isIP(host) ? undefined : host;
      socket = connect({ host, port, servername, ca, ALPNProtocols: ["h2"] });
      return socket;
    },
  };
  const provider = new apn.Provider(options);

  async function hangUp(): Promise<void> {
    const dying = socket;
    if (dying && !dying.destroyed)
      await new Promise((closed) => dying.destroy().once("close", closed));
  }

  return {
    async send(deviceToken, { id, checkId, type }, sentence) {
      const notification = new apn.Notification({
        topic,
        pushType: "alert",
        alert: sentence,
        sound: "default",
        // A retry after a lost answer replaces the first banner instead of adding one.
        collapseId: id,
        expiry: Math.floor(Date.now() / 1000) + LIFETIME_SECONDS,
        // expo-notifications reads its data from the top-level `body`.
        payload: { body: { checkId, type } },
      });
      const [failure] = (await provider.send(notification, deviceToken)).failed;
      if (!failure) return "sent";
      if (Number(failure.status) === 410) return "unregistered";
      const reason = failure.response?.reason;
      if (reason && TOKEN_FAULTS.includes(reason)) return "refused";
      if (!Number(failure.status)) await hangUp();
      throw Object.assign(
        new Error("APNs did not take the notification", {
          cause: failure.error,
        }),
        { code: reason },
      );
    },
    async close() {
      await hangUp();
      // Not awaited: it never ends after a connection that failed.
      void provider.shutdown();
    },
  };
}
