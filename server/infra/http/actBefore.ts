import { ACT_BEFORE_HEADER } from "@bidcheck/contract";
import type { FastifyRequest } from "fastify";
import { ApiError, invalidField } from "../errors";

export type Call = Pick<FastifyRequest, "headers">;

/**
 * Refuses a call that comes after the time its sender gave it. A sender who lost the answer can
 * then trust a later read: the call will not take effect behind it.
 */
export function assertInTime({ headers }: Call, now: Date): void {
  const stated = headers[ACT_BEFORE_HEADER];
  if (stated === undefined) return;
  if (!/^\d{1,15}$/.test(String(stated))) {
    throw invalidField(ACT_BEFORE_HEADER, "Must be epoch milliseconds");
  }
  if (now.getTime() > Number(stated)) {
    throw new ApiError("too_late", "The call came too late. Nothing changed.");
  }
}
