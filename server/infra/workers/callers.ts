import { addAbortListener } from "node:events";
import type { FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import pLimit, { type LimitFunction } from "p-limit";
import type { Context } from "../context";
import { hangUpOf } from "../http/hangUp";
import type { Caller } from "./queue";

function withCaller(context: Context, caller: Caller): Context {
  return { ...context, workers: { ...context.workers, caller } };
}

/**
 * The context for a call that may need a worker. A bidder always waits for it. The provider's other work
 * is told apart by the record in its path.
 */
export function onBehalfOf(
  context: Context,
  request: FastifyRequest,
  { isWaiting = Boolean(request.bidder) } = {},
): Context {
  const { actor, bidder, params } = request;
  const reader = actor.kind === "staff" ? actor.id : bidder?.userId;
  return withCaller(context, {
    owner: isWaiting ? (reader ?? actor.kind) : (params as { id: string }).id,
    isWaiting,
    signal: hangUpOf(request),
  });
}

/** The context for work that nobody has asked for yet. */
export function aheadOfNeed(context: Context): Context {
  return withCaller(context, {
    ...context.workers.caller,
    owner: "ahead",
    isAhead: () => true,
  });
}

const turns = new LRUCache<string, LimitFunction>({
  max: 1_000,
  memoMethod: () => pLimit(1),
});

/** One owner's work of one kind runs a piece at a time, so that a burst of it does not hold up other people's calls. */
export function inTurn<T>(
  { workers: { caller } }: Context,
  kind: string,
  work: () => Promise<T>,
): Promise<T> {
  return turns.memo(`${caller.owner} ${kind}`)(() => {
    caller.signal.throwIfAborted();
    return work();
  });
}

/** Calls with the same key wait for one piece of work, which is dropped only when all of them have gone. */
export async function shareWork<T>(
  context: Context,
  key: string,
  work: (shared: Context) => Promise<T>,
): Promise<T> {
  const { caller, underWay } = context.workers;
  caller.signal.throwIfAborted();
  const unwanted = new AbortController();
  const { callers = [] } = underWay.get(key) ?? {};
  callers.push(caller);
  const forAll = withCaller(context, {
    ...caller,
    isAhead: () => callers.every((one) => one.isAhead?.()),
    signal: unwanted.signal,
  });
  const shared = underWay.get(key) ?? {
    callers,
    unwanted,
    result: work(forAll).finally(() => underWay.delete(key)),
  };
  underWay.set(key, shared);
  const listening = addAbortListener(caller.signal, () => {
    callers.splice(callers.indexOf(caller), 1);
    if (callers.length === 0) shared.unwanted.abort(caller.signal.reason);
  });
  try {
    return (await shared.result) as T;
  } catch (error) {
    if (error !== shared.unwanted.signal.reason) throw error;
    // For a caller who joined after all the others had gone.
    return shareWork(context, key, work);
  } finally {
    listening[Symbol.dispose]();
  }
}
