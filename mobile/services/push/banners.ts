import type { NotificationEvent, PushPayload } from "@bidcheck/contract";
import { createStore } from "zustand/vanilla";

const SHOWN_MS = 12_000;
const MOST_SHOWN = 3;

/** The notifications that the page draws itself, where there is no system to do it. */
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
  hideBanners(({ checkId }) => checkId === event.checkId);
  banners.setState(({ events }) => ({
    events: [event, ...events].slice(0, MOST_SHOWN),
  }));
  setTimeout(() => hideBanners((shown) => shown === event), SHOWN_MS);
}

export function tapBanner(event: NotificationEvent): void {
  hideBanners((shown) => shown === event);
  for (const handler of bannerTapHandlers) handler(event);
}
