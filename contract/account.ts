import * as z from "zod";
import { instantSchema } from "./common";
import { languageSchema } from "./language";

export const meSchema = z.object({
  email: z.string(),
  pushEnabled: z.boolean(),
  /** Of mail and push. Null leaves it to the tender's country. */
  language: languageSchema.nullable(),
});
export type Me = z.infer<typeof meSchema>;

const retainedOrderSchema = z.object({
  orderRef: z.string(),
  until: instantSchema,
  /** Its date in the tender's country, which the app and the mail both show. */
  untilDay: z.iso.date(),
});

export const holdingsSchema = z.object({
  checks: z.int(),
  unfinishedChecks: z.int(),
  documents: z.int(),
  /** Findings that are marked as fixed. */
  ticks: z.int(),
  retained: z.array(retainedOrderSchema),
  /** Changes with what a deletion would take. Sent back as `seen`, it guards the deletion. */
  version: z.string(),
  /** Roughly the size of the export. */
  exportBytes: z.number(),
  /** Tells the account from one that the same address makes by signing in after a deletion. */
  accountCreatedAt: instantSchema,
});
export type Holdings = z.infer<typeof holdingsSchema>;

export const deletionReceiptSchema = z.object({
  deleted: z.object({
    /** Also those whose order record is `retained`. */
    checks: z.int(),
    documents: z.int(),
    ticks: z.int(),
    devices: z.int(),
  }),
  retained: z.array(retainedOrderSchema),
});
export type DeletionReceipt = z.infer<typeof deletionReceiptSchema>;

export const ZIP_TYPE = "application/zip";

/** The last bytes of a whole export: the ZIP's comment. One that was cut off lacks them. */
export const EXPORT_ENDING = "End of the Bid Checker export";

/** With this `Prefer` header an export skips files that the store has lost, and then has this ending. */
export const EXPORT_WITH_GAPS = {
  preference: "handling=lenient",
  ending: "End of the Bid Checker export, with files missing",
};
