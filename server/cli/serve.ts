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

export function runUntilStopped(server: RunningServer, hint?: string): void {
  let closing = false;
  // Ctrl-C reaches us twice under npm, which passes the signal on.
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      if (!closing) void server.close().then(() => process.exit());
      closing = true;
    });
  }
  if (hint) console.log(hint);
  console.log(`Open ${server.url}/app/`);
}
