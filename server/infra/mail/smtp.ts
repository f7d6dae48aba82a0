import { setTimeout as pause } from "node:timers/promises";
import { createTransport } from "nodemailer";
import type { Logger } from "../log";
import { isLoopback } from "../network";
import type { Settings } from "../settings";
import { htmlOf, textOf } from "./look";
import { forLog, isBusy, isMailboxRefusal, type SmtpFailure } from "./replies";
import { createTurns } from "./turns";
import type { Delivery, Mail, Mailer, Sender } from "./types";

const LIMITS = {
  /** The whole wait for a code's mail. The app gives up after 20 s. */
  codeMs: 15_000,
  /** The wait for the confirmation of a code's mail, which may be in the inbox already. */
  codeConfirmationMs: 3_000,
  otherMs: 30_000,
  /** How long a connection may stay silent. */
  silenceMs: 30_000,
  firstPauseMs: 50,
  longestPauseMs: 1_000,
};
const CONNECTIONS = 10;

type SmtpSettings = Sender & Pick<Settings, "mailFrom"> & { smtpUrl: string };

/** One mail on its way. */
interface Progress {
  signal: AbortSignal;
  /** Whether the server holds the whole mail and has not refused it. */
  handedOver: boolean;
  onHandOver(): void;
}

export function createSmtpMailer(
  settings: SmtpSettings,
  log: Logger,
  limits: Partial<typeof LIMITS> = {},
): Mailer {
  const limit = { ...LIMITS, ...limits };
  const local = isLoopback(new URL(settings.smtpUrl).hostname);
  const transport = createTransport({
    url: settings.smtpUrl,
    pool: true,
    maxConnections: CONNECTIONS,
    maxMessages: 1_000,
    maxRequeues: 1,
    requireTLS: !local,
    // A relay on this machine has no certificate for its loopback address.
    ignoreTLS: local,
    socketTimeout: limit.silenceMs,
  });
  const turns = createTurns(CONNECTIONS);
  let latest: Delivery | undefined;
  const underWay = new WeakMap<AbortSignal, Progress>();

  // The message is read only after the server has accepted DATA, so its end is the hand-over.
  transport.use("stream", ({ data, message }, done) => {
    const progress = data.signal && underWay.get(data.signal);
    if (progress)
      message.processFunc((stream) => stream.once("end", progress.onHandOver));
    done();
  });

  async function tryOnce(
    mail: Mail,
    progress: Progress,
  ): Promise<SmtpFailure | null> {
    try {
      await transport.sendMail({
        from: settings.mailFrom,
        to: { name: "", address: mail.to },
        replyTo: settings.supportEmail,
        subject: mail.subject,
        text: textOf(mail, settings),
        html: htmlOf(mail, settings),
        headers: { "Auto-Submitted": "auto-generated" },
        signal: progress.signal,
      });
      return null;
    } catch (error) {
      const failure = error as SmtpFailure;
      if (failure.responseCode) progress.handedOver = false;
      return failure;
    }
  }

  /** Tries while the server is busy and time is left. Gives the last failure, if any. */
  async function transmit(
    mail: Mail,
    progress: Progress,
  ): Promise<SmtpFailure | null> {
    const { signal } = progress;
    let failure: SmtpFailure | null = null;
    try {
      for (let tries = 0; ; tries++) {
        const turn = await turns.take(Boolean(mail.code), tries > 0, signal);
        failure = await tryOnce(mail, progress);
        const busy = failure !== null && isBusy(failure);
        turn.end(busy);
        if (!busy) return failure;
        const ms = limit.firstPauseMs * 2 ** tries;
        await pause(Math.min(ms, limit.longestPauseMs), null, { signal });
      }
    } catch {
      return failure ?? { code: "ETIMEDOUT" };
    }
  }

  function judge(failure: SmtpFailure | null, progress: Progress): Delivery {
    if (!failure) return "sent";
    if (progress.handedOver) return "unconfirmed";
    return isMailboxRefusal(failure) ? "mailbox_refused" : "unavailable";
  }

  return {
    send: (mail) =>
      new Promise((answer) => {
        const stop = new AbortController();
        // A mail that was handed over is left to finish: cutting the line could lose it.
        const deadline = setTimeout(
          () => {
            if (!progress.handedOver) return stop.abort();
            answer("unconfirmed");
            deadline.refresh();
          },
          mail.code ? limit.codeMs : limit.otherMs,
        );
        let confirmation: NodeJS.Timeout | undefined;
        const progress: Progress = {
          signal: stop.signal,
          handedOver: false,
          onHandOver() {
            progress.handedOver = true;
            clearTimeout(confirmation);
            if (mail.code)
              confirmation = setTimeout(
                () => progress.handedOver && answer("unconfirmed"),
                limit.codeConfirmationMs,
              );
          },
        };
        underWay.set(stop.signal, progress);
        transmit(mail, progress).then((failure) => {
          clearTimeout(deadline);
          clearTimeout(confirmation);
          const delivery = judge(failure, progress);
          if (failure)
            log.error({ delivery, smtp: forLog(failure) }, "A mail failed");
          latest = delivery;
          answer(delivery);
        });
      }),
    hasJustFailed: () => latest === "unavailable",
    close: () => transport.close(),
  };
}
