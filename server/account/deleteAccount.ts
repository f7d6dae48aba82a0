import type { DeletionReceipt } from "@bidcheck/contract";
import { asc, eq } from "drizzle-orm";
import { accountDeleted } from "../auth/sessions";
import { signInStates, users } from "../auth/tables";
import { visibleTo } from "../checks/access";
import { checks } from "../checks/tables";
import type { Context } from "../infra/context";
import type { Bidder } from "../infra/http/routes";
import type { Mail } from "../infra/mail";
import { devices } from "../notifications/tables";
import { eraseChecks } from "./erasure";
import { countHoldings } from "./holdings";

function confirmationMail(
  to: string,
  { deleted, retained }: DeletionReceipt,
): Mail {
  const kept = retained.map(
    ({ orderRef, until }) => `Order ${orderRef}, until ${until.slice(0, 10)}.`,
  );
  return {
    to,
    subject: "Your Bid Checker data was deleted",
    paragraphs: [
      `As you asked, we deleted your account and its reports. Checks deleted: ${deleted.checks}. Files: ${deleted.documents}. Ticks: ${deleted.ticks}.`,
      ...(kept.length > 0
        ? [
            "The law makes us keep these order records, without your address, files or findings:",
            ...kept,
          ]
        : []),
      "This cannot be undone.",
    ],
  };
}

/** One transaction ends access and queues the clean-up, so a kill leaves the whole account or none. */
export async function deleteAccount(
  context: Context,
  bidder: Bidder,
): Promise<DeletionReceipt> {
  const { database, keyring, jobs, mailer } = context;
  const receipt = await database.transaction(async (tx) => {
    // The code goes and the limits stay. First, because signing in locks in this order too.
    await tx
      .update(signInStates)
      .set({ codeHash: null })
      .where(eq(signInStates.emailHash, bidder.emailHash));
    const [user] = await tx
      .select()
      .from(users)
      .where(eq(users.id, bidder.userId))
      .for("update");
    if (!user) throw accountDeleted();
    const owned = await tx
      .select()
      .from(checks)
      .where(visibleTo(bidder))
      .orderBy(asc(checks.id))
      .for("update");

    const now = context.now();
    const { documents, ticks, retained } = await countHoldings(tx, owned, now);
    const deviceCount = await tx.$count(devices, eq(devices.userId, user.id));
    // Takes the devices with it, and leaves each session without an account.
    await tx.delete(users).where(eq(users.id, user.id));
    await eraseChecks(context, tx, owned, now);
    return {
      deleted: {
        checks: owned.length - retained.length,
        documents,
        ticks,
        devices: deviceCount,
      },
      retained,
    };
  });

  jobs.wake("remove-objects");
  // Not a job, which would have to keep the address.
  void mailer.send(
    confirmationMail(
      keyring.unseal("address", bidder.sealedEmail).toString(),
      receipt,
    ),
  );
  return receipt;
}
