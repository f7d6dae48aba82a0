import type { Sentence } from "@bidcheck/catalogue";
import { EXPORT_ENDING, EXPORT_WITH_GAPS, ZIP_TYPE } from "@bidcheck/contract";
import { createStore } from "zustand/vanilla";
import { accountApi } from "@/api/endpoints/account";
import { ApiError, describeError } from "@/api/errors";
import { serverNow } from "@/lib/serverClock";
import { whileAwake } from "@/lib/whileAwake";
import { wordsStore } from "@/lib/wordsStore";
import { downloadWhileMoving } from "@/services/downloads";
import { downloadFolder } from "@/services/downloads/folder";
import type { Downloaded } from "@/services/downloads/types";
import type { LocalData } from "@/services/localData/types";
import { tickQueue } from "@/services/ticks";
import { pendingIn } from "@/services/ticks/change";
import { hideToast, showToast } from "@/services/toast";
import { formatDate } from "@/utils/dates";

const ENDING_BYTES = 64;

/** Why the last download left the bidder without a whole copy. */
export interface ExportProblem {
  outcome: "failed" | "incomplete";
  cause: Sentence;
}

interface ExportState {
  progress?: { bytes: number; expectedBytes?: number };
  /** Stays until a download succeeds. */
  problem?: ExportProblem;
}

export const exportStore = createStore<ExportState>(() => ({}));

const folder = downloadFolder("export");
let running: AbortController | undefined;

function download(
  signal: AbortSignal,
  expectedBytes: number,
): Promise<Downloaded> {
  const words = wordsStore.getState();
  // A Serbian date ends in a full stop, which would double before ".zip".
  const name = words.dataExport.fileName({
    date: formatDate(words, serverNow()).replace(/\.$/, ""),
  });
  return downloadWhileMoving(folder, {
    path: "me/export",
    name,
    headers: { Prefer: EXPORT_WITH_GAPS.preference },
    onProgress: (bytes) =>
      exportStore.setState({ progress: { bytes, expectedBytes } }),
    signal,
  });
}

/** Resolves to what went wrong, if anything did. */
async function exportOnce(
  transfer: AbortController,
): Promise<ExportProblem | undefined> {
  let fault: "interrupted" | "noRoom" | "notOffered" = "interrupted";
  try {
    await tickQueue.flush();
    const unsent = pendingIn(tickQueue.changes.getState()).length;
    // Also renews the token, as a download cannot say why it was refused.
    const { exportBytes } = await accountApi.holdings();
    // Tried all the same, since iOS may make room.
    if (!folder.hasRoomFor(exportBytes)) fault = "noRoom";
    const archive = await download(transfer.signal, exportBytes);

    // A proxy can end a broken answer cleanly, and a Wi-Fi login page answers 200.
    const end = String.fromCharCode(...(await archive.lastBytes(ENDING_BYTES)));
    const hasGaps = end.endsWith(EXPORT_WITH_GAPS.ending);
    if (transfer.signal.aborted || !(hasGaps || end.endsWith(EXPORT_ENDING)))
      throw new Error("The archive was cut off");

    fault = "notOffered";
    exportStore.setState({ progress: undefined });
    await archive.handOver({ mimeType: ZIP_TYPE, UTI: "public.zip-archive" });
    if (!hasGaps && unsent === 0) return undefined;
    const cause: Sentence = ({ dataExport: { lacksFiles, lacksTicks } }) =>
      [hasGaps && lacksFiles, unsent > 0 && lacksTicks({ count: unsent })]
        .filter(Boolean)
        .join(" ");
    return { outcome: "incomplete", cause };
  } catch (error) {
    const cause: Sentence = (words) =>
      error instanceof ApiError
        ? describeError(words, error)
        : words.dataExport.faults[fault];
    return { outcome: "failed", cause };
  }
}

export function cancelExport(): void {
  running?.abort();
  running = undefined;
  exportStore.setState({ progress: undefined });
  folder.discard();
}

/** Downloads everything as one ZIP and hands it over. It goes on when its screen is left. */
export async function startExport(): Promise<void> {
  if (running) return;
  const transfer = new AbortController();
  running = transfer;
  // It may still speak of the last try.
  hideToast();
  exportStore.setState({ progress: { bytes: 0 } });
  const problem = await whileAwake(() => exportOnce(transfer));
  // After a cancellation the folder may belong to the next export.
  if (running === transfer || !running) folder.discard();
  if (running !== transfer) return;
  running = undefined;
  exportStore.setState({ problem }, true);
  if (problem) showToast((words) => words.dataExport.outcomes[problem.outcome]);
}

export const exportedData: LocalData = {
  // What a launch that was killed left behind.
  load: () => folder.discard(),
  wipe() {
    exportStore.setState({ problem: undefined });
    cancelExport();
  },
};
