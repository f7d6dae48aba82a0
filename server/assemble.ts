import type { AddressInfo } from "node:net";
import { hasOwner } from "./check-record/access";
import { jobHandlers } from "./housekeeping";
import { buildRouter } from "./http";
import type { Context, Parts } from "./infra/context";
import { createCheckKeys } from "./infra/crypto/checkKeys";
import { createKeyring } from "./infra/crypto/keyring";
import { OperatorError } from "./infra/errors";
import type { Router } from "./infra/http/routes";
import { prepareInstallation } from "./infra/installation";
import { createJobs } from "./infra/jobs";
import { createWorkerPool } from "./infra/workers/pool";
import { createWorkingCopies } from "./infra/workers/workingCopies";
import { WARM_UP } from "./reading/reading";

export interface RunningServer {
  /** Where this machine reaches it. */
  url: string;
  context: Context;
  /** Lets running calls and jobs finish, then closes the parts. */
  close(): Promise<void>;
}

const IDLE_CONNECTION_POLL_MS = 100;

export function createContext({ masterKey, ...parts }: Parts): Context {
  const keyring = createKeyring(masterKey);
  return {
    ...parts,
    db: parts.database.db,
    keyring,
    checkKeys: createCheckKeys(parts, keyring, (checkId) =>
      hasOwner(parts.database.db, checkId),
    ),
    jobs: createJobs(parts.database, parts.log),
    workers:
      parts.workers ??
      createWorkerPool({}, parts.settings.readAhead ? WARM_UP : undefined),
    workingCopies: createWorkingCopies(),
  };
}

export async function closeContext({
  jobs,
  workers,
  workingCopies,
  push,
  mailer,
  objects,
  database,
}: Context): Promise<void> {
  // Ending the workers cuts reading ahead short, which the jobs would wait for.
  await Promise.all([jobs.stop(), workers.close()]);
  await Promise.all([
    workingCopies.close(),
    push?.close(),
    mailer.close?.(),
    objects.close?.(),
    database.close(),
  ]);
}

async function listen(
  router: Router,
  { host, port }: Context["settings"],
): Promise<string> {
  await router.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall !== "listen" && error.syscall !== "getaddrinfo")
      throw error;
    throw new OperatorError(
      `Cannot listen on ${host} port ${port} (${error.code}). Set another HOST or PORT.`,
    );
  });
  const { address, port: boundPort } = router.server.address() as AddressInfo;
  const reachable =
    address === "0.0.0.0" || address === "::" ? "127.0.0.1" : address;
  return `http://${reachable.includes(":") ? `[${reachable}]` : reachable}:${boundPort}`;
}

/** The one assembly of the server. `extend` adds routes and hooks before it listens. */
export async function startServer(
  parts: Parts,
  extend?: (router: Router) => void,
): Promise<RunningServer> {
  const context = createContext(parts);
  const router = await buildRouter(context, extend);
  async function close(): Promise<void> {
    // A connection whose call ends during shutdown would otherwise be kept alive, and hold it up.
    const closeIdle = setInterval(
      () => router.server.closeIdleConnections(),
      IDLE_CONNECTION_POLL_MS,
    );
    await router.close().finally(() => clearInterval(closeIdle));
    await closeContext(context);
  }

  try {
    await prepareInstallation(context, context.keyring);
    await context.jobs.start(jobHandlers(context));
    return { url: await listen(router, context.settings), context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
