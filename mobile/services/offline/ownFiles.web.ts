import type { OwnFiles } from "./ownFiles";

const SCOPE = "/app/";

// Browsers offer service workers on HTTPS and loopback only, and some not in a private window.
const registered = async (): Promise<ServiceWorkerRegistration | undefined> =>
  navigator.serviceWorker.getRegistration(SCOPE);

const hasShell = async (): Promise<boolean> =>
  Boolean(await caches.match(`${SCOPE}index.html`, { ignoreSearch: true }));

async function install(): Promise<void> {
  const before = await registered();
  // A worker fills its store only while it is being installed.
  if (before?.active && navigator.onLine && !(await hasShell()))
    await before.unregister();
  const { installing, waiting } = await navigator.serviceWorker.register(
    `${SCOPE}sw.js`,
    { scope: SCOPE },
  );
  const worker = installing ?? waiting;
  if (!worker) return;
  await new Promise<void>((resolve) =>
    worker.addEventListener("statechange", () => {
      if (["activated", "redundant"].includes(worker.state)) resolve();
    }),
  );
}

export const ownFiles: OwnFiles = {
  areStored: () =>
    registered()
      .then((registration) => Boolean(registration?.active) && hasShell())
      .catch(() => false),
  store: () => install().catch(() => {}),
};
