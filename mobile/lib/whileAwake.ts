import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let turn = 0;

/** Holds off Auto-Lock, since a locked phone drops a transfer. */
export async function whileAwake<T>(work: () => Promise<T>): Promise<T> {
  const tag = `transfer-${++turn}`;
  const awake = activateKeepAwakeAsync(tag);
  // A browser may refuse, and then there is nothing to undo.
  awake.catch(() => {});
  try {
    return await work();
  } finally {
    awake.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }
}
