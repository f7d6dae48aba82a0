import * as z from "zod";

/** Kept as written. Only what no database or screen can hold is refused. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Must be at most ${maxLength} characters`)
    .refine((value) => !value.includes("\0"), "Must not hold a NUL character");
}

export function filledText(maxLength: number): z.ZodString {
  return text(maxLength).regex(/\S/, "Must not be empty");
}
