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

export function createQueue(workers: number, maxWaiting: number): Queue {
  const running: (Entry | undefined)[] = Array(workers).fill(undefined);
  const waiting = new Set<Entry>();
  /** The owners that have work here, in the order in which they are served. */
  const line = new Set<string>();

  function entriesOf(
    owner: string,
    among: Iterable<Entry | undefined>,
  ): Entry[] {
    return [...among].flatMap((one) =>
      one?.caller.owner === owner ? one : [],
    );
  }

  function sendToBack(owner: string): void {
    line.delete(owner);
    line.add(owner);
  }

  /** Worker 0 takes no long work. Each kind starts from its own end, so that it finds a warm worker. */
  function workerFor({ caller, isLong }: Entry): number | undefined {
    const own = entriesOf(caller.owner, running);
    // An owner leaves a worker to the others, but a page need not wait for its owner's own PDF.
    if (own.length >= workers - 1 && own.some((one) => one.isLong === isLong))
      return undefined;
    const worker = isLong
      ? running.lastIndexOf(undefined)
      : running.indexOf(undefined);
    return worker >= (isLong && workers > 1 ? 1 : 0) ? worker : undefined;
  }

  function inOrder(): Entry[] {
    const all = [...line].flatMap((owner) => entriesOf(owner, waiting));
    return all.sort((a, b) => urgencyOf(b) - urgencyOf(a));
  }

  function startNext(): boolean {
    if (!running.includes(undefined)) return false;
    for (const entry of inOrder()) {
      const worker = workerFor(entry);
      if (worker === undefined) continue;
      waiting.delete(entry);
      running[worker] = entry;
      sendToBack(entry.caller.owner);
      entry.start(worker, () => {
        running[worker] = undefined;
        sendToBack(entry.caller.owner);
        review();
      });
      return true;
    }
    return false;
  }

  /** The newest entry of the owner who has the most. Among equals, the one who would be served last. */
  function leastDeserving(): Entry {
    const share = ({ caller }: Entry): number =>
      entriesOf(caller.owner, waiting).length;
    return inOrder().reduce((worst, entry) =>
      share(entry) >= share(worst) ? entry : worst,
    );
  }

  function drop(entry: Entry, reason: Error): void {
    waiting.delete(entry);
    entry.drop(reason);
  }

  function review(): void {
    for (const entry of waiting)
      if (entry.caller.signal.aborted) drop(entry, entry.caller.signal.reason);
    while (startNext());
    if (waiting.size > maxWaiting)
      drop(leastDeserving(), new Error("The queue is full"));
    const present = [...waiting, ...running];
    for (const owner of line)
      if (entriesOf(owner, present).length === 0) line.delete(owner);
  }

  return {
    add(entry) {
      waiting.add(entry);
      line.add(entry.caller.owner);
      review();
    },
    review,
  };
}
