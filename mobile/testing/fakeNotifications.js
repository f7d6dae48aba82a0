// expo-notifications over `phone.notifications`. As in its source, the last tap lives in the app's process.
const { phone } = require("./phone");

function listeners(event) {
  phone.process[event] ??= new Set();
  return phone.process[event];
}

const listenTo = (event) => (listener) => {
  const all = listeners(event).add(listener);
  return { remove: () => all.delete(listener) };
};

/** A notification reaches the phone. `data` is what the library reads from a push's `body`. */
function deliver(data, identifier = String(Math.random()), body = "") {
  const { notifications, process } = phone;
  if (notifications.permission !== "granted") return undefined;
  const notification = { request: { identifier, content: { body, data } } };
  if (process.showsInForeground || !process.unmount) {
    notifications.shown.push(notification);
  }
  for (const listener of listeners("onReceive")) listener(notification);
  return notification;
}

/** With no app running, the tap belongs to the next launch. */
function tap(notification) {
  const { notifications, process } = phone;
  notifications.shown = notifications.shown.filter(
    (one) => one !== notification,
  );
  if (process.unmount) process.lastTap = { notification };
  else notifications.launchTap = { notification };
  for (const listener of listeners("onTap")) listener({ notification });
}

function library() {
  const { notifications, process } = phone;
  process.lastTap = notifications.launchTap;
  notifications.launchTap = undefined;
  return {
    getPermissionsAsync: async () => ({ status: notifications.permission }),
    async requestPermissionsAsync() {
      if (notifications.permission === "undetermined") {
        notifications.prompts++;
        notifications.permission = notifications.answer;
      }
      return { status: notifications.permission };
    },
    async getDevicePushTokenAsync() {
      notifications.registered = true;
      return { type: "ios", data: notifications.token };
    },
    async unregisterForNotificationsAsync() {
      notifications.registered = false;
    },
    setNotificationHandler(handler) {
      process.showsInForeground = Boolean(handler);
    },
    addNotificationReceivedListener: listenTo("onReceive"),
    addNotificationResponseReceivedListener: listenTo("onTap"),
    getLastNotificationResponse: () => process.lastTap ?? null,
    clearLastNotificationResponse() {
      process.lastTap = undefined;
    },
    scheduleNotificationAsync: async ({ identifier, content }) =>
      void deliver(content.data, identifier, content.body),
    getPresentedNotificationsAsync: async () => notifications.shown,
    async dismissNotificationAsync(identifier) {
      notifications.shown = notifications.shown.filter(
        ({ request }) => request.identifier !== identifier,
      );
    },
  };
}

module.exports = { deliver, library, tap };
