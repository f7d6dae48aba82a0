import { type RunningServer, startServer } from "../assemble";
import { isDatabaseOutage } from "../infra/database/outage";
import { OperatorError } from "../infra/errors";
import { readSettings, refuseUnsafeStart } from "../infra/settings";
import { openParts } from "../parts";

export async function startRealServer(): Promise<RunningServer> {
  refuseUnsafeStart(process.env);
  try {
    return await startServer(await openParts(readSettings(process.env)));
  } catch (error) {
    // Besides an outage: a wrong password (28) or database name (3D).
    const { code = "" } = error as { code?: string };
    if (!isDatabaseOutage(error) && !/^(28|3D)/.test(code)) throw error;
    throw new OperatorError(
      `The database cannot be reached (${code || "no answer"}). Check DATABASE_URL.`,
    );
  }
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
