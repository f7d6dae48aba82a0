import { documentsApi, type RequestAddress } from "@/api/endpoints/documents";
import { describeError, hasCode } from "@/api/errors";
import { strings } from "@/constants/strings";
import { amendCheck, reloadCheck } from "@/services/checkUpdates";
import { showToast } from "@/services/toast";
import { haptics } from "@/utils/haptics";
import {
  closeOutbox,
  type OutgoingFile,
  openOutbox,
  outboxOf,
  removeFile,
  updateOutbox,
} from "./outbox";

/** False when the server refuses this file, which says nothing of the others. */
async function sendFile(
  to: RequestAddress,
  file: OutgoingFile,
  signal: AbortSignal,
): Promise<boolean> {
  const mark = (state: Partial<OutgoingFile>): void =>
    updateOutbox(to.requestId, ({ files }) => ({
      files: files.map((one) =>
        one.id === file.id ? { ...one, ...state } : one,
      ),
    }));

  mark({ progress: 0, refusal: undefined });
  try {
    const received = await documentsApi.upload(to, file, {
      signal,
      onProgress: (progress) => mark({ progress }),
    });
    amendCheck(to.checkId, ({ documents }) => ({
      documents: [
        ...documents.filter(({ id }) => id !== received.id),
        received,
      ],
    }));
    removeFile(to.requestId, file);
    return true;
  } catch (error) {
    mark({ progress: undefined });
    if (
      !hasCode(
        error,
        "unsupported_type",
        "file_too_large",
        "empty_file",
        "too_many_files",
      )
    ) {
      throw error;
    }
    // Only the server has seen the content, so its sentence is the precise one.
    mark({ refusal: error.details.message });
    return false;
  }
}

async function fulfil(to: RequestAddress): Promise<void> {
  const fulfilled = await documentsApi.complete(to);
  closeOutbox(to.requestId);
  amendCheck(to.checkId, ({ documentRequests }) => ({
    documentRequests: documentRequests.map((request) =>
      request.id === fulfilled.id ? fulfilled : request,
    ),
  }));
  haptics.success();
  showToast(strings.upload.sent);
}

/** Sends what is gathered, and fulfils the request only once all of it has arrived. True if it did. */
export async function sendOutbox(to: RequestAddress): Promise<boolean> {
  const { checkId, requestId } = to;
  openOutbox(to);
  const outbox = outboxOf(requestId);
  if (!outbox || outbox.transfer) return false;

  const transfer = new AbortController();
  updateOutbox(requestId, () => ({
    transfer,
    notAdded: [],
    failure: undefined,
  }));
  let failure: string | undefined;
  try {
    for (const file of outbox.files) {
      const taken = await sendFile(to, file, transfer.signal);
      if (!taken) failure = strings.upload.refusedHint;
    }
    if (!failure && !transfer.signal.aborted) {
      await fulfil(to);
      return true;
    }
  } catch (error) {
    if (!transfer.signal.aborted) failure = describeError(error);
  } finally {
    // Also after a failure: the status may have moved, or a file arrived whose reply did not.
    void reloadCheck(checkId);
  }
  if (failure) haptics.failure();
  updateOutbox(requestId, () => ({ transfer: undefined, failure }));
  return false;
}
