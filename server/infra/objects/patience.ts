// Time limits for a store across a network. They count silence only, so a large object or a slow
// reader may take any time. A silent call goes on while the store answers others.
import { Readable } from "node:stream";
import { setTimeout as pause } from "node:timers/promises";
import { unavailable } from "../errors";

export interface PatienceLimits {
  /** How long a call may stay silent before the store is probed. */
  quietMs: number;
  /** How long the store has to answer a probe. */
  answerMs: number;
  /** How long a call may stay silent although the store answers probes. */
  longestSilenceMs: number;
  /** After an unanswered probe, how long calls wait for the next one before they fail untried. */
  recheckMs: number;
  /** How long an opened object may go unread before its connection is closed. */
  unreadMs: number;
}

export interface Patience {
  /** `send` gives up when the signal fires, and calls `moved` as bytes go out. */
  call<T>(
    send: (signal: AbortSignal, moved: () => void) => Promise<T>,
  ): Promise<T>;
  read(body: Readable): Readable;
}

function timedOut(message = "The object store does not answer"): Error {
  return Object.assign(new Error(message), { code: "ETIMEDOUT" });
}

/** `probe` is any small call to the store. A refusal counts as an answer. */
export function createPatience(
  limits: PatienceLimits,
  probe: (signal: AbortSignal) => Promise<unknown>,
): Patience {
  // Without this, calls that wait in a queue would each sit out the silence in turn.
  let away = false;
  let probing: { done: Promise<void>; soon: Promise<void> } | undefined;

  function startProbe(): NonNullable<typeof probing> {
    if (probing) return probing;
    const signal = AbortSignal.timeout(limits.answerMs);
    const ended = (): void => {
      away = signal.aborted;
      probing = undefined;
    };
    const done = probe(signal).then(ended, ended);
    probing = { done, soon: Promise.race([done, pause(limits.recheckMs)]) };
    return probing;
  }

  /** Returns the function that ends the wait. */
  function awaitStore(fail: (error: Error) => void): () => void {
    const since = performance.now();
    let waiting = true;
    const timer = setTimeout(async () => {
      await startProbe().done;
      if (!waiting) return;
      if (away || performance.now() - since > limits.longestSilenceMs)
        fail(timedOut());
      else timer.refresh();
    }, limits.quietMs);
    return () => {
      waiting = false;
      clearTimeout(timer);
    };
  }

  function awaitReader(fail: (error: Error) => void): () => void {
    const timer = setTimeout(
      () => fail(timedOut("The object was left unread")),
      limits.unreadMs,
    );
    return () => clearTimeout(timer);
  }

  return {
    async call(send) {
      if (away) await startProbe().soon;
      if (away) throw timedOut();
      const stop = new AbortController();
      const fail = (error: Error): void => stop.abort(error);
      let endWait: (() => void) | undefined = awaitStore(fail);
      try {
        return await send(stop.signal, () => {
          endWait?.();
          endWait &&= awaitStore(fail);
        });
      } catch (error) {
        throw stop.signal.reason ?? error;
      } finally {
        endWait();
        endWait = undefined;
      }
    },

    read(body) {
      const fail = (error: Error): void => void body.destroy(error);
      let endWait = awaitReader(fail);
      function waitFor(party: typeof awaitStore): void {
        endWait();
        if (!body.destroyed) endWait = party(fail);
      }
      const watched = new Readable({
        read() {
          waitFor(awaitStore);
          body.resume();
        },
        destroy(error, done) {
          body.destroy();
          done(error);
        },
      });
      body
        .pause()
        .on("data", (chunk: Buffer) => {
          waitFor(awaitReader);
          if (!watched.push(chunk)) body.pause();
        })
        .on("end", () => watched.push(null))
        .on("error", (error) => watched.destroy(unavailable(error)))
        .on("close", () => endWait());
      // Its reader may come later, and then finds the error on the stream.
      return watched.on("error", () => {});
    },
  };
}
