import { type CheckDetail, MAX_FILES_PER_REQUEST } from "@bidcheck/contract";
import type { RequestAddress } from "@/api/endpoints/documents";
import { checkKeys } from "@/constants/queryKeys/checkKeys";
import { strings } from "@/constants/strings";
import { queryClient } from "@/services/queryClient";
import { showToast } from "@/services/toast";
import { filesOfRequest } from "@/utils/filesOfRequest";
import { uniqueName } from "@/utils/uniqueName";
import { openOutbox, outboxOf, updateOutbox } from "./outbox";
import { pickedFiles } from "./pickedFiles";
import { type Picked, prepare, Refusal } from "./prepare";

function hasRoom({ checkId, requestId }: RequestAddress): boolean {
  const check = queryClient.getQueryData<CheckDetail>(
    checkKeys.detail(checkId),
  );
  const gathered = outboxOf(requestId)?.files.length ?? 0;
  const received = filesOfRequest(check, requestId).length;
  return gathered + received < MAX_FILES_PER_REQUEST;
}

async function add(to: RequestAddress, picked: Picked): Promise<void> {
  const id = uniqueName();
  try {
    if (!hasRoom(to)) {
      pickedFiles.discard(picked.uri);
      throw new Refusal(strings.errors.codes.too_many_files);
    }
    const file = { ...(await prepare(picked)), id };
    if (!outboxOf(to.requestId)) pickedFiles.discard(file.uri);
    updateOutbox(to.requestId, ({ files }) => ({ files: [...files, file] }));
  } catch (error) {
    const reason =
      error instanceof Refusal ? error.message : strings.upload.unreadable;
    updateOutbox(to.requestId, ({ notAdded }) => ({
      notAdded: [...notAdded, { id, name: picked.name, reason }],
    }));
  }
}

/** Adds what `pick` gives to the request's outbox, leaving out what the limits refuse. */
export async function gather(
  to: RequestAddress,
  pick: () => Promise<Picked[]>,
): Promise<void> {
  openOutbox(to);
  const picked = await pick().catch(() => {
    showToast(strings.upload.pickerFailed);
    return [];
  });
  if (picked.length === 0) return;
  updateOutbox(to.requestId, ({ preparing }) => ({
    notAdded: [],
    preparing: preparing + 1,
    failure: undefined,
  }));
  // One at a time: a decoded photo takes up to 200 MB.
  for (const file of picked) await add(to, file);
  updateOutbox(to.requestId, ({ preparing }) => ({ preparing: preparing - 1 }));
}
