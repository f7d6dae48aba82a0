import { EXPORT_ENDING } from "@bidcheck/contract";
import { createStore } from "zustand/vanilla";
import { authorized } from "@/api/authorized";
import { acceptLanguage, serverUrl } from "@/api/client";
import { accountApi } from "@/api/endpoints/account";
import { serverNow } from "@/lib/serverClock";
import { wordsStore } from "@/lib/wordsStore";
import type { LocalData } from "@/services/localData/types";
import { hideToast, showToast } from "@/services/toast";
import { formatDate } from "@/utils/dates";
import { archiveStore } from "./archiveStore";
import type { Archive } from "./types";

const STALL_MS = 60_000;

export type ExportState =
  | { phase: "idle" | "failed" | "sharing" }
  | { phase: "downloading"; bytes: number; expectedBytes?: number };

export const exportStore = createStore<ExportState>(() => ({ phase: "idle" }));

const show = (state: ExportState): void => exportStore.setState(state, true);

let running: AbortController | undefined;

async function downloadWhole(transfer: AbortController): Promise<Archive> {
  const { signal } = transfer;
  // Also renews the token, as a download cannot say why it was refused.
  const { exportBytes: expectedBytes } = await accountApi.holdings();
  let stall: ReturnType<typeof setTimeout> | undefined;
  const onProgress = (bytes: number): void => {
    clearTimeout(stall);
    stall = setTimeout(() => transfer.abort(), STALL_MS);
    if (!signal.aborted) show({ phase: "downloading", bytes, expectedBytes });
  };
  onProgress(0);
  const url = serverUrl("me/export");
  const words = wordsStore.getState();
  // A Serbian date ends in a full stop, which would double before ".zip".
  const name = words.dataExport.fileName({
    date: formatDate(words, serverNow()).replace(/\.$/, ""),
  });
  const archive = await authorized((bearer) =>
    archiveStore.download({
      url,
      name,
      headers: { ...acceptLanguage(), ...bearer },
      onProgress,
      signal,
    }),
  ).finally(() => clearTimeout(stall));

  // A proxy can end a broken answer cleanly, and a Wi-Fi login page answers 200.
  const ending = await archive.lastBytes(EXPORT_ENDING.length);
  if (signal.aborted || String.fromCharCode(...ending) !== EXPORT_ENDING) {
    throw new Error("The archive is not whole");
  }
  return archive;
}

export function cancelExport(): void {
  running?.abort();
  running = undefined;
  show({ phase: "idle" });
  archiveStore.discard();
}

/** Downloads everything as one ZIP and hands it over. It goes on when its screen is left. */
export async function startExport(): Promise<void> {
  if (running) return;
  const transfer = new AbortController();
  running = transfer;
  // It may still speak of the last try.
  hideToast();
  show({ phase: "downloading", bytes: 0 });
  let phase: "idle" | "failed" = "idle";
  try {
    const archive = await downloadWhole(transfer);
    show({ phase: "sharing" });
    await archive.handOver();
  } catch {
    phase = "failed";
  }
  // After a cancellation the folder may belong to the next export.
  if (running === transfer || !running) archiveStore.discard();
  if (running !== transfer) return;
  running = undefined;
  show({ phase });
  if (phase === "failed") showToast((words) => words.dataExport.failed);
}

export const exportedData: LocalData = {
  // What a launch that was killed left behind.
  load: () => archiveStore.discard(),
  wipe: cancelExport,
};
