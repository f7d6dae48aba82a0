import * as z from "zod";
import { idSchema } from "./common";

export const notificationTypeSchema = z.enum([
  "report_ready",
  "documents_needed",
  "refunded",
  "report_corrected",
  "deadline_changed",
  "deadline_near",
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** Fixed, because a lock screen is no place for anything from the tender. */
export const NOTIFICATION_SENTENCES: Record<NotificationType, string> = {
  report_ready: "Your report is ready.",
  documents_needed: "Your check needs documents.",
  refunded: "Your order was refunded.",
  report_corrected: "Your report was corrected.",
  deadline_changed: "Your submission deadline has changed.",
  deadline_near: "Your deadline is near, and your check still has open items.",
};

export const pushPayloadSchema = z.object({
  checkId: idSchema,
  type: notificationTypeSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export const notificationEventSchema = pushPayloadSchema.extend({
  id: idSchema,
});
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

export const notificationListSchema = z.object({
  events: z.array(notificationEventSchema),
});
