// A time limit on queries would cut a migration or a wait for a lock. So a query may take any time,
// and while it is silent a second connection asks whether the database is still working on it.
import type { Socket } from "node:net";
import pg from "pg";

export interface WatchLimits {
  /** How long a query may stay silent before the database is asked about it. */
  quietMs: number;
  /** How long the database has to answer that. Read anew each time. */
  answerMs: number;
}

/** Whether a process has no query running, or "away" without an answer. */
type Verdict = ((processId: number) => boolean) | "away";

const ignore = (): void => {};

async function askWhoIsIdle(
  connectionString: string,
  answerMs: number,
): Promise<Verdict> {
  const client = new pg.Client({ connectionString }).on("error", ignore);
  const hangUp = (): void => void client.connection.stream.destroy();
  const timer = setTimeout(hangUp, answerMs);
  try {
    await client.connect();
    const { rows } = await client.query<{ pid: number }>(
      "select pid from pg_stat_activity where coalesce(state, '') not like 'idle%'",
    );
    return (processId) => !rows.some(({ pid }) => pid === processId);
  } catch (error) {
    // A refusal, as of one connection too many, comes from a database that is there.
    return error instanceof pg.DatabaseError ? () => false : "away";
  } finally {
    clearTimeout(timer);
    void client.end();
  }
}

/** A client class for pools, whose queries fail with ETIMEDOUT once no answer can be expected. */
export function watchedClient(
  connectionString: string,
  limits: WatchLimits,
): typeof pg.Client {
  const sockets = new Set<Socket>();
  let inquiry: Promise<Verdict> | undefined;

  function inquire(): Promise<Verdict> {
    inquiry ??= askWhoIsIdle(connectionString, limits.answerMs).finally(() => {
      inquiry = undefined;
    });
    return inquiry;
  }

  function cut(socket: Socket): void {
    const error = new Error("The database does not answer");
    socket.destroy(Object.assign(error, { code: "ETIMEDOUT" }));
  }

  function watch(client: pg.Client, processId: number): void {
    const socket = client.connection.stream as Socket;
    sockets.add(socket);
    // Whatever is written after the last answer is a query that waits for its own.
    let answeredUpTo = socket.bytesWritten;
    client
      .on("drain", () => {
        answeredUpTo = socket.bytesWritten;
      })
      .once("end", () => sockets.delete(socket));

    socket.setTimeout(limits.quietMs).on("timeout", async () => {
      if (socket.bytesWritten === answeredUpTo) return;
      const { bytesRead } = socket;
      // An inquiry that is under way may have looked before this query arrived.
      const suspicion = await inquire();
      const isOver = (): boolean =>
        socket.destroyed || socket.bytesRead !== bytesRead;
      if (isOver()) return;
      const verdict =
        suspicion !== "away" && suspicion(processId)
          ? await inquire()
          : suspicion;
      if (isOver()) return;
      // All of them, or each would make one more call wait.
      if (verdict === "away") sockets.forEach(cut);
      else if (verdict(processId)) cut(socket);
      else socket.setTimeout(limits.quietMs);
    });
  }

  async function introduce(client: pg.Client): Promise<void> {
    // The client's own `processID` is made up by a pooler. The keep-alive makes the database
    // notice a connection that we have cut unheard, and free its locks.
    const { rows } = await client.query<{ pid: number }>(
      "select pg_backend_pid() as pid, set_config('tcp_keepalives_idle', '10', false), set_config('tcp_keepalives_interval', '5', false)",
    );
    watch(client, Number(rows[0]?.pid));
  }

  return class extends pg.Client {
    override connect(): Promise<pg.Client>;
    override connect(done: (error: Error) => void): void;
    override connect(
      done?: (error: Error) => void,
    ): Promise<pg.Client> | undefined {
      // A lost connection also fails its query, which is where it is handled. Unheard, it ends the process.
      this.on("error", ignore);
      const ready = super.connect().then(() =>
        introduce(this).then(
          () => this,
          (error: unknown) => {
            void this.end();
            throw error;
          },
        ),
      );
      if (!done) return ready;
      ready.then(() => (done as () => void)(), done);
    }
  };
}
