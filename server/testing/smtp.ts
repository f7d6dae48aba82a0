import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. `state.refusing` makes it turn mail away. */
export async function startSmtp(mails = [], port = 0) {
  const state = { refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo: (_address, _session, done) =>
      done(state.refusing ? new Error("Not now") : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text, html }) => {
        mails.push({ to: envelope.rcptTo[0].address, subject, text, html });
        done();
      }, done);
    },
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
      to === email.trim().toLowerCase() && /^\d{6} /.test(subject),
  );
  return mail?.subject.slice(0, 6);
}
