import { resolve } from "node:path";
import { environmentSchema } from "./environmentSchema";
import { OperatorError } from "./errors";
import { isLoopback } from "./network";
import { lacksSslMode } from "./serviceAddresses";

type Environment = Record<string, string | undefined>;

const S3_NAMES = [
  "S3_ENDPOINT",
  "S3_REGION",
  "S3_BUCKET",
  "S3_ACCESS_KEY_ID",
  "S3_SECRET_ACCESS_KEY",
] as const;
const APNS_NAMES = [
  "APNS_KEY_FILE",
  "APNS_KEY_ID",
  "APNS_TEAM_ID",
  "APNS_TOPIC",
] as const;
const PRODUCTION_NAMES = [
  "DATABASE_URL",
  "SMTP_URL",
  "MAIL_FROM",
  "MASTER_KEY",
  "PROVIDER_TOKEN",
  "TRUST_PROXY",
  ...S3_NAMES,
  "STORAGE_COUNTRY",
  // The privacy notice must name its controller, and a way to reach them.
  "PROVIDER_NAME",
  "SUPPORT_EMAIL",
];

const MIN_PRODUCTION_TOKEN_LENGTH = 24;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** The operator's word, for a bucket that does not say whether it has versioning. */
  unversioned: boolean;
}

export interface ApnsSettings {
  /** The path of the .p8 file. */
  key: string;
  keyId: string;
  teamId: string;
  topic: string;
  production: boolean;
}

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  s3?: S3Settings;
  smtpUrl?: string;
  mailFrom: string;
  notifyByMail: boolean;
  /** Otherwise a file is read when it is first searched. */
  readAhead: boolean;
  providerName?: string;
  supportEmail?: string;
  /** Without a closing slash. */
  publicUrl?: string;
  iosAppId?: string;
  masterKey?: string;
  providerToken?: string;
  codesPerIpPerHour: number;
  trustProxy: number | string[];
  storageCountry?: string;
  apns?: ApnsSettings;
}

function withoutBlanks(environment: Environment): Environment {
  return Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
}

/** Settings that make sense only together: all of them, or none. */
function readGroup<Name extends string>(
  given: Environment,
  names: readonly Name[],
): Record<Name, string> | undefined {
  const missing = names.filter((name) => !given[name]);
  if (missing.length === names.length) return undefined;
  if (missing.length > 0) {
    throw new OperatorError(
      `Set ${missing.join(", ")} too, or none of ${names.join(", ")}.`,
    );
  }
  return given as Record<Name, string>;
}

export function readSettings(environment: Environment): Settings {
  const given = withoutBlanks(environment);
  const { data, error } = environmentSchema.safeParse(given);
  if (error) {
    throw new OperatorError(
      error.issues
        .map(({ path, message }) => `${path.join(".")}: ${message}`)
        .join("\n"),
    );
  }
  if (data.DATABASE_URL && lacksSslMode(data.DATABASE_URL, given.PGHOST)) {
    throw new OperatorError(
      "DATABASE_URL: a database beyond this machine needs an sslmode. Add ?sslmode=verify-full, or ?sslmode=disable for no TLS on a network that you trust.",
    );
  }
  const s3 = readGroup(given, S3_NAMES);
  const apns = readGroup(given, APNS_NAMES);
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    s3: s3 && {
      endpoint: s3.S3_ENDPOINT,
      region: s3.S3_REGION,
      bucket: s3.S3_BUCKET,
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
      unversioned: data.S3_UNVERSIONED !== undefined,
    },
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    notifyByMail: data.NOTIFY_BY_MAIL,
    readAhead: data.READ_AHEAD,
    providerName: data.PROVIDER_NAME,
    supportEmail: data.SUPPORT_EMAIL,
    publicUrl: data.PUBLIC_URL,
    iosAppId: data.IOS_APP_ID,
    masterKey: data.MASTER_KEY,
    providerToken: data.PROVIDER_TOKEN,
    codesPerIpPerHour: data.CODES_PER_IP_PER_HOUR,
    trustProxy: data.TRUST_PROXY,
    storageCountry: data.STORAGE_COUNTRY,
    apns: apns && {
      key: apns.APNS_KEY_FILE,
      keyId: apns.APNS_KEY_ID,
      teamId: apns.APNS_TEAM_ID,
      topic: apns.APNS_TOPIC,
      production: data.APNS_ENVIRONMENT === "production",
    },
  };
}

/** The embedded defaults are for trying the product on one's own machine, and nowhere else. */
export function refuseUnsafeStart(environment: Environment): void {
  const given = withoutBlanks(environment);
  const exposed = given.HOST !== undefined && !isLoopback(given.HOST);
  if (given.NODE_ENV !== "production" && !exposed) return;

  const missing = PRODUCTION_NAMES.filter((name) => !given[name]);
  if (missing.length > 0) {
    const cause = exposed
      ? "Listening beyond this machine"
      : "NODE_ENV=production";
    throw new OperatorError(
      `${cause} needs these settings: ${missing.join(", ")}. To try the samples from a phone, run: HOST=0.0.0.0 npm run stand-in`,
    );
  }
  if ((given.PROVIDER_TOKEN?.length ?? 0) < MIN_PRODUCTION_TOKEN_LENGTH) {
    throw new OperatorError(
      `PROVIDER_TOKEN: must be at least ${MIN_PRODUCTION_TOKEN_LENGTH} characters, as from \`openssl rand -hex 32\``,
    );
  }
}
