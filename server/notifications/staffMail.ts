import { randomUUID } from "node:crypto";
import { WORDS } from "@bidcheck/catalogue/server";
import { eq } from "drizzle-orm";
import { staff } from "../auth/tables";
import { findOwnedCheck } from "../check-record/access";
import { takersOf } from "../check-record/assignments";
import { bidderLanguage } from "../check-record/bidderLanguage";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import type { StaffMailJob } from "../infra/jobs";
import type { Delivery } from "../infra/mail";

/** In the transaction of the change. A job per member, so that a retry for one does not repeat on the others. */
export async function tellStaff(
  { jobs }: Context,
  tx: Queries,
  checkId: string,
  news: StaffMailJob["news"],
): Promise<void> {
  const taker = (await takersOf(tx, [checkId])).get(checkId);
  const members = taker
    ? [taker]
    : await tx.select({ id: staff.id }).from(staff);
  for (const { id } of members)
    await jobs.enqueue(tx, "mail", {
      mailId: randomUUID(),
      checkId,
      staffId: id,
      news,
    });
}

export async function deliverStaffMail(
  { db, keyring, mailer }: Context,
  { mailId, checkId, staffId, news }: StaffMailJob,
): Promise<Delivery | null> {
  const [member] = await db.select().from(staff).where(eq(staff.id, staffId));
  const check = await findOwnedCheck(db, checkId);
  if (!(member && check) || check.sample) return null;
  if (news === "documents_arrived" && check.status !== "being_checked")
    return null;

  const language = bidderLanguage(member.language, check.country);
  const texts = WORDS[language].staffMail;
  const subject =
    news === "file_deleted" ? texts.fileDeleted : texts.documentsArrived;
  return mailer.send({
    id: mailId,
    to: keyring.unseal("address", member.sealedEmail).toString(),
    language,
    subject: subject({ orderRef: check.orderRef }),
    paragraphs: [texts.seeDesk],
    link: {
      label: WORDS[language].mail.news.open,
      path: `/desk/checks/${checkId}`,
    },
  });
}
