// The settings that are addresses with a password in them.
import * as z from "zod";
import { isLoopback } from "./network";

const SSL_MODES = [
  "verify-full",
  "no-verify",
  "disable",
  "prefer",
  "require",
  "verify-ca",
];

/** pg also takes an address without a host, as in postgres://user@/db?host=/run/postgresql. */
function parseAddress(address: string): URL | null {
  const withoutUser = address.replace(/^(postgres\w*:\/\/)[^/?#]*@\//, "$1/");
  return URL.canParse(withoutUser) ? new URL(withoutUser) : null;
}

/** A bare / ? or # in the password ends the host early, and leaves the real one's @ behind it. */
function isWellFormed(address: string): boolean {
  const url = parseAddress(address);
  if (!url) return false;
  const behindHost = url.pathname ? url.pathname : url.search;
  try {
    decodeURIComponent(url.password.replace(/%(?![\da-f]{2})/gi, ""));
  } catch {
    return false;
  }
  return !`${behindHost}${url.hash}`.includes("@");
}

function serviceAddress(start: RegExp, wrongStart: string): z.ZodString {
  return z
    .string()
    .regex(start, { error: wrongStart, abort: true })
    .refine(isWellFormed, {
      error:
        "is not a valid address. In its user and password, write / as %2F, # as %23, ? as %3F and % as %25",
      abort: true,
    });
}

export const smtpUrlSchema = serviceAddress(
  /^smtps?:\/\/[^/]/i,
  "must be an smtp:// or smtps:// address",
);

/** As pg reads it: the last of a repeated parameter counts. */
function parameterOf(address: string, name: string): string | undefined {
  return parseAddress(address)?.searchParams.getAll(name).at(-1);
}

/** Without `sslmode`, pg sends everything in the clear. `defaultHost` is PGHOST, which pg also reads. */
export function lacksSslMode(address: string, defaultHost?: string): boolean {
  const host =
    parameterOf(address, "host") ||
    parseAddress(address)?.hostname ||
    defaultHost ||
    "localhost";
  const isSocketFile = /^(\/|%2f)/i.test(host);
  return !(
    isSocketFile ||
    isLoopback(host.toLowerCase()) ||
    parameterOf(address, "sslmode")
  );
}

export const databaseUrlSchema = serviceAddress(
  /^postgres(ql)?:\/\//,
  "must start with postgres://",
)
  .refine(
    (address) =>
      SSL_MODES.includes(parameterOf(address, "sslmode") || "disable"),
    "its sslmode must be verify-full, no-verify or disable",
  )
  // pg takes these for verify-full, but prints a warning into the JSON log, and means to weaken them.
  .transform((address) =>
    parameterOf(address, "uselibpqcompat") === "true"
      ? address
      : address.replace(
          /(?<=[?&]sslmode=)(prefer|require|verify-ca)\b/g,
          "verify-full",
        ),
  );
