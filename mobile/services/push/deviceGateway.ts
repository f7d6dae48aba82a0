import { type ReceivedPush, receivedPushSchema } from "@bidcheck/contract";
import * as Notifications from "expo-notifications";
import { wordsStore } from "@/lib/wordsStore";
import type { PushGateway } from "./types";

function payloadOf(
  notification?: Notifications.Notification,
): ReceivedPush | undefined {
  return receivedPushSchema.safeParse(notification?.request.content.data).data;
}

/** Apple's own channel. Expo's push service is never contacted. */
export const deviceGateway: PushGateway = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    const ios = { allowAlert: true, allowSound: true };
    return (await Notifications.requestPermissionsAsync({ ios })).status;
  },

  register: async () => (await Notifications.getDevicePushTokenAsync()).data,

  unregister: () => Notifications.unregisterForNotificationsAsync(),

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(
      (notification) => {
        const payload = payloadOf(notification);
        if (payload) handler(payload);
      },
    );
    return () => subscription.remove();
  },

  onTap(handler) {
    // Without a handler iOS shows nothing, and so nothing to tap, while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    // The library holds the last tap until it is cleared, the one that launched the app included.
    const takeTap = (): void => {
      const tap = Notifications.getLastNotificationResponse();
      Notifications.clearLastNotificationResponse();
      const payload = payloadOf(tap?.notification);
      if (payload) handler(payload);
    };
    const subscription =
      Notifications.addNotificationResponseReceivedListener(takeTap);
    takeTap();
    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  async show({ id, checkId, type }) {
    const body = wordsStore.getState().terms.news[type];
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { body, data: { checkId, type } },
      trigger: null,
    });
  },

  async dismiss(which) {
    for (const shown of await Notifications.getPresentedNotificationsAsync()) {
      if (which(payloadOf(shown)?.checkId ?? "")) {
        await Notifications.dismissNotificationAsync(shown.request.identifier);
      }
    }
  },
};
