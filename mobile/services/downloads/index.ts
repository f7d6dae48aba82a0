import { authorized } from "@/api/authorized";
import { acceptLanguage, serverUrl } from "@/api/client";
import type { Downloaded, DownloadFolder, Watch } from "./types";

const STALL_MS = 60_000;

export interface Wanted extends Watch {
  path: string;
  name: string;
  headers?: Record<string, string>;
}

/** Downloads a file for however long it takes, and rejects once no bytes move. */
export async function downloadWhileMoving(
  folder: DownloadFolder,
  { path, name, headers, ...watch }: Wanted,
): Promise<Downloaded> {
  const transfer = new AbortController();
  const { signal } = transfer;
  const stop = (): void => transfer.abort();
  if (watch.signal.aborted) stop();
  watch.signal.addEventListener("abort", stop);
  let stall: ReturnType<typeof setTimeout> | undefined;
  const onProgress = (bytes: number): void => {
    clearTimeout(stall);
    if (signal.aborted) return;
    stall = setTimeout(stop, STALL_MS);
    watch.onProgress?.(bytes);
  };
  onProgress(0);
  const file = await authorized((bearer) =>
    folder.download({
      url: serverUrl(path),
      name,
      headers: { ...acceptLanguage(), ...headers, ...bearer },
      onProgress,
      signal,
    }),
  ).finally(() => clearTimeout(stall));
  if (signal.aborted) throw new Error("The download was stopped");
  return file;
}
