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

const pushPayloadSchema = z.object({
  checkId: idSchema,
  type: notificationTypeSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

const notificationEventSchema = pushPayloadSchema.extend({
  id: idSchema,
});
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

export const notificationListSchema = z.object({
  events: z.array(notificationEventSchema),
});
