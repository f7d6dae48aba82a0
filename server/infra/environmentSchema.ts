// What each environment variable may hold, and its default. settings.ts has the rules that span several.
import ipaddr from "ipaddr.js";
import * as z from "zod";
import { emailField } from "./fields";
import { databaseUrlSchema, smtpUrlSchema } from "./serviceAddresses";

const EU_COUNTRIES =
  "AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK".split(
    " ",
  );

/** Off, the number of proxies in front, or their addresses. "true" is one: trusting all would let callers pick their address. */
const trustProxySchema = z.union(
  [
    z.string().regex(/^\d$/).transform(Number),
    z.stringbool().transform(Number),
    z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .refine(
        (list) =>
          list.every(
            (entry) => ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry),
          ),
        { abort: true },
      ),
  ],
  "must be off, the number of proxies, or their addresses",
);

export const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number("must be a port number")
    .int()
    .min(0)
    .max(65_535)
    .default(8787),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: databaseUrlSchema.optional(),
  SMTP_URL: smtpUrlSchema.optional(),
  MAIL_FROM: z
    .string()
    .includes("@", "must hold an e-mail address")
    .default("Bid Checker <no-reply@localhost>"),
  PROVIDER_NAME: z
    .string()
    .regex(/^.{1,120}$/u, "must be one line of at most 120 characters")
    .optional(),
  SUPPORT_EMAIL: emailField.optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: "must be an http:// or https:// address",
      abort: true,
    })
    .transform((address) => new URL(address))
    .refine(
      ({ href, origin }) => href === `${origin}/`,
      "must be an address without a path, such as https://checks.example.com",
    )
    .transform(({ origin }) => origin)
    .optional(),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/,
      "must be the team id, a dot and the bundle id, such as A1B2C3D4E5.ro.yourcompany.bidchecker",
    )
    .optional(),
  NOTIFY_BY_MAIL: z.stringbool("must be on or off").default(true),
  READ_AHEAD: z.stringbool("must be on or off").default(true),
  MASTER_KEY: z
    .string()
    .regex(
      /^[\w+/-]{43}=?$/,
      "must be 32 bytes in base64, as from `openssl rand -base64 32`",
    )
    .optional(),
  PROVIDER_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, "must be ASCII without spaces")
    .optional(),
  CODES_PER_IP_PER_HOUR: z.coerce
    .number("must be a number")
    .int()
    .min(1)
    .default(60),
  TRUST_PROXY: trustProxySchema.default(0),
  STORAGE_COUNTRY: z
    .string()
    .toUpperCase()
    .refine(
      (code) => EU_COUNTRIES.includes(code),
      "must be the two-letter code of an EU country",
    )
    .optional(),
  S3_ENDPOINT: z
    .url({
      protocol: /^https?$/,
      error: "must be an http:// or https:// address",
    })
    .optional(),
  S3_UNVERSIONED: z
    .string()
    .regex(/^confirmed$/i, "must be `confirmed`, or not set")
    .optional(),
  APNS_ENVIRONMENT: z.enum(["production", "development"]).default("production"),
});
