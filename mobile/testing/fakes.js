// In-memory stand-ins for native modules. None of our own code is replaced.
const { phone, whileAlive } = require("./phone");

const listen = (listeners, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

exports.asyncStorage = () => ({
  __esModule: true,
  default: whileAlive({
    getItem: (key) => phone.storage.get(key) ?? null,
    multiGet: (keys) =>
      keys.map((key) => [key, phone.storage.get(key) ?? null]),
    getAllKeys: () => [...phone.storage.keys()],
    setItem(key, value) {
      const after = new Map(phone.storage).set(key, value);
      if ([...after].flat().join("").length > phone.storageLimit) {
        throw new Error("No space left on device");
      }
      phone.storage.set(key, value);
    },
    removeItem: (key) => void phone.storage.delete(key),
    multiRemove(keys) {
      for (const key of keys) phone.storage.delete(key);
    },
  }),
});

function keychain() {
  if (phone.keychainLocked) throw new Error("User interaction is not allowed");
  return phone.keychain;
}

exports.secureStore = () =>
  whileAlive({
    getItemAsync: (key) => keychain().get(key) ?? null,
    setItemAsync: (key, value) => void keychain().set(key, value),
    deleteItemAsync: (key) => void keychain().delete(key),
  });

exports.network = () => ({
  ...whileAlive({
    getNetworkStateAsync: () => ({ isConnected: phone.online }),
  }),
  addNetworkStateListener: (listener) =>
    listen(phone.process.onNetwork, listener),
});

exports.appState = () => ({
  __esModule: true,
  default: {
    get currentState() {
      return phone.process.appState;
    },
    addEventListener: (type, listener) =>
      listen(
        type === "change" ? phone.process.onAppState : new Set(),
        listener,
      ),
  },
});

exports.linking = () => {
  const { launchLink } = phone;
  phone.launchLink = null;
  return {
    ...whileAlive({
      getInitialURL: () => launchLink,
      openSettings: () => void phone.settingsOpened++,
    }),
    addEventListener: (_type, listener) =>
      listen(phone.process.onLink, listener),
  };
};

exports.haptics = () => ({
  ImpactFeedbackStyle: { Light: "light" },
  NotificationFeedbackType: { Success: "success", Error: "error" },
  impactAsync: async (style) => void phone.haptics.push(style),
  notificationAsync: async (type) => void phone.haptics.push(type),
});

exports.clipboard = () =>
  whileAlive({
    getStringAsync: () => phone.clipboard,
    setStringAsync(text) {
      phone.clipboard = text;
      return true;
    },
  });

exports.localization = () => ({
  getLocales: () => phone.languages.map((languageTag) => ({ languageTag })),
});

exports.splashScreen = () => ({
  preventAutoHideAsync: async () => true,
  hide() {
    phone.splashHidden = true;
  },
});

// Expo replaces fetch with its native one. Node's own is still there outside Jest's sandbox.
exports.nodeFetch = require("node:vm").runInThisContext("fetch");

exports.fetch = (input, init) =>
  whileAlive({
    async send() {
      if (!phone.online) throw new TypeError("Network request failed");
      const request = new Request(input, init);
      phone.requests.push(`${request.method} ${new URL(request.url).pathname}`);
      const forward = () => exports.nodeFetch(request);
      return phone.intercept ? phone.intercept(request, forward) : forward();
    },
  }).send();
