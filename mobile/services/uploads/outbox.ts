import type { Sentence } from "@bidcheck/catalogue";
import type { UploadedDocument } from "@bidcheck/contract";
import { createStore } from "zustand/vanilla";
import type { RequestAddress } from "@/api/endpoints/documents";
import { pickedFiles } from "./pickedFiles";
import type { Prepared } from "./prepare";

export interface OutgoingFile extends Prepared {
  /** The ids of the request's files when this one was first tried. Null until then. */
  heldBefore: string[] | null;
  /** From 0 to 1, while it is being sent. */
  progress?: number;
  /** The server's reason for not taking it. */
  refusal?: Sentence;
}

/** A file that was chosen and will not be sent. It stays listed until it is dismissed or chosen again. */
export interface MissingFile {
  id: string;
  name: string;
  sizeBytes?: number;
  heldBefore?: OutgoingFile["heldBefore"];
  /** Why it was not added, as a code. None for a file that was lost when the app was closed. */
  reason?: string;
  /** The size of one that was too large. */
  refusedBytes?: number;
}

/** What is gathered for one request. It outlives the Upload screen; of its files only the names outlive the app. */
export interface Outbox {
  checkId: string;
  files: OutgoingFile[];
  missing: MissingFile[];
  /** The server's id for each file that it has confirmed, by ours. */
  confirmed?: Record<string, string>;
  /** How many picks are still being delivered, measured or re-encoded. */
  preparing: number;
  /** Send was tapped. */
  begun?: boolean;
  /** The check no longer waits for this request. */
  over?: boolean;
  /** Set while sending. */
  transfer?: AbortController;
  failure?: Sentence;
}

/** By request id. */
export const outboxes = createStore<Record<string, Outbox>>(() => ({}));

export function outboxOf(requestId: string): Outbox | undefined {
  return outboxes.getState()[requestId];
}

export function openOutbox({ checkId, requestId }: RequestAddress): void {
  if (outboxOf(requestId)) return;
  outboxes.setState({
    [requestId]: { checkId, files: [], missing: [], preparing: 0 },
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

export function dismissMissing(requestId: string, file: MissingFile): void {
  updateOutbox(requestId, ({ missing }) => ({
    missing: missing.filter(({ id }) => id !== file.id),
  }));
}

export function closeOutbox(requestId: string): void {
  const { [requestId]: closed, ...others } = outboxes.getState();
  if (!closed) return;
  outboxes.setState(others, true);
  closed.transfer?.abort();
  for (const { uri } of closed.files) pickedFiles.discard(uri);
}

/** Whether a file whose reply was lost is there all the same: one of its name and size has come since it was tried. */
export function hasArrived(
  { name, sizeBytes, heldBefore }: OutgoingFile | MissingFile,
  received: UploadedDocument[],
): boolean {
  if (!heldBefore) return false;
  return received.some(
    (one) =>
      one.fileName === name &&
      one.sizeBytes === sizeBytes &&
      !heldBefore.includes(one.id),
  );
}

/** The bidder has started on this request, and the check still waits for it. */
export function isUnfinished({ files, missing, begun, over }: Outbox): boolean {
  return !over && Boolean(begun || files.length || missing.length);
}

export function countUnsentFiles(): number {
  return Object.values(outboxes.getState()).flatMap(({ files }) => files)
    .length;
}
