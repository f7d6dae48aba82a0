import { ACCEPTED_TYPES, type UploadedDocument } from "@bidcheck/contract";
import { ApiError } from "@/api/errors";
import { whileAwake } from "@/lib/whileAwake";
import { safeFileName } from "@/utils/fileName";
import { uniqueName } from "@/utils/uniqueName";
import { detailQuery } from "./checks/queries";
import { downloadWhileMoving, type Wanted } from "./downloads";
import { downloadFolder } from "./downloads/folder";
import type { Downloaded, Watch } from "./downloads/types";
import type { LocalData } from "./localData/types";
import { queryClient } from "./queryClient";

const FOLDER = "Opened";

export type Copy = Downloaded & { discard(): void };

async function download(checkId: string, request: Wanted): Promise<Copy> {
  // A download cannot say why it was refused. This renews the token, and tells of a removal.
  await queryClient.fetchQuery({ ...detailQuery(checkId), staleTime: 0 });
  const folder = downloadFolder(FOLDER, uniqueName());
  try {
    const file = await whileAwake(() => downloadWhileMoving(folder, request));
    return { ...file, discard: folder.discard };
  } catch {
    folder.discard();
    throw new ApiError("unreachable");
  }
}

/** For the system's viewer, which goes by the extension. Of a signed envelope it is the document inside. */
export function copyToShow(
  checkId: string,
  { id, mimeType }: UploadedDocument,
  signal: AbortSignal,
): Promise<Copy> {
  const [extension] =
    Object.entries(ACCEPTED_TYPES).find(([, type]) => type === mimeType) ?? [];
  const path = `documents/${id}?content=document`;
  return download(checkId, { path, name: `${id}.${extension}`, signal });
}

/** The file as it was sent, under its own name. */
export async function originalOf(
  checkId: string,
  { id, fileName, sizeBytes }: UploadedDocument,
  watch: Watch,
): Promise<Copy> {
  const name = safeFileName(fileName);
  const copy = await download(checkId, {
    path: `documents/${id}`,
    name,
    ...watch,
  });
  // A proxy can end a broken answer cleanly, and a Wi-Fi login page answers 200.
  if (copy.size === sizeBytes) return copy;
  copy.discard();
  throw new ApiError("unreachable");
}

const discardAll = (): void => downloadFolder(FOLDER).discard();

export const sentFileCopies: LocalData = { load: discardAll, wipe: discardAll };
