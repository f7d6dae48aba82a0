import type { OwnFiles } from "./ownFiles";

const SCOPE = "/app/";
const LONGEST_WAIT_MS = 60_000;

// Browsers offer service workers on HTTPS and loopback only, and some not in a private window.
async function areStored(): Promise<boolean> {
  const registration = await navigator.serviceWorker.getRegistration(SCOPE);
  const shell = await caches.match(`${SCOPE}index.html`, {
    ignoreSearch: true,
  });
  return Boolean(registration?.active && shell);
}

async function store(): Promise<void> {
  const { installing, waiting, active } =
    await navigator.serviceWorker.register(`${SCOPE}sw.js`, { scope: SCOPE });
  if (await areStored()) return;
  await new Promise((done) => {
    setTimeout(done, LONGEST_WAIT_MS);
    const coming = installing ?? waiting;
    coming?.addEventListener("statechange", () => {
      if (["activated", "redundant"].includes(coming.state)) done(null);
    });
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = done;
    if (!coming) active?.postMessage("refill", [port2]);
  });
}

export const ownFiles: OwnFiles = {
  areStored: () => areStored().catch(() => false),
  store: () => store().catch(() => {}),
  askToKeepStorage: () => void navigator.storage?.persist().catch(() => {}),
};
