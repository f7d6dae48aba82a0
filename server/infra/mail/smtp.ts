import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { createTransport } from "nodemailer";
import type { Logger } from "../log";
import { isLoopback } from "../network";
import type { Settings } from "../settings";
import { htmlOf, textOf } from "./look";
import { ownHostName } from "./ownName";
import {
  forLog,
  isBusy,
  isCrowded,
  isLoginRefusal,
  isMailboxRefusal,
  type SmtpFailure,
} from "./replies";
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
  /** The wait for a free connection, after which a notice may be out of date. */
  turnMs: 2_000,
  /** After a refused login only codes are tried for this long: more logins prolong a lock-out. */
  loginRestMs: 30_000,
  /** Between the tries of a mail that no caller tries again. */
  repeatPausesMs: [5_000, 60_000, 300_000],
};
const CONNECTIONS = 10;
/** The second try may find a connection that is logged in already. */
const LOGINS_PER_CODE = 2;

type SmtpSettings = Sender & Pick<Settings, "mailFrom"> & { smtpUrl: string };

/** One mail on its way. */
interface Progress {
  id: string;
  signal: AbortSignal;
  /** Whether the server holds the whole mail and has not refused it. */
  handedOver: boolean;
  onHandOver(): void;
}

const NO_TURN: SmtpFailure = { code: "ETIMEDOUT" };

function judge(failure: SmtpFailure | null, progress: Progress): Delivery {
  if (!failure) return "sent";
  if (progress.handedOver) return "unconfirmed";
  return isMailboxRefusal(failure) ? "mailbox_refused" : "unavailable";
}

export function createSmtpMailer(
  settings: SmtpSettings,
  log: Logger,
  limits: Partial<typeof LIMITS> = {},
): Mailer {
  const limit = { ...LIMITS, ...limits };
  const local = isLoopback(new URL(settings.smtpUrl).hostname);
  const name = ownHostName(settings);
  const transport = createTransport({
    url: settings.smtpUrl,
    name,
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
  let refusedLogin: { failure: SmtpFailure; until: number } | undefined;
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
    if (!mail.code && refusedLogin && performance.now() < refusedLogin.until)
      return refusedLogin.failure;
    try {
      await transport.sendMail({
        messageId: `<${progress.id}@${name}>`,
        from: settings.mailFrom,
        to: { name: "", address: mail.to },
        replyTo: settings.supportEmail,
        subject: mail.subject,
        text: textOf(mail, settings),
        html: htmlOf(mail, settings),
        headers: { "Auto-Submitted": "auto-generated" },
        signal: progress.signal,
      });
      refusedLogin = undefined;
      return null;
    } catch (error) {
      const failure = error as SmtpFailure;
      if (failure.responseCode) progress.handedOver = false;
      if (isLoginRefusal(failure))
        refusedLogin = {
          failure,
          until: performance.now() + limit.loginRestMs,
        };
      return failure;
    }
  }

  /** Tries a code while the server is busy and time is left, and other mail once. Gives the last failure, if any. */
  async function transmit(
    mail: Mail,
    progress: Progress,
  ): Promise<SmtpFailure | null> {
    const signal = mail.id
      ? AbortSignal.timeout(limit.turnMs)
      : progress.signal;
    let failure: SmtpFailure | null = null;
    try {
      for (let tries = 0, logins = 0; ; tries++) {
        const turn = await turns.take(Boolean(mail.code), tries > 0, signal);
        failure = await tryOnce(mail, progress);
        turn.end(failure !== null && isCrowded(failure));
        if (!(mail.code && failure && isBusy(failure))) return failure;
        if (isLoginRefusal(failure) && ++logins === LOGINS_PER_CODE)
          return failure;
        const ms = limit.firstPauseMs * 2 ** tries;
        await pause(Math.min(ms, limit.longestPauseMs), null, { signal });
      }
    } catch {
      return failure ?? NO_TURN;
    }
  }

  function attempt(mail: Mail, id: string): Promise<Delivery> {
    return new Promise((answer) => {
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
        id,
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
        if (mail.id && failure === NO_TURN) return answer("postponed");
        const delivery = judge(failure, progress);
        if (failure)
          log.error({ delivery, smtp: forLog(failure) }, "A mail failed");
        latest = delivery;
        answer(delivery);
      });
    });
  }

  return {
    async send(mail) {
      const id = mail.id ?? randomUUID();
      for (const ms of mail.code || mail.id ? [] : limit.repeatPausesMs) {
        const delivery = await attempt(mail, id);
        if (delivery === "sent" || delivery === "mailbox_refused")
          return delivery;
        await pause(ms, null, { ref: false });
      }
      return attempt(mail, id);
    },
    hasJustFailed: () => latest === "unavailable",
    close: () => transport.close(),
  };
}
