import * as z from "zod";

export const idSchema = z.guid();
export const instantSchema = z.iso.datetime({ offset: true });

/** On every answer: the server's clock in epoch milliseconds, for stamping ticks. */
export const SERVER_TIME_HEADER = "x-server-time";

/** On any call, optional: the server's time in epoch milliseconds after which it must not take effect. */
export const ACT_BEFORE_HEADER = "x-act-before";

export const serviceSchema = z.object({
  version: z.string(),
  /** ISO 3166 code of the country that holds the documents, where the operator states one. */
  storageCountry: z.string().nullable(),
  providerName: z.string().nullable(),
  supportEmail: z.string().nullable(),
  push: z.enum(["local", "apns"]),
});
export type Service = z.infer<typeof serviceSchema>;
