import { randomBytes } from "node:crypto";
import { keepExtract } from "../documents/extracts";
import { writeBidPdf } from "../samples/bidPdf";
import { fileForm, newEmail, ok } from "./client";
import { saveDraft } from "./drafts";
import { signedEnvelope } from "./envelopes";

/** An account that holds every kind of data: one check kept by law, one finished, one waiting. */
export async function fillAccount(server, email = newEmail()) {
  const secret = (kind) => `${kind}${randomBytes(6).toString("hex")}`;
  const secrets = {
    email,
    quote: secret("quote"),
    fileName: secret("name"),
    content: secret("content"),
    note: secret("note"),
    reference: secret("reference"),
    earlierAdvice: secret("advice"),
    summary: secret("summary"),
    draft: secret("draft"),
    signer: secret("signer"),
    pushToken: secret("token"),
  };
  const bidder = await server.signIn(secrets.email);
  await ok(
    bidder.call("POST", "/devices", {
      pushToken: secrets.pushToken,
      platform: "ios",
    }),
  );
  const bid = Buffer.concat([
    await writeBidPdf([secrets.quote]),
    Buffer.from(`%${secrets.content}\n`),
  ]);

  async function finishedCheck(fields) {
    const check = await server.createCheck({ email: secrets.email, ...fields });
    const request = await server.requestDocument(check.id, {
      note: secrets.note,
    });
    const document = await ok(
      bidder.call(
        "POST",
        `/checks/${check.id}/requests/${request.id}/documents`,
        fileForm(bid, secrets.fileName, { more: true }),
        { "idempotency-key": "first" },
      ),
    );
    const quoted = { documentName: secrets.fileName, quote: secrets.quote };
    const references = [
      {
        ...quoted,
        kind: "requirement",
        page: 1,
        quote: secrets.reference,
        unverified: true,
      },
    ];
    await server.publish(check.id, [
      { ...quoted, references, recommendation: secrets.earlierAdvice },
      { ...quoted, title: secrets.quote },
    ]);
    const report = await server.correct(check.id, [{ ...quoted, number: 1 }], {
      summary: secrets.summary,
      note: secrets.note,
    });
    await ok(
      server.provider(
        "PUT",
        `/provider/reports/${report.id}/pdf`,
        fileForm(bid, "report.pdf"),
      ),
    );
    await ok(
      bidder.call("PUT", `/findings/${report.findings[0].id}/tick`, {
        fixed: true,
        updatedAt: new Date().toISOString(),
      }),
    );
    await ok(bidder.call("GET", `/documents/${document.id}/pages/1`));
    await saveDraft(server.provider, check.id, { summary: secrets.draft });
    // A server in a process of its own has no context here.
    if (server.context)
      await keepExtract(
        server.context,
        { id: document.id, checkId: check.id },
        secrets.quote,
        secrets.content,
      );
    return { check, request, document, report };
  }

  const retained = await finishedCheck({
    retainUntil: new Date(Date.now() + 400 * 86_400_000).toISOString(),
  });
  const finished = await finishedCheck({ retainUntil: "2020-01-01" });
  const check = await server.createCheck({ email: secrets.email });
  const waiting = {
    check,
    request: await server.requestDocument(check.id),
    document: await server.attach(
      check.id,
      signedEnvelope(bid, { names: [secrets.signer] }),
      secrets.fileName,
    ),
  };
  return { bidder, secrets, bid, retained, finished, waiting };
}
