import { setMaxListeners } from "node:events";
import type { Socket } from "node:net";
import type { FastifyRequest } from "fastify";
import { CallerGone } from "../errors";

const signals = new WeakMap<Socket, AbortSignal>();

/** Aborts when the call's connection closes. Fastify's `request.signal` does so once the body is read. */
export function hangUpOf({ socket }: FastifyRequest): AbortSignal {
  if (socket.destroyed) return AbortSignal.abort(new CallerGone());
  const known = signals.get(socket);
  if (known) return known;
  const closed = new AbortController();
  socket.once("close", () => closed.abort(new CallerGone()));
  setMaxListeners(0, closed.signal);
  signals.set(socket, closed.signal);
  return closed.signal;
}
