import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { expect, onTestFinished, test, vi } from "vitest";
import { CallerGone } from "../errors";
import { createWorkerPool } from "./pool";

const JOBS = new URL(
  `data:text/javascript,${encodeURIComponent(`
    import { existsSync, writeFileSync } from "node:fs";
    export const pid = () => process.pid;
    let warm = false;
    export const warmUp = () => { warm = true; };
    export const isWarm = () => warm;
    export const crash = () => process.exit(1);
    export const never = () => new Promise(() => {});
    export function spin(begun, released) {
      writeFileSync(begun, "");
      while (!existsSync(released));
      return "finished";
    }`)}`,
);

/** A job that keeps its worker from hearing anything, and whose caller goes once it has begun. */
async function abandonedJob(options) {
  const pool = createWorkerPool({ workers: 1, graceMs: 1 });
  const folder = mkdtempSync(join(tmpdir(), "bidcheck-"));
  onTestFinished(async () => {
    await pool.close();
    rmSync(folder, { recursive: true });
  });
  const [begun, released] = ["begun", "released"].map((name) =>
    join(folder, name),
  );
  const pid = await pool.run(JOBS, "pid", [], pool);
  const gone = new AbortController();
  const caller = { ...pool.caller, signal: gone.signal };
  const outcome = pool
    .run(JOBS, "spin", [begun, released], { ...options, caller })
    .catch((error) => error);
  await vi.waitUntil(() => existsSync(begun), 20_000);
  gone.abort(new CallerGone());
  return { pool, pid, outcome, release: () => writeFileSync(released, "") };
}

test("running work whose caller has gone is ended with its process, and the next job is served", async () => {
  const { pool, pid, outcome } = await abandonedJob({});
  expect(await outcome).toBeInstanceOf(CallerGone);
  expect(await pool.run(JOBS, "pid", [], pool)).not.toBe(pid);
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow(), 20_000);
});

test("work that is worth finishing is finished", async () => {
  const { outcome, release } = await abandonedJob({ isWorthFinishing: true });
  // Past the grace that other work gets.
  await sleep(50);
  release();
  expect(await outcome).toBe("finished");
});

test("running and waiting work ends when its time is up, also after a garbage collection", async () => {
  const pool = createWorkerPool({ workers: 1, graceMs: 1, jobMs: 200 });
  onTestFinished(pool.close);
  const options = { caller: pool.caller, isWorthFinishing: true };
  const outcomes = [options, pool].map((one) =>
    pool.run(JOBS, "never", [], one).catch((error) => error),
  );
  await sleep(1);
  setFlagsFromString("--expose-gc");
  runInNewContext("gc")();
  for (const { body } of await Promise.all(outcomes))
    expect(body.message).toContain("cannot be processed");
});

test("a worker that has ended is replaced by a warm one, before a job needs it", async () => {
  const pool = createWorkerPool({ workers: 1 }, [JOBS.href, "warmUp", []]);
  onTestFinished(pool.close);
  const { body } = await pool
    .run(JOBS, "crash", [], pool)
    .catch((error) => error);
  expect(body.retryAfterSeconds).toBeUndefined();
  expect(await pool.run(JOBS, "isWarm", [], pool)).toBe(true);
});

test("30 bidders who each ask for three pages are all served", async () => {
  const pool = createWorkerPool({ workers: 1 });
  onTestFinished(pool.close);
  const jobs = Array.from({ length: 90 }, (_, at) => {
    const caller = { ...pool.caller, owner: `${at % 30}`, isWaiting: true };
    return pool.run(JOBS, "pid", [], { caller });
  });
  expect(await Promise.all(jobs)).toEqual(Array(90).fill(expect.any(Number)));
});
