import type { Vault } from "./vaultTypes";

const KEY = "session";

export const vault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
  watch(listener) {
    window.addEventListener("storage", ({ key }) => {
      if (key === KEY || key === null) listener();
    });
  },
  // Browsers offer locks on HTTPS and loopback only, not to a trial over the local network.
  exclusively: async (task) =>
    navigator.locks ? await navigator.locks.request(KEY, task) : task(),
};
