import type { DeletionReceipt } from "@bidcheck/contract";
import { asc, eq } from "drizzle-orm";
import { signInStates, users } from "../auth/tables";
import { found, requireLinked } from "../check-record/access";
import { type CheckRow, checks } from "../check-record/tables";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { assertInTime, type Call } from "../infra/http/actBefore";
import type { Bidder } from "../infra/http/routes";
import { namedLanguage } from "../infra/language";
import type { Mail } from "../infra/mail";
import { devices } from "../notifications/tables";
import { deletionMail } from "./deletionMail";
import { eraseChecks } from "./erasure";
import { countHoldings, lockAccount, ownChecks } from "./holdings";

interface DeletionCall extends Call {
  actor: Actor;
  /** The version of the summary that the bidder confirmed, if the caller showed one. */
  query: { seen?: string };
}

/** Erases all of the bidder's checks, or the one named, if they are still as the bidder saw them. */
async function eraseConfirmed(
  context: Context,
  tx: Queries,
  call: DeletionCall,
  checkId?: string,
): Promise<{ owned: CheckRow[]; receipt: DeletionReceipt }> {
  const { actor } = call;
  if (actor.kind === "bidder") await lockAccount(tx, actor, "update");
  const owned = await tx
    .select()
    .from(checks)
    .where(ownChecks(actor, checkId))
    .orderBy(asc(checks.id))
    .for("update");
  if (checkId) requireLinked(found(owned));

  const now = context.now();
  // Again, since the wait for the locks can be long.
  assertInTime(call, now);
  const { documents, ticks, retained, version } = await countHoldings(
    tx,
    owned,
    now,
  );
  if ((call.query.seen ?? version) !== version) {
    throw new ApiError(
      "summary_changed",
      "What would be deleted has changed since that summary. Nothing was deleted.",
    );
  }
  await eraseChecks(context, tx, actor, owned, now);
  const deleted = { checks: owned.length, documents, ticks, devices: 0 };
  return { owned, receipt: { deleted, retained } };
}

/** Starts the clean-up and sends the confirmation: not by a job, which would have to keep the address. */
function finish(
  { jobs, keyring, mailer }: Context,
  sealedEmail: Uint8Array | null,
  mail: Omit<Mail, "to">,
): void {
  jobs.wake("remove-objects");
  if (!sealedEmail) return;
  const to = keyring.unseal("address", sealedEmail).toString();
  void mailer.send({ ...mail, to });
}

/** One transaction ends access and queues the clean-up, so a kill leaves the whole account or none. */
export async function deleteAccount(
  context: Context,
  call: DeletionCall & { bidder: Bidder },
): Promise<DeletionReceipt> {
  const { bidder } = call;
  const { owned, receipt } = await context.database.transaction(async (tx) => {
    // The code goes and the limits stay. First, because signing in locks in this order too.
    await tx
      .update(signInStates)
      .set({ codeHash: null })
      .where(eq(signInStates.emailHash, bidder.emailHash));
    const { owned, receipt } = await eraseConfirmed(context, tx, call);
    const phones = await tx.$count(devices, eq(devices.userId, bidder.userId));
    // Takes the devices with it, and leaves each session without an account.
    await tx.delete(users).where(eq(users.id, bidder.userId));
    const deleted = { ...receipt.deleted, devices: phones };
    return { owned, receipt: { ...receipt, deleted } };
  });
  // Another device may have changed the account's language since this one set it.
  const language = namedLanguage(call.headers) ?? bidder.language;
  const mail = deletionMail("account", language, owned, receipt);
  finish(context, bidder.sealedEmail, mail);
  return receipt;
}

/** For its owner, or for an admin whom the owner has asked. Either way the owner gets the mail. */
export async function deleteCheck(
  context: Context,
  call: DeletionCall,
  checkId: string,
): Promise<DeletionReceipt> {
  const { owned, receipt, owner } = await context.database.transaction(
    async (tx) => {
      const erased = await eraseConfirmed(context, tx, call, checkId);
      const [owner] = await tx
        .select({ language: users.language })
        .from(users)
        .where(eq(users.emailHash, found(erased.owned).emailHash ?? ""));
      return { ...erased, owner };
    },
  );
  const { sample, sealedEmail } = found(owned);
  const named = call.actor.kind === "bidder" && namedLanguage(call.headers);
  const language = named || (owner?.language ?? null);
  const mail = deletionMail("check", language, owned, receipt);
  // A sample's address may be made up, unless someone has signed in with it.
  finish(context, sample && !owner ? null : sealedEmail, mail);
  return receipt;
}
