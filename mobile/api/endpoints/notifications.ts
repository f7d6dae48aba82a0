import {
  type ReceivedEvent,
  receivedEventListSchema,
} from "@bidcheck/contract";
import { call, json, nothing } from "@/api/client";

export const notificationsApi = {
  registerDevice: (pushToken: string): Promise<void> =>
    call("devices", nothing, {
      method: "post",
      json: { pushToken, platform: "ios" },
    }),

  /** Oldest first. */
  events: async (after: string): Promise<ReceivedEvent[]> =>
    (
      await call("notifications", json(receivedEventListSchema), {
        searchParams: { after },
      })
    ).events,
};
