/**
 * The phone that the fakes of the native modules act on. It lives on the global object because it
 * outlasts the app: `startApp` loads every module anew, as a launch does.
 */
function newPhone() {
  return {
    storage: new Map(),
    /** In characters. */
    storageLimit: Number.POSITIVE_INFINITY,
    keychain: new Map(),
    keychainLocked: false,
    online: true,
    /** Best first. */
    languages: ["en-GB"],
    clipboard: "",
    haptics: [],
    announcements: [],
    splashHidden: false,
    keyboardFlashed: false,
    /** The rectangles that scroll views were zoomed to, each with `animated`. */
    zooms: [],
    /** By address, as `{bytes, at}`. */
    files: new Map(),
    /** What the user chooses in the next picker, as `{name, bytes}`. */
    toPick: [],
    /** Set to a promise to hold the photo picker's answer back, as iCloud does. */
    photosDelivered: undefined,
    /** The tags that keep the screen from locking. */
    awake: new Set(),
    /** Makes the latest upload report that this part of it, from 0 to 1, has been sent. */
    uploadMoves: undefined,
    cameraAllowed: true,
    /** What went to the share sheet, as `{name, bytes}`. */
    shared: [],
    settingsOpened: 0,
    /** The link that launches the app next. */
    launchLink: null,
    notifications: {
      permission: "undetermined",
      /** What the user will say to the prompt. */
      answer: "granted",
      prompts: 0,
      token: "ab12".repeat(16),
      shown: [],
    },
    /** Every request that left the phone, as "POST /auth/refresh". */
    requests: [],
    /** Set to `(request, forward) => Response` to stand between the app and the server. */
    intercept: undefined,
    /** The running app. A killed one is never answered again. */
    process: newProcess(),
  };
}

function newProcess() {
  return {
    alive: true,
    appState: "active",
    onNetwork: new Set(),
    onAppState: new Set(),
    onLink: new Set(),
    webViews: new Set(),
  };
}

globalThis.phone ??= newPhone();
const { phone } = globalThis;

function resetPhone() {
  Object.assign(phone, newPhone());
}

/** Wraps a native module's async functions so that they hang once the app that loaded them is killed. */
function whileAlive(functions) {
  const { process } = phone;
  const never = new Promise(() => {});
  const guard =
    (call) =>
    async (...args) => {
      if (!process.alive) return never;
      const [outcome] = await Promise.allSettled([
        (async () => call(...args))(),
      ]);
      if (!process.alive) return never;
      if (outcome.status === "rejected") throw outcome.reason;
      return outcome.value;
    };
  return Object.fromEntries(
    Object.entries(functions).map(([name, call]) => [name, guard(call)]),
  );
}

function setOnline(online) {
  phone.online = online;
  for (const listener of phone.process.onNetwork) {
    listener({ isConnected: online });
  }
}

/** Ends the process behind every web view, as iOS does when memory is short. */
function endWebProcess() {
  for (const view of [...phone.process.webViews]) view.end();
}

function failWebViews() {
  for (const view of [...phone.process.webViews]) view.fail();
}

/** "active", "inactive" or "background". */
function setAppState(state) {
  phone.process.appState = state;
  for (const listener of phone.process.onAppState) listener(state);
}

/** The user taps a link in another app while ours is running. */
function tapLink(url) {
  for (const listener of phone.process.onLink) listener({ url });
}

/** The user leaves the app and returns to it. */
function comeBack() {
  setAppState("background");
  setAppState("active");
}

module.exports = {
  comeBack,
  endWebProcess,
  failWebViews,
  newProcess,
  phone,
  resetPhone,
  setAppState,
  setOnline,
  tapLink,
  whileAlive,
};
