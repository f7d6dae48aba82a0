import * as z from "zod";
import { checkDetailSchema, checkSchema } from "../checks";
import { idSchema, instantSchema } from "../common";

const providerFields = {
  /** Null once its owner has deleted their data and only the legal record remains. */
  email: z.string().nullable(),
  /** A restore hid it from all bidders. `email` is null until it is given again. */
  addressNeeded: z.boolean(),
  retainUntil: instantSchema.nullable(),
  takenBy: z.object({ id: idSchema, name: z.string() }).nullable(),
};

export const providerCheckSchema = checkSchema.extend(providerFields);
export type ProviderCheck = z.infer<typeof providerCheckSchema>;

export const providerCheckDetailSchema =
  checkDetailSchema.extend(providerFields);
export type ProviderCheckDetail = z.infer<typeof providerCheckDetailSchema>;

export const providerCheckListSchema = z.object({
  checks: z.array(providerCheckSchema),
  next: idSchema.nullable(),
});
