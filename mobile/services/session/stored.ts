import { tokensSchema } from "@bidcheck/contract";
import * as z from "zod";
import { withRoom } from "@/lib/storage/localStore";
import { vault } from "@/lib/storage/vault";
import { parseStored } from "@/utils/parseStored";
import { uniqueName } from "@/utils/uniqueName";

const pendingCodeSchema = z.object({
  /** By the phone's clock. Null when the user brings a code that was sent elsewhere or earlier. */
  sentAt: z.number().nullable(),
  /** Whether an older mail may still be on its way. */
  resent: z.boolean(),
  /** The request got no answer, so its mail may or may not come. */
  unconfirmed: z.boolean().optional(),
  /** Why it cannot work any more. */
  spent: z.enum(["too_many_failures", "code_expired"]).optional(),
  /** The Idempotency-Key of its tries, with which one whose answer was lost works again. */
  repeatKey: z.string().default(uniqueName),
});
export type PendingCode = z.infer<typeof pendingCodeSchema>;

const unsentWorkSchema = z.object({ ticks: z.int(), files: z.int() });
export type UnsentWork = z.infer<typeof unsentWorkSchema>;

const storedSessionSchema = z.object({
  email: z.string(),
  tokens: tokensSchema.optional(),
  /** Set while Code entry is open for `email`. */
  code: pendingCodeSchema.optional(),
  /** Recent codes whose Code entry the user has left. */
  setAside: z
    .array(z.object({ email: z.string(), code: pendingCodeSchema }))
    .optional(),
  /** The path to open after sign-in. */
  link: z.string().optional(),
  /** What the expired session had not sent, if anything. */
  unsent: unsentWorkSchema.optional(),
  /** The stored name of `expiredEmail`. */
  awaited: z.string().optional(),
});

export interface StoredSession
  extends Omit<z.infer<typeof storedSessionSchema>, "awaited"> {
  /** The address whose session expired here. Its unsent work waits for it and for no other. */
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
