import type { Context } from "../infra/context";
import type { MailJob } from "../infra/jobs";
import { deliverMail, type ReminderTest } from "./mail";
import { deliverStaffMail } from "./staffMail";

/** They share a Message-ID, but not every mailbox shows such copies as one. */
const MOST_COPIES = 3;
const COPY_PAUSE_SECONDS = 5;

/** One try. All waiting is left to the queue, so that each try reads afresh what is due and to whom. */
export async function runMailJob(
  context: Context,
  job: MailJob,
  isReminderDue: ReminderTest,
): Promise<void> {
  const { db, jobs } = context;
  const delivery = await ("staffId" in job
    ? deliverStaffMail(context, job)
    : deliverMail(context, job.checkId, job.eventId, isReminderDue));
  if (delivery === "unavailable")
    throw new Error("The mail server is unavailable");
  if (delivery === "postponed") await jobs.enqueue(db, "mail", job);
  const copies = (job.copies ?? 0) + 1;
  if (delivery === "unconfirmed" && copies < MOST_COPIES)
    await jobs.enqueue(db, "mail", { ...job, copies }, COPY_PAUSE_SECONDS);
}
