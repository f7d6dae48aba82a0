/** What nodemailer adds to an error. */
export interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
  /** It may quote the address, so it is never logged. */
  response?: string;
}

/** The enhanced status code of RFC 3463, such as 5.1.1. */
function statusOf({ response = "" }: SmtpFailure): string | undefined {
  return /^\d{3}[ -]#?([45]\.\d{1,3}\.\d{1,3})\b/.exec(response)?.[1];
}

// Postfix reports a fault of our own sender address only at RCPT, also as 5.1.x.
const ABOUT_THE_SENDER = /\b5\.1\.[78]\b|sender (address|verify|rejected)/i;
// 5.2.1 is a disabled mailbox, and 5.4.1 is how Microsoft 365 refuses an unknown one.
const ABOUT_THE_MAILBOX = /^5\.(1\.\d+|[24]\.1)$/;
const NO_SUCH_USER =
  /^55[013]\b.*(no such (user|mailbox|recipient)|unknown (user|recipient)|user unknown)/i;

export function isMailboxRefusal(failure: SmtpFailure): boolean {
  const { command, response = "" } = failure;
  if (command !== "RCPT TO" || ABOUT_THE_SENDER.test(response)) return false;
  const status = statusOf(failure);
  return status ? ABOUT_THE_MAILBOX.test(status) : NO_SUCH_USER.test(response);
}

/** A passing refusal, unless it is about this one address (4.1.x) or mailbox (4.2.x). */
export function isBusy(failure: SmtpFailure): boolean {
  const { responseCode = 0 } = failure;
  return (
    responseCode >= 400 &&
    responseCode < 500 &&
    !/^4\.[12]\./.test(statusOf(failure) ?? "")
  );
}

/** Whether fewer mails at once may help. A deferred recipient says nothing about the others. */
export function isCrowded(failure: SmtpFailure): boolean {
  const { command, responseCode } = failure;
  return isBusy(failure) && (command !== "RCPT TO" || responseCode === 421);
}

export function isLoginRefusal({ code }: SmtpFailure): boolean {
  return code === "EAUTH";
}

export function forLog(failure: SmtpFailure): object {
  return {
    code: failure.code,
    command: failure.command,
    reply: failure.responseCode,
    status: statusOf(failure),
  };
}
