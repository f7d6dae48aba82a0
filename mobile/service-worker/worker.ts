// Keeps the web app's own files, so that it opens with no network. It leaves the API's calls alone.
import { NetworkOnly, type PrecacheEntry, Serwist } from "serwist";

/** Filled in by build.mts. */
declare const OWN_FILES: PrecacheEntry[];

const SHELL = "index.html";
const SILENCE_SECONDS = 3;

const newestShell = new NetworkOnly({
  networkTimeoutSeconds: SILENCE_SECONDS,
  plugins: [
    {
      fetchDidSucceed({ response }) {
        // A proxy's error page is as good as no answer.
        if (response.status >= 500) throw new Error("The server is down");
        return response;
      },
    },
  ],
});

const serwist = new Serwist({
  precacheEntries: OWN_FILES,
  // Otherwise /app/ itself would come from the store, and be one release behind.
  precacheOptions: { directoryIndex: null, cleanURLs: false },
  runtimeCaching: [
    {
      matcher: ({ request }) => request.mode === "navigate",
      handler: newestShell,
    },
  ],
  fallbacks: { entries: [{ url: SHELL, matcher: () => true }] },
  skipWaiting: true,
  clientsClaim: true,
});
serwist.addEventListeners();

/** Serwist stores a lost file again when asked for it. The shell comes last, as the sign that all are there. */
async function refill(event: MessageEvent): Promise<void> {
  const others = OWN_FILES.map(({ url }) => url).filter((url) => url !== SHELL);
  for (const url of [...others, SHELL])
    await serwist.handleRequest({ request: new Request(url), event });
}

// The page's one message says that the store has been emptied.
addEventListener("message", (event) => {
  const reply = (): void => event.ports[0]?.postMessage(null);
  refill(event).then(reply, reply);
});
