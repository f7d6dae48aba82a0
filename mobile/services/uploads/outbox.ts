import { createStore } from "zustand/vanilla";
import type { RequestAddress } from "@/api/endpoints/documents";
import type { LocalData } from "@/services/localData/types";
import { pickedFiles } from "./pickedFiles";
import type { Prepared } from "./prepare";

export interface OutgoingFile extends Prepared {
  id: string;
  /** From 0 to 1, while it is being sent. */
  progress?: number;
  /** The server's reason for not taking it. */
  refusal?: string;
}

/** What is gathered for one request. It outlives the Upload screen, but not the app. */
export interface Outbox {
  checkId: string;
  files: OutgoingFile[];
  /** What the last pick left out, and why. */
  notAdded: { id: string; name: string; reason: string }[];
  /** How many picks are still being measured or re-encoded. */
  preparing: number;
  /** Set while sending. */
  transfer?: AbortController;
  failure?: string;
}

/** By request id. */
export const outboxes = createStore<Record<string, Outbox>>(() => ({}));

export function outboxOf(requestId: string): Outbox | undefined {
  return outboxes.getState()[requestId];
}

export function openOutbox({ checkId, requestId }: RequestAddress): void {
  if (outboxOf(requestId)) return;
  outboxes.setState({
    [requestId]: { checkId, files: [], notAdded: [], preparing: 0 },
  });
}

/** Does nothing to an outbox that was closed meanwhile, so late work cannot bring one back. */
export function updateOutbox(
  requestId: string,
  change: (outbox: Outbox) => Partial<Outbox>,
): void {
  const outbox = outboxOf(requestId);
  if (!outbox) return;
  outboxes.setState({ [requestId]: { ...outbox, ...change(outbox) } });
}

export function removeFile(requestId: string, file: OutgoingFile): void {
  updateOutbox(requestId, ({ files }) => ({
    files: files.filter(({ id }) => id !== file.id),
    failure: undefined,
  }));
  pickedFiles.discard(file.uri);
}

export function closeOutbox(requestId: string): void {
  const { [requestId]: closed, ...others } = outboxes.getState();
  if (!closed) return;
  outboxes.setState(others, true);
  closed.transfer?.abort();
  for (const { uri } of closed.files) pickedFiles.discard(uri);
}

export const unsentFiles: LocalData = {
  // Copies from an earlier launch belong to no outbox.
  load: () => pickedFiles.discardAll(),

  wipe() {
    Object.keys(outboxes.getState()).forEach(closeOutbox);
    pickedFiles.discardAll();
  },

  dropChecks(whyGone) {
    for (const [requestId, { checkId }] of Object.entries(
      outboxes.getState(),
    )) {
      if (whyGone(checkId)) closeOutbox(requestId);
    }
  },
};
