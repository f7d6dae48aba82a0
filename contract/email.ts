import * as z from "zod";

// Soft hyphen, zero-width and direction marks: they ride along when an address is pasted.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** The one spelling under which an address is compared. Dots and plus tags stay significant. */
export function cleanEmail(typed: string): string {
  return typed.replace(INVISIBLE, "").trim().toLowerCase();
}

const ADDRESS =
  /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(?:\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@(?:[a-z0-9](?:[a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$/;

export const emailSchema = z
  .string()
  .overwrite(cleanEmail)
  .min(1, { error: "Enter an e-mail address", abort: true })
  .max(254, { error: "This e-mail address is too long", abort: true })
  .regex(ADDRESS, "Enter an address like name@company.com, without diacritics");
