import { randomInt } from "node:crypto";
import { WORDS } from "@bidcheck/catalogue/server";
import { CODE_LIFETIME_MINUTES, type Language } from "@bidcheck/contract";
import type { Context } from "../infra/context";
import type { Keyring } from "../infra/crypto/keyring";
import type { Statement } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import type { Mail } from "../infra/mail";
import { networkOf } from "../infra/network";
import { later, MINUTE_MS } from "../infra/time";
import { type Caller, reserveCode } from "./allowance";
import { type Applicant, SIGN_IN_RULES } from "./rules";

export function randomCode(digits: number): string {
  return String(randomInt(10 ** digits)).padStart(digits, "0");
}

export function identifyCaller(
  keyring: Keyring,
  { as, email, ip }: Applicant,
): Caller {
  const { purposes } = SIGN_IN_RULES[as];
  return {
    emailHash: keyring.hash(purposes.address, email),
    networkHash: keyring.hash(purposes.network, networkOf(ip)),
  };
}

export function hashCode(
  keyring: Keyring,
  email: string,
  code: string,
): string {
  return keyring.hash("code", `${code}:${email}`);
}

export function codeMail(to: string, code: string, language: Language): Mail {
  const texts = WORDS[language].mail.code;
  return {
    to,
    language,
    subject: texts.subject({ code }),
    title: texts.title,
    code,
    paragraphs: [
      texts.enterWithin({ count: CODE_LIFETIME_MINUTES }),
      texts.keepSecret,
    ],
  };
}

const STORE_CODE: Statement = {
  name: "store-code",
  text: `
    update sign_in_states
    set code_hash = $2, code_expires_at = $3, tries = 0, used_code_hash = null, used_with_key_hash = null, session_id = null
    where email_hash = $1`,
};

export async function sendCode(
  context: Context,
  applicant: Applicant,
  language: Language,
): Promise<void> {
  const { database, keyring, mailer, now, generateCode } = context;
  const { as, email } = applicant;
  const caller = identifyCaller(keyring, applicant);
  const reservation = await reserveCode(context, caller);
  const code = generateCode(SIGN_IN_RULES[as].codeLength);
  const delivery = await mailer.send(codeMail(email, code, language));
  if (delivery === "mailbox_refused") {
    // The network's allowance stays spent, or mailboxes could be probed without limit.
    await reservation.returnToAddress();
    throw new ApiError(
      "address_refused",
      "The mail server knows no such mailbox. Check the address.",
    );
  }
  if (delivery === "unavailable") {
    await reservation.returnToAddress();
    await reservation.returnToNetwork();
    throw new ApiError(
      "mail_unavailable",
      "The mail could not be sent. Try again shortly.",
    );
  }
  // Only now, so that a failed mail leaves the earlier code valid. An unconfirmed one may have arrived.
  await database.run(STORE_CODE, [
    caller.emailHash,
    hashCode(keyring, email, code),
    later(now(), CODE_LIFETIME_MINUTES * MINUTE_MS),
  ]);
}
