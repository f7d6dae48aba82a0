import {
  type NotificationEvent,
  notificationListSchema,
} from "@bidcheck/contract";
import { call, json, nothing } from "@/api/client";

export const notificationsApi = {
  registerDevice: (pushToken: string): Promise<void> =>
    call("devices", nothing, {
      method: "post",
      json: { pushToken, platform: "ios" },
    }),

  /** Oldest first. */
  events: async (after: string): Promise<NotificationEvent[]> =>
    (
      await call("notifications", json(notificationListSchema), {
        searchParams: { after },
      })
    ).events,
};
