// The time limit counts only the store's silence, so a large object or a slow reader may take any time.
import { Readable } from "node:stream";
import { unavailable } from "../errors";

/** Without this rest, calls that wait in a queue would each sit out the silence in turn. */
const FAIL_UNTRIED_MS = 1_000;

interface SilenceLimit {
  /** `send` gives up when the signal fires, and calls `moved` as bytes go out. */
  call<T>(
    send: (signal: AbortSignal, moved: () => void) => Promise<T>,
  ): Promise<T>;
  read(body: Readable): Readable;
}

function timedOut(): Error {
  const error = new Error("The object store does not answer");
  return Object.assign(error, { code: "ETIMEDOUT" });
}

export function limitSilence(silenceMs: number): SilenceLimit {
  let answeredAt = 0;
  let awayUntil = 0;

  function startTimer(abort: (error: Error) => void): NodeJS.Timeout {
    return setTimeout(() => {
      const now = performance.now();
      // One call that hangs while others are answered is no outage.
      if (now - answeredAt > silenceMs / 2) awayUntil = now + FAIL_UNTRIED_MS;
      abort(timedOut());
    }, silenceMs);
  }

  return {
    async call(send) {
      if (performance.now() < awayUntil) throw timedOut();
      const stop = new AbortController();
      const timer = startTimer((error) => stop.abort(error));
      try {
        const answer = await send(stop.signal, () => timer.refresh());
        answeredAt = performance.now();
        return answer;
      } catch (error) {
        throw stop.signal.reason ?? error;
      } finally {
        clearTimeout(timer);
      }
    },

    read(body) {
      // Its reader may come later, and then finds the error on the stream.
      const chunks = body.on("error", () => {})[Symbol.asyncIterator]();
      return new Readable({
        read() {
          const timer = startTimer((error) => body.destroy(error));
          chunks
            .next()
            .finally(() => clearTimeout(timer))
            .then(({ value = null }) => this.push(value))
            .catch((error) => this.destroy(unavailable(error)));
        },
        destroy(error, done) {
          body.destroy();
          done(error);
        },
      }).on("error", () => {});
    },
  };
}
