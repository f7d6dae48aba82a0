import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
  errorBodySchema,
} from "@bidcheck/contract";
import { strings } from "@/constants/strings";
import { parseStored } from "@/utils/parseStored";

/**
 * `unreachable`: our server gave no answer (no network, a timeout, a proxy, a Wi-Fi login page).
 * `signed_out`: the session that made the call has ended since, so its answer was dropped.
 */
export type FailureCode = ErrorCode | "unreachable" | "signed_out";

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Partial<ErrorBody> = {},
  ) {
    super(code);
  }
}

/** The error that a refusal stands for. Only a body in our own format counts as our server's word. */
export function errorFromAnswer(status: number, body: string): ApiError {
  const refusal = parseStored(errorBodySchema, body);
  if (refusal) return new ApiError(refusal.code, refusal);
  return new ApiError(status >= 500 ? "unavailable" : "unreachable");
}

export function hasCode(
  error: unknown,
  ...codes: FailureCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same call may succeed later. */
export function isTransient(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code === "signed_out") return false;
  return (
    error.code === "unreachable" ||
    error.code === "rate_limited" ||
    ERROR_STATUS[error.code] >= 500
  );
}

/** Our own sentence for any failure. Raw error text is never shown. */
export function describeError(error: unknown): string {
  const { errors } = strings;
  if (!(error instanceof ApiError)) return errors.other;
  const { triesLeft, retryAfterSeconds, reason = "retention" } = error.details;
  if (error.code === "removed") return errors.removed[reason];
  if (error.code === "code_incorrect" && triesLeft !== undefined) {
    return errors.codeIncorrect(triesLeft);
  }
  if (error.code === "rate_limited" && retryAfterSeconds !== undefined) {
    return errors.rateLimited(retryAfterSeconds);
  }
  const sentences: Partial<Record<FailureCode, string>> = errors.codes;
  return sentences[error.code] ?? errors.other;
}
