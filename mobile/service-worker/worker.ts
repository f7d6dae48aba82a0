// Keeps the web app's own files, so that it opens with no network. It leaves the API's calls alone.
import { NetworkOnly, type PrecacheEntry, Serwist } from "serwist";

/** Filled in by build.mts. */
declare const OWN_FILES: PrecacheEntry[];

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

new Serwist({
  precacheEntries: OWN_FILES,
  // Otherwise /app/ itself would come from the store, and be one release behind.
  precacheOptions: { directoryIndex: null, cleanURLs: false },
  runtimeCaching: [
    {
      matcher: ({ request }) => request.mode === "navigate",
      handler: newestShell,
    },
  ],
  fallbacks: { entries: [{ url: "index.html", matcher: () => true }] },
  skipWaiting: true,
  clientsClaim: true,
}).addEventListeners();
