import type { Download, DownloadFolder } from "./types";

/** Safari reads a link's address only after the click has returned. */
const LINK_LIFE_MS = 10_000;

/** A browser keeps a large blob on disk, and XMLHttpRequest reports progress while it fills one. */
function fetchBlob({
  url,
  headers,
  onProgress,
  signal,
}: Download): Promise<Blob> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open("GET", url);
    request.responseType = "blob";
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.onprogress = ({ loaded }) => onProgress(loaded);
    request.onloadend = () =>
      request.status === 200 && request.response
        ? resolve(request.response)
        : reject(new Error("The download failed"));
    signal.addEventListener("abort", () => request.abort());
    request.send();
  });
}

export const downloadFolder = (): DownloadFolder => ({
  async download(request) {
    const blob = await fetchBlob(request);
    return {
      size: blob.size,
      lastBytes: async (count) =>
        new Uint8Array(await blob.slice(-count).arrayBuffer()),
      async handOver() {
        const href = URL.createObjectURL(blob);
        const link = document.createElement("a");
        Object.assign(link, { href, download: request.name }).click();
        setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
      },
    };
  },

  // A browser does not say.
  hasRoomFor: () => true,

  // The blob is in no storage, and goes with its last reference.
  discard() {},
});
