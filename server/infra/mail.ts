import { colors } from "@bidcheck/contract";
import { createTransport } from "nodemailer";
import { isLoopback } from "./network";

export interface Mail {
  to: string;
  subject: string;
  /** Our own sentences. The first is set large where `lead` is true. */
  paragraphs: string[];
  lead?: boolean;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close?(): void;
}

const TIMEOUT_MS = 10_000;

function textOf(mail: Mail): string {
  return `${mail.paragraphs.join("\n\n")}\n`;
}

function htmlOf({ paragraphs, lead }: Mail): string {
  const body = paragraphs.map((paragraph, index) => {
    const style =
      lead && index === 0 ? ' style="font-size:32px;font-weight:700"' : "";
    return `<p${style}>${paragraph.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</p>`;
  });
  return `<div style="font:16px/1.5 sans-serif;color:${colors.ink}">\n${body.join("\n")}\n</div>`;
}

export function createTerminalMailer(): Mailer {
  return {
    async send(mail) {
      process.stdout.write(
        `\nMail to ${mail.to}\nSubject: ${mail.subject}\n\n${textOf(mail)}\n`,
      );
    },
  };
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const local = isLoopback(new URL(smtpUrl).hostname);
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: 10,
    maxMessages: 1_000,
    maxRequeues: 1,
    requireTLS: !local,
    // A relay on this machine has no certificate for its loopback address.
    ignoreTLS: local,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({
        from,
        to: { name: "", address: mail.to },
        subject: mail.subject,
        text: textOf(mail),
        html: htmlOf(mail),
        headers: { "Auto-Submitted": "auto-generated" },
      });
    },
    close: () => transport.close(),
  };
}
