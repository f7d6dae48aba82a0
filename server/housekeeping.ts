import { removeLapsedRecords } from "./account/erasure";
import { forgetExpiredCodes, forgetExpiredSessions } from "./auth/expiry";
import { noteMissingAddresses } from "./check-record/storeNotes";
import { isReminderDue, remindOfDeadlines } from "./check-routes/reminders";
import { readAhead } from "./contents/readAhead";
import { removeExpiredDocuments } from "./documents/removal";
import type { Context } from "./infra/context";
import type { JobHandlers } from "./infra/jobs";
import { removeDueObjects } from "./infra/objects/removals";
import { deliverPush } from "./notifications/devices";
import { forgetOldEvents } from "./notifications/events";
import { runMailJob } from "./notifications/mailJob";
import { prepareSources } from "./reports/sources";

/** Each job does whatever is due, so it is safe to repeat and catches up after downtime. */
export function jobHandlers(context: Context): JobHandlers {
  async function sweep(): Promise<void> {
    await remindOfDeadlines(context);
    await forgetExpiredCodes(context);
    await removeDueObjects(context);
    await noteMissingAddresses(context);
  }

  return {
    "remove-objects": () => removeDueObjects(context),
    push: ({ eventId, deviceId }) => deliverPush(context, eventId, deviceId),
    mail: (job) => runMailJob(context, job, isReminderDue),
    "read-ahead": ({ documentId, firstPage }) =>
      readAhead(context, documentId, firstPage),
    "prepare-sources": (job) => prepareSources(context, job),
    sweep,
    async daily() {
      await removeExpiredDocuments(context);
      await removeLapsedRecords(context);
      await forgetExpiredSessions(context);
      await forgetOldEvents(context);
      await sweep();
    },
  };
}
