import { domainToASCII } from "node:url";
import addressparser from "nodemailer/lib/addressparser";
import type { Settings } from "../settings";

/** For the greeting and for Message-IDs. Without it nodemailer may greet as [127.0.0.1], which some relays refuse. */
export function ownHostName({
  publicUrl,
  mailFrom,
}: Pick<Settings, "publicUrl" | "mailFrom">): string {
  const host = publicUrl ? new URL(publicUrl).hostname : "";
  const isDomain = /\.[a-z][^.]*$/.test(host);
  if (isDomain) return host;
  const [from] = addressparser(mailFrom, { flatten: true });
  return domainToASCII(from?.address.split("@").at(-1) ?? "");
}
