import type { DeskWords } from "@bidcheck/catalogue/desk";
import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
} from "@bidcheck/contract";

/** Our server's own verdict. Any other error means that no answer came which could be read. */
export class Refusal extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.code);
  }
}

export function isRefusal(
  error: unknown,
  ...codes: ErrorCode[]
): error is Refusal {
  return error instanceof Refusal && codes.includes(error.body.code);
}

/** The field of a form that the server would not take. */
export function refusedField(error: unknown): string | undefined {
  return isRefusal(error, "invalid_request") ? error.body.field : undefined;
}

/** The call may succeed later, and may even have taken effect. */
export function isTransient(error: unknown): boolean {
  return !(error instanceof Refusal) || ERROR_STATUS[error.body.code] >= 500;
}

/** No verdict came. Our own 5xx can follow a commit. */
export function leavesUnknown(error: unknown): boolean {
  return isTransient(error) && !isRefusal(error, "mail_unavailable");
}

/** Our own sentence for any failure. Raw error text is never shown. */
export function describeError(
  { errors, desk }: DeskWords,
  error: unknown,
): string {
  if (!(error instanceof Refusal)) return errors.codes.unreachable;
  const sentences: Partial<Record<ErrorCode, string>> = {
    ...errors.codes,
    ...desk.refusals,
  };
  return sentences[error.body.code] ?? errors.other;
}
