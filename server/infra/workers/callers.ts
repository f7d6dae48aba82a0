import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import type { Caller } from "./queue";

function withCaller(context: Context, caller: Caller): Context {
  return { ...context, workers: { ...context.workers, caller } };
}

/** The context for a call that may need a worker. The provider's work is told apart by the record in its path. */
export function onBehalfOf(context: Context, request: FastifyRequest): Context {
  const { bidder, socket, params } = request;
  return withCaller(context, {
    owner: bidder?.userId ?? (params as { id: string }).id,
    isWaiting: Boolean(bidder),
    hasGone: () => socket.destroyed,
  });
}

/** Calls with the same key wait for one piece of work, which is dropped only when all of them have gone. */
export function shareWork<T>(
  context: Context,
  key: string,
  work: (shared: Context) => Promise<T>,
): Promise<T> {
  const { caller, underWay } = context.workers;
  const begun = underWay.get(key);
  if (begun) {
    const mayBeEnding = begun.callers.every((one) => one.hasGone());
    begun.callers.push(caller);
    const joined = begun.result as Promise<T>;
    return mayBeEnding
      ? joined.catch(() => shareWork(context, key, work))
      : joined;
  }
  const callers = [caller];
  const hasGone = (): boolean => callers.every((one) => one.hasGone());
  const result = work(withCaller(context, { ...caller, hasGone })).finally(() =>
    underWay.delete(key),
  );
  underWay.set(key, { callers, result });
  return result;
}
