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
  /** The stored name of `expiredEmail`. */
  awaited: z.string().optional(),
});

export interface StoredSession
  extends Omit<z.infer<typeof storedSessionSchema>, "awaited"> {
  /** The address whose session expired here. Its unsent ticks wait for it and for no other. */
  expiredEmail?: string;
}

export const NO_SESSION: StoredSession = { email: "" };

export async function readSession(): Promise<StoredSession> {
  const stored = parseStored(storedSessionSchema, await vault.read());
  if (!stored) return NO_SESSION;
  const { awaited: expiredEmail, ...session } = stored;
  return { ...session, expiredEmail };
}

export function writeSession({
  expiredEmail,
  ...session
}: StoredSession): Promise<void> {
  const stored = JSON.stringify({ ...session, awaited: expiredEmail });
  return session.email ? withRoom(() => vault.write(stored)) : vault.clear();
}
