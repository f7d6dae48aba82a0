// Each job reads a file for a moment and then queues the next, so files take turns and a restart loses little.
import { and, eq, ne } from "drizzle-orm";
import { checks } from "../check-record/tables";
import { isOfficeFile, readOfficeJson } from "../documents/officeText";
import { isStillHeld } from "../documents/records";
import { type DocumentRow, documents } from "../documents/tables";
import type { Context } from "../infra/context";
import { aheadOfNeed } from "../infra/workers/callers";
import { jobsOf } from "../infra/workers/pool";
import { type Batch, batchesOf, keepBatch, readBatch } from "./batches";
import { readingsOfPage } from "./pageWords";
import type { WordIndex } from "./wordIndex";

/** After this a job starts no further page. */
export const TURN_MS = 2_000;
/** A page that has run out of time so often counts as unreadable, and no longer holds up the rest. */
const MAX_FAILURES = 3;

const INDEXING = new URL("wordIndex.ts", import.meta.url);
type Indexing = Pick<
  typeof import("./wordIndex"),
  "indexWords" | "indexOfficeText"
>;

/** Undefined once it is removed, or its check refunded. */
export async function findWanted(
  { db, now }: Context,
  id: string,
): Promise<DocumentRow | undefined> {
  const [row] = await db
    .select({ file: documents })
    .from(documents)
    .innerJoin(checks, eq(checks.id, documents.checkId))
    .where(
      and(
        eq(documents.id, id),
        isStillHeld(now()),
        ne(checks.status, "refunded"),
      ),
    );
  return row?.file;
}

async function indexPage(
  context: Context,
  file: DocumentRow,
  page: number,
): Promise<WordIndex[]> {
  const run = jobsOf<Indexing>(context.workers, INDEXING);
  if (isOfficeFile(file))
    return run("indexOfficeText", await readOfficeJson(context, file));
  const readings = await readingsOfPage(context, file, page);
  if (typeof readings === "string") return [];
  return run(
    "indexWords",
    readings.map(({ words }) => words),
  );
}

/** Tells whether the whole batch is read. */
async function takeTurn(context: Context, batch: Batch): Promise<boolean> {
  const { file, firstPage, pageCount } = batch;
  const content = await readBatch(context, batch);
  const { pages } = content;
  if (pages.length === pageCount) return true;
  const start = performance.now();
  const elapsed = (): number => performance.now() - start;
  try {
    do {
      pages.push(
        content.failures < MAX_FAILURES
          ? await indexPage(context, file, firstPage + pages.length)
          : [],
      );
      content.failures = 0;
    } while (pages.length < pageCount && elapsed() < TURN_MS);
  } catch (error) {
    const { caller, limits } = context.workers;
    const isShuttingDown = caller.signal.aborted;
    if (isShuttingDown || !(await findWanted(context, file.id))) return false;
    // What fails at once, such as a full disk, is not the page's fault.
    if (elapsed() > limits.stepMs) content.failures++;
    await keepBatch(context, batch, content);
    throw error;
  }
  await keepBatch(context, batch, content);
  return pages.length === pageCount;
}

/** Has the file read from this batch on. It does nothing if the file already waits for a turn. */
export async function queueReading(
  { db, jobs }: Context,
  { file, firstPage }: Batch,
): Promise<void> {
  await jobs.enqueue(db, "read-ahead", { documentId: file.id, firstPage });
  jobs.wake("read-ahead");
}

export async function readAhead(
  context: Context,
  documentId: string,
  firstPage: number,
): Promise<void> {
  // Other files may be waiting.
  context.jobs.wake("read-ahead");
  const file = await findWanted(context, documentId);
  const [batch, following] = (file ? batchesOf(file) : []).filter(
    (one) => one.firstPage >= firstPage,
  );
  if (!batch) return;
  const next = (await takeTurn(aheadOfNeed(context), batch))
    ? following
    : batch;
  if (next) await queueReading(context, next);
}
