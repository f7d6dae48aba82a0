import { textOf } from "./look";
import type { Mailer, Sender } from "./types";

export function createTerminalMailer(sender: Sender): Mailer {
  return {
    async send(mail) {
      process.stdout.write(
        `\nMail to ${mail.to}\nSubject: ${mail.subject}\n\n${textOf(mail, sender)}\n`,
      );
      return "sent";
    },
  };
}
