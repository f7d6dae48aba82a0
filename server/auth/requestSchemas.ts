import { CODE_LENGTH } from "@bidcheck/contract";
import * as z from "zod";
import { emailField } from "../infra/fields";

export const codeRequestSchema = z.object({ email: emailField });

export const verifyRequestSchema = z.object({
  email: emailField,
  code: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ""))
    .regex(
      new RegExp(`^\\d{${CODE_LENGTH}}$`),
      `Must be ${CODE_LENGTH} digits`,
    ),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string() });

export const signOutRequestSchema = z
  .object({
    refreshToken: z.string().optional(),
    signOutToken: z.string().optional(),
  })
  .refine((given) => (given.refreshToken ?? given.signOutToken) !== undefined, {
    path: ["refreshToken"],
    error: "Give this or signOutToken",
  });
