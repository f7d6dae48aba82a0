// Who gets the next free worker. It knows nothing of processes or time.

export interface Caller {
  /** Whose work it is: a bidder, a reviewer, or the check that the provider is working on. */
  owner: string;
  /** Someone is looking at a spinner. */
  isWaiting: boolean;
  /** While nobody has asked for its result, it goes behind all other work. */
  isAhead?(): boolean;
  signal: AbortSignal;
}

export interface Entry {
  caller: Caller;
  isLong: boolean;
  /** Gives it a worker, which it holds until it calls `leave`. */
  start(worker: number, leave: () => void): void;
  /** It will not be started. */
  drop(reason: Error): void;
}

export interface Queue {
  add(entry: Entry): void;
  /** Drops what nobody waits for any more. Every other change does so too. */
  review(): void;
}

function urgencyOf({ caller }: Entry): number {
  return caller.isAhead?.() ? -1 : Number(caller.isWaiting);
}

export function createQueue(
  workers: number,
  maxWaiting: number,
  maxWaitingEach = maxWaiting,
): Queue {
  const running: (Entry | undefined)[] = Array(workers).fill(undefined);
  /** What waits, for each owner who has work here, in the order in which they are served. */
  const lines = new Map<string, Set<Entry>>();

  function lineOf({ caller: { owner } }: Entry): Set<Entry> {
    const line = lines.get(owner) ?? new Set();
    lines.set(owner, line);
    return line;
  }

  function sendToBack(entry: Entry): void {
    const line = lineOf(entry);
    lines.delete(entry.caller.owner);
    lines.set(entry.caller.owner, line);
  }

  /** The last free worker is for someone who waits and has none, though a page need not wait for its owner's own PDF. */
  function mayTakeTheLast({ caller, isLong }: Entry): boolean {
    const isServed = running.some(
      (one) => one?.caller.owner === caller.owner && one.isLong === isLong,
    );
    return !isServed && !caller.isAhead?.();
  }

  /** Worker 0 takes no long work. Each kind starts from its own end, so that it finds a warm worker. */
  function workerFor(entry: Entry): number | undefined {
    const first = running.indexOf(undefined);
    const last = running.lastIndexOf(undefined);
    if (workers === 1) return first;
    if (first === last && !mayTakeTheLast(entry)) return undefined;
    if (!entry.isLong) return first;
    return last > 0 ? last : undefined;
  }

  function inOrder(): Entry[] {
    const all = [...lines.values()].flatMap((line) => [...line]);
    return all.sort((a, b) => urgencyOf(b) - urgencyOf(a));
  }

  function startNext(): boolean {
    if (!running.includes(undefined)) return false;
    for (const entry of inOrder()) {
      const worker = workerFor(entry);
      if (worker === undefined) continue;
      lineOf(entry).delete(entry);
      running[worker] = entry;
      sendToBack(entry);
      entry.start(worker, () => {
        running[worker] = undefined;
        sendToBack(entry);
        review();
      });
      return true;
    }
    return false;
  }

  function drop(entry: Entry, reason: Error): void {
    lineOf(entry).delete(entry);
    entry.drop(reason);
  }

  /** The owner who has the most loses the newest. Among equals, the one who would be served last. */
  function dropExcess(): void {
    const waiting = inOrder();
    const most = Math.max(...waiting.map((entry) => lineOf(entry).size));
    const newest = waiting.findLast((entry) => lineOf(entry).size === most);
    if (newest && (waiting.length > maxWaiting || most > maxWaitingEach))
      drop(newest, new Error("The queue is full"));
  }

  function review(): void {
    for (const entry of inOrder())
      if (entry.caller.signal.aborted) drop(entry, entry.caller.signal.reason);
    while (startNext());
    dropExcess();
    for (const [owner, { size }] of lines)
      if (size === 0 && !running.some((one) => one?.caller.owner === owner))
        lines.delete(owner);
  }

  return {
    add(entry) {
      lineOf(entry).add(entry);
      review();
    },
    review,
  };
}
