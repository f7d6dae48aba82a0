import type { SignedInStaff, StaffMember } from "@bidcheck/contract/desk/staff";
import { asc, eq } from "drizzle-orm";
import { v7 as timeOrderedId } from "uuid";
import type { StaffActor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Keyring } from "../infra/crypto/keyring";
import { notFound } from "../infra/errors";
import { unauthorized } from "./guards";
import { SIGN_IN_RULES } from "./rules";
import { sessions, staff } from "./tables";

function presentMember(
  keyring: Keyring,
  { id, sealedEmail, name, role, language }: typeof staff.$inferSelect,
): StaffMember {
  const email = keyring.unseal("address", sealedEmail).toString();
  return { id, email, name, role, language };
}

/** Safe to repeat: a known address gets the new name and role. */
export async function addStaff(
  { db, keyring }: Context,
  { email, name, role }: Pick<StaffMember, "email" | "name" | "role">,
): Promise<{ member: StaffMember; created: boolean }> {
  const id = timeOrderedId();
  const [row] = await db
    .insert(staff)
    .values({
      id,
      emailHash: keyring.hash(SIGN_IN_RULES.staff.purposes.address, email),
      sealedEmail: keyring.seal("address", email),
      name,
      role,
    })
    .onConflictDoUpdate({ target: staff.emailHash, set: { name, role } })
    .returning();
  if (!row) throw notFound();
  return { member: presentMember(keyring, row), created: row.id === id };
}

export async function listStaff({
  db,
  keyring,
}: Context): Promise<StaffMember[]> {
  const rows = await db.select().from(staff).orderBy(asc(staff.id));
  return rows.map((row) => presentMember(keyring, row));
}

export async function removeStaff(
  { database }: Context,
  id: string,
): Promise<void> {
  const removed = await database.transaction(async (tx) =>
    tx.delete(staff).where(eq(staff.id, id)).returning({ id: staff.id }),
  );
  if (removed.length === 0) throw notFound();
}

export async function describeSignedIn(
  { db, keyring }: Context,
  { sessionId }: StaffActor,
): Promise<SignedInStaff> {
  const [found] = await db
    .select()
    .from(sessions)
    .innerJoin(staff, eq(staff.id, sessions.staffId))
    .where(eq(sessions.id, sessionId));
  if (!found) throw unauthorized();
  return {
    ...presentMember(keyring, found.staff),
    sessionEndsAt: found.sessions.expiresAt.toISOString(),
  };
}
