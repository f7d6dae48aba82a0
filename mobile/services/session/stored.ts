import { tokensSchema } from "@bidcheck/contract";
import * as z from "zod";
import { withRoom } from "@/lib/storage/localStore";
import { vault } from "@/lib/storage/vault";
import { parseStored } from "@/utils/parseStored";

const storedSessionSchema = z.object({
  email: z.string(),
  tokens: tokensSchema.optional(),
  code: z
    .object({ sentAt: z.number().nullable(), resent: z.boolean() })
    .optional(),
  /** The address whose session expired here. Its unsent ticks wait for it and for no other. */
  awaited: z.string().optional(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export const NO_SESSION: StoredSession = { email: "" };

export async function readSession(): Promise<StoredSession> {
  return parseStored(storedSessionSchema, await vault.read()) ?? NO_SESSION;
}

export function writeSession(session: StoredSession): Promise<void> {
  return session.email
    ? withRoom(() => vault.write(JSON.stringify(session)))
    : vault.clear();
}
