import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** An SMTP refusal, from its line: "550 5.1.1 No such user". */
export const smtpReply = (line) =>
  Object.assign(new Error(line.slice(4)), {
    responseCode: Number(line.slice(0, 3)),
  });

/**
 * A real SMTP server on loopback. `state.refusing` makes it turn mail away. A test may set
 * `state.onConnect`, `onLogin`, `onSender`, `onRecipient` and `onMail` (after the mail is in `mails`):
 * the server's answer waits for them, and is the `smtpReply` that they throw. `onMail` also
 * gets a function that hangs up without an answer.
 */
export async function startSmtp(mails = [], port = 0) {
  const state = { refusing: false };
  const answer = (done, step) =>
    Promise.resolve()
      .then(step)
      .then(() => done(), done);
  const hangUp = (id) =>
    [...server.connections].find((one) => one.id === id).close();
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 50,
    onConnect: (session, done) =>
      answer(done, () => state.onConnect?.(session)),
    onClose: (session) => state.onClose?.(session),
    onAuth: ({ username }, _session, done) =>
      answer(
        (error) => done(error, { user: username }),
        () => state.onLogin?.(),
      ),
    onMailFrom: (_address, _session, done) =>
      answer(done, () => state.onSender?.()),
    onRcptTo: ({ address }, _session, done) =>
      answer(done, () => {
        if (state.refusing) throw smtpReply("554 5.3.2 Not now");
        return state.onRecipient?.(address);
      }),
    onData: (stream, { id, envelope, hostNameAppearsAs: greeting }, done) =>
      answer(done, async () => {
        const { subject, text, html, replyTo, messageId } =
          await simpleParser(stream);
        const to = envelope.rcptTo[0].address;
        const mail = {
          to,
          subject,
          text,
          html,
          replyTo: replyTo?.text,
          messageId,
          greeting,
        };
        mails.push(mail);
        await state.onMail?.(mail, () => hangUp(id));
      }),
  });
  server.on("error", () => {});
  await new Promise((resolve) => server.listen(port, "127.0.0.1", resolve));
  const boundPort = server.server.address().port;
  return {
    url: `smtp://127.0.0.1:${boundPort}`,
    port: boundPort,
    mails,
    state,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

export function lastCodeIn(mails, email) {
  const mail = mails.findLast(
    ({ to, subject }) =>
      to === email.trim().toLowerCase() && /^\d{6,} /.test(subject),
  );
  return mail?.subject.split(" ")[0];
}

export const mailerInto = (mails) => ({
  async send(mail) {
    mails.push(mail);
    return "sent";
  },
});
