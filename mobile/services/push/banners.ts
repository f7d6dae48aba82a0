import type { NotificationEvent, PushPayload } from "@bidcheck/contract";
import { createStore } from "zustand/vanilla";
import { topicOf } from "./topic";

/** The notifications that the page draws itself, where there is no system to do it. Oldest first. */
export const banners = createStore<{ events: NotificationEvent[] }>(() => ({
  events: [],
}));

export const bannerTapHandlers = new Set<(payload: PushPayload) => void>();

export function hideBanners(
  which: (event: NotificationEvent) => boolean,
): void {
  banners.setState(({ events }) => ({
    events: events.filter((event) => !which(event)),
  }));
}

export function showBanner(event: NotificationEvent): void {
  hideBanners((earlier) => topicOf(earlier) === topicOf(event));
  banners.setState(({ events }) => ({ events: [...events, event] }));
}

export function tapBanner(event: NotificationEvent): void {
  hideBanners((shown) => shown === event);
  for (const handler of bannerTapHandlers) handler(event);
}
