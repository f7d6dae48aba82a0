import type { ErrorBody, ErrorCode } from "@bidcheck/contract";

type ErrorDetails = Omit<ErrorBody, "code" | "message">;

/** A refusal that the caller is meant to read. Its message holds no text from a document. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    message: string,
    details: ErrorDetails = {},
    cause?: unknown,
  ) {
    super(message, { cause });
    this.body = { code, message, ...details };
  }
}

/** Someone else's record answers exactly like an unknown one. */
export function notFound(): ApiError {
  return new ApiError("not_found", "There is no such record.");
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.body.code === "not_found";
}

export function invalidField(field: string, problem: string): ApiError {
  return new ApiError("invalid_request", `${field}: ${problem}`, { field });
}

export function unavailable(cause: unknown): ApiError {
  return new ApiError(
    "unavailable",
    "The service is briefly unavailable. Try again shortly.",
    {},
    cause,
  );
}

/** Anything else is our own trouble, and belongs in the log. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.body.code !== "unavailable";
}

/** Work was dropped because nobody waits for it. That is no fault, and nobody reads the answer. */
export class CallerGone extends ApiError {
  constructor() {
    super("unavailable", "The call was given up.");
  }
}

/** A fault in settings or files that the operator can mend. It is printed without a stack. */
export class OperatorError extends Error {}
