import type { NotificationEvent, ReceivedPush } from "@bidcheck/contract";
import { Platform } from "react-native";
import { notificationsApi } from "@/api/endpoints/notifications";
import { localStore } from "@/lib/storage/localStore";
import { isForeground, onForeground, onReconnect } from "@/services/signals";
import { uniqueName } from "@/utils/uniqueName";
import { deviceGateway } from "./deviceGateway";
import { topicOf } from "./topic";
import type { PushGateway } from "./types";

const POLL_MS = 10_000;
const CURSOR = "push:cursor";
const BEFORE_ALL = "00000000-0000-0000-0000-000000000000";

export const forgetCursor = (): Promise<void> => localStore.remove(CURSOR);

async function poll(handler: (payload: ReceivedPush) => void): Promise<void> {
  const cursor = await localStore.get(CURSOR);
  const events = await notificationsApi.events(cursor ?? BEFORE_ALL);
  const latest = events.at(-1)?.id ?? cursor ?? BEFORE_ALL;
  if (latest !== cursor) await localStore.set(CURSOR, latest);
  // What happened before this sign-in is not news.
  if (cursor === null) return;

  // An event of an unknown type has no sentence to show, but its check has changed.
  const changed = new Map<string, ReceivedPush>();
  const toShow = new Map<string, NotificationEvent>();
  for (const { id, checkId, type } of events) {
    if (!checkId) continue;
    changed.set(checkId, { checkId, type });
    if (type) toShow.set(topicOf({ checkId, type }), { id, checkId, type });
  }
  for (const push of changed.values()) handler(push);
  for (const event of toShow.values()) {
    await deviceGateway.show(event).catch(() => {});
  }
}

/** Reads the server's events while the app is open, and has the device show them. */
export const localGateway: PushGateway = {
  ...deviceGateway,

  register: async () =>
    Platform.OS === "web" ? null : `local:${uniqueName()}`,

  onReceive(handler) {
    let polling = false;
    const look = async (): Promise<void> => {
      if (polling || !isForeground()) return;
      polling = true;
      // The cursor has not moved, so the next look makes up for a failed one.
      await poll(handler).catch(() => {});
      polling = false;
    };
    const timer = setInterval(look, POLL_MS);
    const stops = [onForeground(look), onReconnect(look)];
    void look();
    return () => {
      clearInterval(timer);
      for (const stop of stops) stop();
    };
  },
};
