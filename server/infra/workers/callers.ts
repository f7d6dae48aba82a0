import { addAbortListener } from "node:events";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { hangUpOf } from "../http/hangUp";
import type { Caller } from "./queue";

function withCaller(context: Context, caller: Caller): Context {
  return { ...context, workers: { ...context.workers, caller } };
}

/** The context for a call that may need a worker. The provider's work is told apart by the record in its path. */
export function onBehalfOf(context: Context, request: FastifyRequest): Context {
  const { bidder, params } = request;
  return withCaller(context, {
    owner: bidder?.userId ?? (params as { id: string }).id,
    isWaiting: Boolean(bidder),
    signal: hangUpOf(request),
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
  const forAll = withCaller(context, { ...caller, signal: unwanted.signal });
  const shared = underWay.get(key) ?? {
    callers: 0,
    unwanted,
    result: work(forAll).finally(() => underWay.delete(key)),
  };
  underWay.set(key, shared);
  shared.callers++;
  const listening = addAbortListener(caller.signal, () => {
    if (--shared.callers === 0) shared.unwanted.abort(caller.signal.reason);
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
