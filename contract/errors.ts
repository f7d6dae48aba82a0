import * as z from "zod";
import { quoteProblemSchema } from "./citations";

/** Every error the server gives, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  address_refused: 400,
  code_incorrect: 400,
  code_expired: 400,
  too_many_failures: 400,
  empty_file: 400,
  unauthorized: 401,
  session_expired: 401,
  account_deleted: 401,
  not_staff: 403,
  not_allowed: 403,
  not_found: 404,
  invalid_transition: 409,
  order_exists: 409,
  not_waiting: 409,
  too_many_files: 409,
  no_files: 409,
  too_late: 409,
  summary_changed: 409,
  stale_revision: 409,
  refunded: 410,
  removed: 410,
  file_too_large: 413,
  body_too_large: 413,
  unsupported_type: 415,
  quote_mismatch: 422,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** `other` is never sent. It is how the app reads a reason of a later release. */
export type RemovalReason = "retention" | "request" | "provider" | "other";
export const removalReasonSchema: z.ZodType<RemovalReason, RemovalReason> =
  z.enum(["retention", "request", "provider"]);

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  field: z.string().optional(),
  triesLeft: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
  reason: removalReasonSchema.optional(),
  problems: z.array(quoteProblemSchema).optional(),
  /** Which of a code's several causes it is, as a name that a program can rely on. */
  detail: z.string().optional(),
  /** Of the pages that need character recognition. The same request carries on from there. */
  progress: z.object({ pagesRead: z.int(), pagesToRead: z.int() }).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
