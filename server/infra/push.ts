import {
  NOTIFICATION_SENTENCES,
  type NotificationEvent,
} from "@bidcheck/contract";
import apn from "@parse/node-apn";
import type { ApnsSettings } from "./settings";

export interface PushChannel {
  /** Throws where another try may succeed. */
  send(
    deviceToken: string,
    event: NotificationEvent,
  ): Promise<"sent" | "refused" | "unregistered">;
  close(): Promise<void>;
}

const LIFETIME_SECONDS = 24 * 60 * 60;
const TOKEN_FAULTS = ["BadDeviceToken", "DeviceTokenNotForTopic"];

/** `connection` points the channel at a server other than Apple's. */
export function createApnsChannel(
  { key, keyId, teamId, topic, production }: ApnsSettings,
  connection: { address?: string; port?: number; ca?: Buffer[] } = {},
): PushChannel {
  const provider = new apn.Provider({
    token: { key, keyId, teamId },
    production,
    // The job queue retries.
    connectionRetryLimit: 0,
    ...connection,
  });
  return {
    async send(deviceToken, { id, checkId, type }) {
      const notification = new apn.Notification({
        topic,
        pushType: "alert",
        alert: NOTIFICATION_SENTENCES[type],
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
      throw Object.assign(
        new Error("APNs did not take the notification", {
          cause: failure.error,
        }),
        { code: reason },
      );
    },
    close: () => provider.shutdown(),
  };
}
