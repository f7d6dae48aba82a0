import type { Service } from "@bidcheck/contract";
import { Platform } from "react-native";
import type { LocalData } from "@/services/localData/types";
import { deviceGateway } from "./deviceGateway";
import { forgetCursor, localGateway } from "./localGateway";
import type { PushGateway } from "./types";

/** The local gateway, unless the server can reach this phone through Apple. */
export function gatewayFor(channel?: Service["push"]): PushGateway {
  return channel === "apns" && Platform.OS === "ios"
    ? deviceGateway
    : localGateway;
}

export const deliveredNotifications: LocalData = {
  async wipe() {
    await Promise.all([
      forgetCursor(),
      deviceGateway.dismiss(() => true),
      deviceGateway.unregister(),
    ]);
  },

  // The notification of a refund stays: it leads to the refund notice.
  dropChecks: (whyGone) =>
    deviceGateway.dismiss((checkId) => whyGone(checkId) === "not_found"),
};
