import type { Vault } from "./vaultTypes";

const KEY = "session";
// A lock reaches the next tab sooner than a localStorage write does, so it is held a little longer.
const HANDOVER_MS = 500;

export const vault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
  watch(listener) {
    window.addEventListener("storage", ({ key }) => {
      if (key === KEY || key === null) listener();
    });
  },
  exclusively(task) {
    // Browsers offer locks on HTTPS and loopback only, not to a trial over the local network.
    if (!navigator.locks) return task();
    return new Promise((resolve, reject) => {
      navigator.locks
        .request(KEY, async () => {
          await task().then(resolve, reject);
          await new Promise((release) => setTimeout(release, HANDOVER_MS));
        })
        .catch(reject);
    });
  },
};
