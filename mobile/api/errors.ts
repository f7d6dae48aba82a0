import type { Words } from "@bidcheck/catalogue";
import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
  receivedErrorSchema,
} from "@bidcheck/contract";
import * as z from "zod";
import { CLIENT } from "@/constants/client";
import { parseStored } from "@/utils/parseStored";

/**
 * `unreachable`: our server gave no answer (no network, a timeout, a proxy, a Wi-Fi login page).
 * `app_outdated`: our server answered in full, in a way that this version of the app cannot read.
 * `signed_out`: the session that made the call has ended since, so its answer was dropped.
 */
export type FailureCode =
  ErrorCode | "unreachable" | "app_outdated" | "signed_out";

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Partial<ErrorBody> = {},
  ) {
    super(code);
  }
}

function isWholeJson(body: string): boolean {
  return parseStored(z.unknown(), body) !== undefined;
}

/**
 * The error for an answer that is not the one asked for. Only a known code counts as our server's
 * verdict: no status alone ends a session or says that something is gone.
 */
export function errorFromAnswer(
  status: number,
  body: string,
  fromOurServer = false,
): ApiError {
  const refusal = parseStored(receivedErrorSchema, body);
  if (refusal) return new ApiError(refusal.code, refusal);
  if (status >= 500) return new ApiError("unavailable");
  if (!fromOurServer || !isWholeJson(body)) return new ApiError("unreachable");
  return new ApiError(status === 429 ? "rate_limited" : "app_outdated");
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
    error.code === "app_outdated" ||
    error.code === "rate_limited" ||
    ERROR_STATUS[error.code] >= 500
  );
}

/** Whether a call that failed so may have taken effect all the same. Our own 5xx can follow a commit. */
export function leavesUnknown(error: unknown): boolean {
  return hasCode(
    error,
    "unreachable",
    "app_outdated",
    "signed_out",
    "internal",
    "unavailable",
  );
}

/** The heading and the hint for a load that failed. */
export function describeFailedLoad(
  words: Words,
  error: unknown,
): {
  title: string;
  hint: string;
} {
  const { common } = words;
  if (hasCode(error, "unreachable")) {
    return { title: common.noConnection, hint: common.offlineHint };
  }
  if (hasCode(error, "app_outdated")) {
    return { title: common.appOutdated, hint: common.appOutdatedHint[CLIENT] };
  }
  return { title: common.loadFailed, hint: common.loadFailedHint };
}

function describeWait(words: Words, seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return minutes > 90
    ? words.errors.waitHours({ count: Math.ceil(minutes / 60) })
    : words.errors.waitMinutes({ count: minutes });
}

/** Our own sentence for any failure. Raw error text is never shown. */
export function describeError(words: Words, error: unknown): string {
  const { errors, fileRefusals } = words;
  if (!(error instanceof ApiError)) return errors.other;
  const { triesLeft, retryAfterSeconds, reason = "other" } = error.details;
  if (error.code === "app_outdated") return errors.appOutdated[CLIENT];
  if (error.details.detail === "request_closed") return words.upload.closed;
  if (error.code === "removed") return errors.removed[reason];
  if (error.code === "code_incorrect" && triesLeft !== undefined) {
    return errors.codeIncorrect({ count: triesLeft });
  }
  if (error.code === "rate_limited" && retryAfterSeconds !== undefined) {
    return describeWait(words, retryAfterSeconds);
  }
  if (error.code === "unsupported_type" || error.code === "file_too_large") {
    const causes: Partial<Record<string, string>> = fileRefusals;
    const sentence = causes[error.details.detail ?? ""];
    if (sentence) return sentence;
  }
  const sentences: Partial<Record<FailureCode, string>> = {
    ...errors.codes,
    unsupported_type: fileRefusals.other_type,
  };
  return sentences[error.code] ?? errors.other;
}
