import * as z from "zod";
import { instantSchema } from "./common";

export const meSchema = z.object({
  email: z.string(),
  pushEnabled: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;

const retainedOrderSchema = z.object({
  orderRef: z.string(),
  until: instantSchema,
});
export type RetainedOrder = z.infer<typeof retainedOrderSchema>;

export const holdingsSchema = z.object({
  checks: z.int(),
  unfinishedChecks: z.int(),
  documents: z.int(),
  ticks: z.int(),
  retained: z.array(retainedOrderSchema),
});
export type Holdings = z.infer<typeof holdingsSchema>;

export const deletionReceiptSchema = z.object({
  deleted: z.object({
    checks: z.int(),
    documents: z.int(),
    ticks: z.int(),
    devices: z.int(),
  }),
  retained: z.array(retainedOrderSchema),
});
export type DeletionReceipt = z.infer<typeof deletionReceiptSchema>;
