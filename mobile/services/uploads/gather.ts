import { MAX_FILES_PER_REQUEST } from "@bidcheck/contract";
import type { RequestAddress } from "@/api/endpoints/documents";
import { cachedDetail } from "@/services/checks/queries";
import { showToast } from "@/services/toast";
import { filesOfRequest } from "@/utils/requestFiles";
import { openOutbox, outboxOf, updateOutbox } from "./outbox";
import { pickedFiles } from "./pickedFiles";
import { type Picked, type Prepared, prepare } from "./prepare";
import { Refusal } from "./refusal";

/** False for a file that is there already. */
async function admit(to: RequestAddress, file: Prepared): Promise<boolean> {
  const { files: gathered = [], confirmed } = outboxOf(to.requestId) ?? {};
  const received = filesOfRequest(cachedDetail(to.checkId), to.requestId);
  const { name } = file;
  if (gathered.some(({ id }) => id === file.id)) {
    showToast((words) => words.upload.alreadyAdded({ name }));
    return false;
  }
  if (received.some(({ id }) => id === confirmed?.[file.id])) {
    showToast((words) => words.upload.alreadyReceived({ name }));
    return false;
  }
  if (gathered.length + received.length >= MAX_FILES_PER_REQUEST) {
    throw new Refusal("too_many");
  }
  return outboxOf(to.requestId) !== undefined;
}

async function add(to: RequestAddress, picked: Picked): Promise<void> {
  let file: Prepared | undefined;
  let added = false;
  let refusal: Refusal | undefined;
  try {
    file = await prepare(picked);
    added = await admit(to, file);
  } catch (error) {
    refusal = error instanceof Refusal ? error : new Refusal("unreadable");
  }
  if (!added) pickedFiles.discard((file ?? picked).uri);

  const name = picked.name.normalize();
  updateOutbox(to.requestId, ({ files, missing }) => ({
    files: file && added ? [...files, { ...file, heldBefore: null }] : files,
    missing: [
      ...missing.filter((one) => one.name !== name && one.name !== file?.name),
      ...(refusal
        ? [
            {
              id: name,
              name,
              reason: refusal.reason,
              refusedBytes: refusal.bytes,
            },
          ]
        : []),
    ],
    failure: undefined,
  }));
}

/** Adds what `pick` gives to the request's outbox, leaving out what the limits refuse. */
export async function gather(
  to: RequestAddress,
  pick: () => Promise<Picked[]>,
): Promise<void> {
  openOutbox(to);
  // Counted from the start: the photo picker closes at once, and answers when iCloud has delivered.
  updateOutbox(to.requestId, ({ preparing }) => ({ preparing: preparing + 1 }));
  const picked = await pick().catch(() => {
    showToast((words) => words.upload.pickerFailed);
    return [];
  });
  // One at a time: a decoded photo takes up to 200 MB.
  for (const file of picked) await add(to, file);
  updateOutbox(to.requestId, ({ preparing }) => ({
    preparing: Math.max(preparing - 1, 0),
  }));
}
