import { ERROR_STATUS } from "@bidcheck/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseOutage } from "../database/outage";
import {
  ApiError,
  CallerGone,
  invalidField,
  notFound,
  unavailable,
} from "../errors";
import { type Logger, logError } from "../log";
import { isDiskFull } from "../objects/fullDisk";

const MAX_ECHOED_LENGTH = 100;

function fromValidation({
  validation = [],
  validationContext = "body",
}: FastifyError): ApiError {
  const [issue] = validation;
  const path = issue?.instancePath.split("/").filter(Boolean) ?? [];
  const [unknownKey] = (issue?.params.keys ?? []) as string[];
  if (unknownKey)
    return invalidField(
      [...path, unknownKey.slice(0, MAX_ECHOED_LENGTH)].join("."),
      "Is not a known field",
    );
  return invalidField(
    path.join(".") || validationContext,
    issue?.message ?? "Is not valid",
  );
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  // No record has an id that is not a UUID.
  if (
    error.validationContext === "params" ||
    error.code === "FST_ERR_MAX_PARAM_LENGTH"
  )
    return notFound();
  if (error.validation) return fromValidation(error);
  // A hang-up while the answer was being compressed.
  if (error.code === "ERR_STREAM_PREMATURE_CLOSE" && request.socket.destroyed)
    return unavailable(new CallerGone());
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    return new ApiError(
      "body_too_large",
      `The body is larger than the ${request.routeOptions.bodyLimit} bytes that this call takes.`,
    );
  }
  if (error.code === "FST_ERR_CTP_INVALID_MEDIA_TYPE") {
    return invalidField(
      "content-type",
      "Must be application/json, or multipart/form-data for a file",
    );
  }
  if (error.statusCode && error.statusCode < 500)
    return invalidField("request", "Is malformed");
  if (isDatabaseOutage(error) || isDiskFull(error)) return unavailable(error);
  return new ApiError(
    "internal",
    "Something went wrong on our side.",
    {},
    error,
  );
}

export function createErrorHandler(
  log: Logger,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const { body, cause } = toApiError(error, request);
    const status = ERROR_STATUS[body.code];
    if (
      status >= 500 &&
      !((error.cause ?? cause ?? error) instanceof CallerGone)
    ) {
      logError(log, "A call failed", cause ?? error, {
        route: `${request.method} ${request.routeOptions.url}`,
      });
    }
    if (body.retryAfterSeconds)
      reply.header("retry-after", body.retryAfterSeconds);
    reply.removeHeader("content-disposition");
    reply.code(status).type("application/json").send(JSON.stringify(body));
  };
}
