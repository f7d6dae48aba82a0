import { onTestFinished } from "vitest";
import { createSmtpMailer } from "../infra/mail";
import { smtpReply, startSmtp } from "./smtp";

export const never = () => new Promise(() => {});
export const refuse = (line) => () => Promise.reject(smtpReply(line));

/** Gives the server a mail server of this test's own, which asks for a login and behaves as `state` says. */
export async function ownMailServer({ context, mails }, state, limits = {}) {
  const smtp = await startSmtp(mails);
  Object.assign(smtp.state, state);
  const usual = context.mailer;
  const smtpUrl = smtp.url.replace("//", "//bids:secret@");
  context.mailer = createSmtpMailer(
    { ...context.settings, smtpUrl },
    context.log,
    limits,
  );
  onTestFinished(() => {
    context.mailer.close();
    context.mailer = usual;
    return smtp.close();
  });
  return smtp;
}
