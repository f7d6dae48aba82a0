import type { StaffRole } from "@bidcheck/contract/desk/staff";
import { ApiError } from "./errors";
import type { Bidder } from "./http/routes";

export interface StaffActor {
  kind: "staff";
  id: string;
  name: string;
  role: StaffRole;
  sessionId: string;
}

/** Whoever holds PROVIDER_TOKEN: the order site, or the command. */
export const INTEGRATION = { kind: "integration" } as const;

/** The server itself, in work that no call answers for. */
export const SYSTEM = { kind: "system" } as const;

export type Actor = Bidder | StaffActor | typeof INTEGRATION | typeof SYSTEM;

/** Only staff are known by name. */
export function nameOfActor(actor: Actor): string | null {
  return actor.kind === "staff" ? actor.name : null;
}

export function requireAdmin(actor: Actor): void {
  const isAdmin = actor.kind === "staff" && actor.role === "admin";
  if (!isAdmin && actor.kind !== "integration")
    throw new ApiError("not_allowed", "Only an admin may do this.");
}

/** For calls that are about the caller's own person. */
export function requireStaff(actor: Actor): StaffActor {
  if (actor.kind === "staff") return actor;
  throw new ApiError("not_staff", "This call needs a signed-in staff member.");
}
