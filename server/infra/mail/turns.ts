export interface Turn {
  /** `busy`: the mail server asked us to come back later. */
  end(busy: boolean): void;
}

export interface Turns {
  /** Rejects once `signal` aborts. A mail that is tried `again` keeps its place at the front. */
  take(urgent: boolean, again: boolean, signal: AbortSignal): Promise<Turn>;
}

const GROWTH_PER_MAIL = 0.1;

/**
 * Decides which mail goes next, and how many at once. A mail server does not say how many
 * it allows, so the number drops to those it had accepted when it was busy, and grows back.
 */
export function createTurns(most: number): Turns {
  const waiting = { urgent: [] as (() => void)[], other: [] as (() => void)[] };
  let allowed = most;
  let running = 0;

  function admit(): void {
    while (running + 1 <= allowed) {
      // Other mail leaves half of the connections free for codes.
      const start =
        waiting.urgent.shift() ??
        (running < allowed / 2 ? waiting.other.shift() : undefined);
      if (!start) return;
      running++;
      start();
    }
  }

  function end(busy: boolean): void {
    running--;
    allowed = busy
      ? Math.max(1, running)
      : Math.min(most, allowed + GROWTH_PER_MAIL);
    admit();
  }

  return {
    take: (urgent, again, signal) =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted();
        const line = urgent ? waiting.urgent : waiting.other;
        function start(): void {
          signal.removeEventListener("abort", leave);
          resolve({ end });
        }
        function leave(): void {
          line.splice(line.indexOf(start), 1);
          reject(signal.reason);
        }
        signal.addEventListener("abort", leave);
        if (again) line.unshift(start);
        else line.push(start);
        admit();
      }),
  };
}
