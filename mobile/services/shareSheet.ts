import { Directory, File, Paths } from "expo-file-system";
import { type SharingOptions, shareAsync } from "expo-sharing";
import { navigationRef } from "@/lib/navigation";
import type { LocalData } from "./localData/types";

const folder = (): Directory => new Directory(Paths.cache, "shared");

function discard(): void {
  navigationRef.removeListener("state", discard);
  if (folder().exists) folder().delete();
}

/**
 * Offers a copy, so the file itself may be replaced or deleted at any time. `shareAsync` resolves
 * also when one destination is cancelled and the sheet stays open. So the copy lasts until the
 * bidder moves to another screen, which they cannot do under the sheet.
 */
export async function shareFile(
  uri: string,
  options?: SharingOptions,
): Promise<void> {
  discard();
  folder().create({ intermediates: true });
  const file = new File(uri);
  const copy = new File(folder(), file.name);
  // iOS clones a file, which takes no time or room.
  file.copySync(copy);
  try {
    await shareAsync(copy.uri, options);
  } finally {
    navigationRef.addListener("state", discard);
  }
}

export const sharedCopy: LocalData = {
  load: discard,
  wipe: discard,
  fileTakenBack: async () => discard(),
};
