import * as z from "zod";
import { emailSchema } from "./email";
import { CODE_LENGTH } from "./limits";

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ""))
    .regex(
      new RegExp(`^\\d{${CODE_LENGTH}}$`),
      `Must be ${CODE_LENGTH} digits`,
    ),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string() });

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;
