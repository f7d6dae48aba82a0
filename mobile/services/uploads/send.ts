import type { Sentence } from "@bidcheck/catalogue";
import type { UploadedDocument } from "@bidcheck/contract";
import { documentsApi, type RequestAddress } from "@/api/endpoints/documents";
import { describeError, hasCode } from "@/api/errors";
import { whileAwake } from "@/lib/whileAwake";
import { askUntilKnown, attempt, type Outcome } from "@/services/changes";
import { cachedDetail, detailQuery } from "@/services/checks/queries";
import { amendCheck, reloadCheck } from "@/services/checks/updates";
import { queryClient } from "@/services/queryClient";
import { showToast } from "@/services/toast";
import { haptics } from "@/utils/haptics";
import { filesOfRequest } from "@/utils/requestFiles";
import {
  closeOutbox,
  type OutgoingFile,
  openOutbox,
  outboxOf,
  removeFile,
  updateOutbox,
} from "./outbox";

/** How long `complete` is repeated before the bidder is told. */
const CONFIRMING_MS = 8_000;

function mark(
  { requestId }: RequestAddress,
  { id }: OutgoingFile,
  state: Partial<OutgoingFile>,
): void {
  updateOutbox(requestId, ({ files }) => ({
    files: files.map((one) => (one.id === id ? { ...one, ...state } : one)),
  }));
}

/**
 * Tried once: repeating 25 MB on a poor signal is for the bidder to decide, and its key makes that safe.
 * The key of a copy that was deleted stays used, so the next copy has the next number.
 */
async function sendFile(
  to: RequestAddress,
  file: OutgoingFile,
  signal: AbortSignal,
  copy = 0,
): Promise<Outcome<UploadedDocument>> {
  const check = cachedDetail(to.checkId);
  const heldBefore =
    file.heldBefore ?? filesOfRequest(check, to.requestId).map(({ id }) => id);
  mark(to, file, { heldBefore, progress: 0, refusal: undefined });
  const outcome = await attempt(() =>
    documentsApi.upload(
      to,
      { ...file, key: `${file.id}-${copy}` },
      { signal, onProgress: (progress) => mark(to, file, { progress }) },
    ),
  );
  mark(to, file, { progress: undefined });

  const deleted = check?.documents.filter(({ deletedAt }) => deletedAt) ?? [];
  if (
    outcome.kind === "refused" &&
    hasCode(outcome.error, "removed") &&
    copy <= deleted.length
  ) {
    return sendFile(to, file, signal, copy + 1);
  }
  if (outcome.kind === "done") {
    const received = outcome.value;
    updateOutbox(to.requestId, ({ confirmed }) => ({
      confirmed: { ...confirmed, [file.id]: received.id },
    }));
    removeFile(to.requestId, file);
    amendCheck(to.checkId, ({ documents }) => ({
      documents: [
        ...documents.filter(({ id }) => id !== received.id),
        received,
      ],
    }));
  }
  return outcome;
}

/** Undefined once the request is fulfilled, and otherwise why not. */
async function fulfil(
  to: RequestAddress,
  signal: AbortSignal,
): Promise<Sentence | undefined> {
  const patience = new AbortController();
  const giveUp = (): void => patience.abort();
  const timer = setTimeout(giveUp, CONFIRMING_MS);
  signal.addEventListener("abort", giveUp);
  const outcome = await askUntilKnown(
    () => attempt(() => documentsApi.complete(to)),
    patience.signal,
  );
  clearTimeout(timer);
  if (outcome.kind === "unknown") return (words) => words.upload.notConfirmed;
  if (outcome.kind === "refused")
    return (words) => describeError(words, outcome.error);

  const fulfilled = outcome.value;
  closeOutbox(to.requestId);
  amendCheck(to.checkId, ({ documentRequests }) => ({
    documentRequests: documentRequests.map((request) =>
      request.id === fulfilled.id ? fulfilled : request,
    ),
  }));
  haptics.success();
  showToast((words) => words.upload.sent);
}

/** A refusal of this kind says nothing of the other files. */
const isAboutFile = (error: unknown): boolean =>
  hasCode(
    error,
    "unsupported_type",
    "file_too_large",
    "empty_file",
    "too_many_files",
  );

export type SendResult =
  | { kind: "fulfilled" | "cancelled" | "problem" }
  | { kind: "failed"; failure: Sentence };

async function send(
  to: RequestAddress,
  files: OutgoingFile[],
  anyway: boolean,
  signal: AbortSignal,
): Promise<SendResult> {
  const held = filesOfRequest(cachedDetail(to.checkId), to.requestId);
  let failure: Sentence | undefined;
  for (const file of files) {
    const outcome = await sendFile(to, file, signal);
    if (signal.aborted) return { kind: "cancelled" };
    if (outcome.kind === "done") {
      held.push(outcome.value);
    } else if (hasCode(outcome.error, "signed_out", "session_expired")) {
      return { kind: "cancelled" };
    } else if (isAboutFile(outcome.error)) {
      mark(to, file, {
        refusal: (words) => describeError(words, outcome.error),
      });
      failure = (words) => words.upload.refusedHint;
    } else {
      return {
        kind: "failed",
        failure: (words) => describeError(words, outcome.error),
      };
    }
  }
  if (failure) return { kind: "failed", failure };
  const leftOut = outboxOf(to.requestId)?.missing.length;
  if (!anyway && (leftOut || held.some(({ problem }) => problem)))
    return { kind: "problem" };

  failure = await fulfil(to, signal);
  return failure ? { kind: "failed", failure } : { kind: "fulfilled" };
}

/**
 * Sends what is gathered, and fulfils the request only once all of it has arrived. It stops short of
 * that at a file that is locked, damaged or left out, unless the bidder has said to send `anyway`.
 */
export async function sendOutbox(
  to: RequestAddress,
  { anyway = false } = {},
): Promise<SendResult> {
  const { checkId, requestId } = to;
  openOutbox(to);
  const outbox = outboxOf(requestId);
  if (!outbox || outbox.transfer || outbox.preparing)
    return { kind: "cancelled" };

  const transfer = new AbortController();
  updateOutbox(requestId, () => ({
    transfer,
    begun: true,
    failure: undefined,
  }));
  const result = await whileAwake(() =>
    send(to, outbox.files, anyway, transfer.signal),
  );

  const failure = result.kind === "failed" ? result.failure : undefined;
  updateOutbox(requestId, () => ({ transfer: undefined, failure }));
  if (failure || result.kind === "problem") haptics.failure();
  // Also after a failure: the status may have moved, or a file arrived whose reply did not.
  void reloadCheck(checkId);
  return result;
}

/** For an upload that stopped behind another screen. Its request may have been closed meanwhile. */
export async function announceUnfinished(to: RequestAddress): Promise<void> {
  await queryClient.prefetchQuery(detailQuery(to.checkId));
  const outbox = outboxOf(to.requestId);
  if (!outbox || outbox.transfer) return;
  showToast(({ upload }) =>
    outbox.over ? upload.unfinishedAndClosed : upload.unfinished,
  );
}
