import { type Me, meSchema } from "@bidcheck/contract";
import { eq, sql } from "drizzle-orm";
import type * as z from "zod";
import { accountDeleted } from "../auth/sessions";
import { users } from "../auth/tables";
import type { Context } from "../infra/context";
import type { Bidder } from "../infra/http/routes";

export const preferencesSchema = meSchema
  .pick({ pushEnabled: true, language: true })
  .partial()
  .refine((given) => Object.keys(given).length > 0, {
    path: ["pushEnabled"],
    error: "Give this or language",
  });

export function presentAccount(
  { keyring }: Context,
  {
    sealedEmail,
    pushEnabled,
    language,
  }: Pick<Bidder, "sealedEmail" | "pushEnabled" | "language">,
): Me {
  const email = keyring.unseal("address", sealedEmail).toString();
  return { email, pushEnabled, language };
}

/** Writes only what is given, so that two devices that each change one field both get their way. */
export async function changePreferences(
  context: Context,
  { userId }: Bidder,
  { pushEnabled, language }: z.infer<typeof preferencesSchema>,
): Promise<Me> {
  const pushResumedAt = pushEnabled
    ? sql`case when ${users.pushEnabled} then ${users.pushResumedAt} else ${context.now().toISOString()} end`
    : undefined;
  const [user] = await context.db
    .update(users)
    .set({ pushEnabled, pushResumedAt, language })
    .where(eq(users.id, userId))
    .returning();
  if (!user) throw accountDeleted();
  return presentAccount(context, user);
}
