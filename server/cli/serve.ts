import { type RunningServer, startServer } from "../assemble";
import { readSettings, refuseUnsafeStart } from "../infra/settings";
import { openParts } from "../parts";
import { explainingStorageFaults } from "./storageFaults";

export async function startRealServer(): Promise<RunningServer> {
  refuseUnsafeStart(process.env);
  const settings = readSettings(process.env);
  return explainingStorageFaults(async () =>
    startServer(await openParts(settings)),
  );
}

/** A stop that comes while `preparing` waits for it, so that nothing is left half done. */
export async function runUntilStopped(
  server: RunningServer,
  hint?: string,
  preparing?: Promise<void>,
): Promise<void> {
  // The handlers stay, because Ctrl-C reaches us twice under npm, which passes the signal on.
  const stopped = new Promise((resolve) =>
    process.on("SIGINT", resolve).on("SIGTERM", resolve),
  );
  try {
    await preparing;
    if (hint) console.log(hint);
    console.log(`Open ${server.url}/app/`);
    await stopped;
  } finally {
    await explainingStorageFaults(server.close);
  }
  process.exit();
}
