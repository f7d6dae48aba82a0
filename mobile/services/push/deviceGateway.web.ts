import { bannerTapHandlers, hideBanners, showBanner } from "./banners";
import type { PushGateway } from "./types";

/** Nothing is pushed to a browser, and banners inside the page need no permission. */
export const deviceGateway: PushGateway = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  register: async () => null,
  unregister: async () => {},
  onReceive: () => () => {},
  onTap(handler) {
    bannerTapHandlers.add(handler);
    return () => void bannerTapHandlers.delete(handler);
  },
  show: async (event) => showBanner(event),
  dismiss: async (which) => hideBanners(({ checkId }) => which(checkId)),
};
