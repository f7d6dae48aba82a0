import { WORDS } from "@bidcheck/catalogue/server";
import type {
  CheckStatus,
  Language,
  NotificationType,
} from "@bidcheck/contract";
import { and, eq, or } from "drizzle-orm";
import { users } from "../auth/tables";
import { lockCheckIfThere } from "../check-record/access";
import { bidderLanguage } from "../check-record/bidderLanguage";
import { recordChange, recordUnlessRepeat } from "../check-record/history";
import type { CheckRow } from "../check-record/tables";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { logError } from "../infra/log";
import type { Delivery, Mail } from "../infra/mail/types";
import { notificationEvents as events } from "./tables";

/** How long a mail waits for further news of its check. */
export const MAIL_GATHERING_SECONDS = 10;

export type ReminderTest = (
  tx: Queries,
  checkId: string,
  now: Date,
) => Promise<boolean>;

/** News that a later status has overtaken is not mailed. The weightiest comes first. */
const TRUE_WHILE: Record<NotificationType, (status: CheckStatus) => boolean> = {
  refunded: (status) => status === "refunded",
  deadline_changed: (status) => status !== "refunded",
  documents_needed: (status) => status === "waiting_for_documents",
  report_ready: (status) => status === "report_ready",
  report_corrected: (status) => status === "report_ready",
  deadline_near: (status) => status !== "refunded",
};

function mailOf(
  to: string,
  language: Language,
  checkId: string,
  news: NotificationType[],
): Mail | null {
  const { terms, mail } = WORDS[language];
  const [subject, ...further] = news.map((type) => terms.news[type]);
  if (!subject) return null;
  const text = mail.news;
  return {
    to,
    language,
    subject,
    paragraphs: [...further, text.signIn, text.turnOff],
    link: { label: text.open, path: `/app/checks/${checkId}` },
  };
}

function mayBeMailed({ settings, now }: Context, check: CheckRow): boolean {
  return (
    settings.notifyByMail && !check.sample && check.submissionDeadline > now()
  );
}

/**
 * Each event has a job. The first to run takes on all of the check's waiting events, and finds
 * them again if it is retried. Address and switch are read only now, as it may run much later.
 */
function takeNews(
  context: Context,
  checkId: string,
  eventId: string,
  isReminderDue: ReminderTest,
): Promise<Mail | null> {
  return context.database.transaction(async (tx) => {
    const check = await lockCheckIfThere(tx, checkId);
    if (!(check?.emailHash && check.sealedEmail)) return null;
    const taken = await tx
      .update(events)
      .set({ awaitsMail: false, mailedWith: eventId })
      .where(
        and(
          eq(events.checkId, checkId),
          or(eq(events.awaitsMail, true), eq(events.mailedWith, eventId)),
        ),
      )
      .returning();
    if (taken.length === 0 || !mayBeMailed(context, check)) return null;

    // An address without an account has the switch as it starts: on.
    const [user] = await tx
      .select()
      .from(users)
      .where(eq(users.emailHash, check.emailHash));
    if (user?.pushEnabled === false) return null;
    const mayRemind =
      check.reminded && (await isReminderDue(tx, checkId, context.now()));
    const due = taken.filter(
      ({ type, sentAt }) =>
        TRUE_WHILE[type](check.status) &&
        (type !== "deadline_near" || mayRemind) &&
        (!user?.pushResumedAt || sentAt >= user.pushResumedAt),
    );
    const news = (Object.keys(TRUE_WHILE) as NotificationType[]).filter(
      (type) => due.some((event) => event.type === type),
    );
    const to = context.keyring.unseal("address", check.sealedEmail).toString();
    const language = bidderLanguage(user?.language, check.country);
    const mail = mailOf(to, language, checkId, news);
    // By the newest event: under the same id, a mailbox would drop a repeat that has more to tell.
    const id = due
      .map((event) => event.id)
      .sort()
      .at(-1);
    return mail && { ...mail, id };
  });
}

function recordDelivery(
  context: Context,
  checkId: string,
  delivery: Delivery,
): Promise<void> {
  const deed = { actor: SYSTEM, checkId };
  return context.database.transaction(async (tx) => {
    await lockCheckIfThere(tx, checkId);
    if (delivery === "sent" || delivery === "unconfirmed")
      await recordChange(context, tx, { ...deed, action: "mail_sent" });
    else
      await recordUnlessRepeat(context, tx, { ...deed, action: "mail_failed" });
  });
}

export async function deliverMail(
  context: Context,
  checkId: string,
  eventId: string,
  isReminderDue: ReminderTest,
): Promise<Delivery | null> {
  const mail = await takeNews(context, checkId, eventId, isReminderDue);
  if (!mail) return null;
  const delivery = await context.mailer.send(mail);
  if (delivery === "postponed") return delivery;
  // Not thrown, or the queue would send the mail a second time.
  await recordDelivery(context, checkId, delivery).catch((error: unknown) =>
    logError(context.log, "A mail is missing from a check's history", error),
  );
  return delivery;
}
