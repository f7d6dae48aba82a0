import { WORDS } from "@bidcheck/catalogue/server";
import contentDisposition from "content-disposition";
import { describe, expect, test } from "vitest";
import { pdfOfSize } from "./testing/files";
import { aFinding, newEmail, ok } from "./testing/harness";
import { flushMail, newsTo } from "./testing/news";
import { firstPageOf } from "./testing/pdfText";
import { serverSuite } from "./testing/suite";
import { unzip } from "./testing/unzip";

const PROVIDER = "Понуде & Oferte SRL";
const server = serverSuite({
  smtp: true,
  env: {
    PROVIDER_NAME: PROVIDER,
    SUPPORT_EMAIL: "help@example.com",
    PUBLIC_URL: "https://bids.example.com",
  },
});

const asking = (header) => ({ "accept-language": header });
const languageOf = ({ html }) => /<html lang="(.+?)">/.exec(html)[1];
const fileNameOf = ({ headers }) =>
  contentDisposition.parse(headers.get("content-disposition")).parameters
    .filename;

async function bidderSpeaking(language) {
  const bidder = await server.signIn(newEmail());
  await ok(bidder.call("PATCH", "/me", { language }));
  return bidder;
}

async function mailAfter(email, call) {
  const mails = () => server.mails.filter(({ to }) => to === email);
  const before = mails().length;
  await ok(call());
  await expect.poll(mails, { timeout: 30_000 }).toHaveLength(before + 1);
  return mails().at(-1);
}

describe("the code mail", () => {
  const codeMail = (header, email = newEmail()) =>
    mailAfter(email, () =>
      server.call("POST", "/auth/code", { email }, asking(header)),
    );

  test.each([
    ["en", "is your Bid Checker", "within 10 minutes", "is provided by"],
    ["ro", "este codul", "în cel mult 10 minute", "este oferit de"],
    ["sr-Cyrl", "је ваш код", "Важи 10 минута", "Услугу Bid Checker пружа"],
    ["sr-Latn", "je vaš kod", "Važi 10 minuta", "Uslugu Bid Checker pruža"],
  ])(
    "in %s starts with its code, and leaves the provider's name as it is",
    async (language, subject, lifetime, footer) => {
      const mail = await codeMail(language);
      expect(mail.subject).toMatch(new RegExp(`^\\d{6} ${subject}`));
      expect(languageOf(mail)).toBe(language);
      expect(mail.html).toContain(lifetime);
      expect(mail.text).toContain(lifetime);
      expect(mail.text).toContain(`${footer} ${PROVIDER}\n`);
      const code = mail.subject.slice(0, 6);
      await ok(server.call("POST", "/auth/verify", { email: mail.to, code }));
    },
  );

  test.each([
    ["ro-MD,ro;q=0.9,en;q=0.8", "ro"],
    ["hu, en;q=0.5, SR-latn-RS;q=0.8", "sr-Latn"],
    ["sr-RS", "sr-Cyrl"],
    ["ro;q=0, de", "en"],
    ["*", "en"],
    ["", "en"],
    [";;q=,-_-,", "en"],
  ])("asked for with %j is in %s", async (header, language) => {
    expect(languageOf(await codeMail(header))).toBe(language);
  });

  test("does not reveal the account's language to whoever asks", async () => {
    const { email } = await bidderSpeaking("ro");
    expect(languageOf(await codeMail("*", email))).toBe("en");
  });
});

describe("a notification's mail", () => {
  test.each([
    [undefined, "RO", "ro", "Sunt necesare documente"],
    [undefined, "RS", "sr-Latn", "potrebni dokumenti"],
    [null, "RS", "sr-Latn", "potrebni dokumenti"],
    ["sr-Cyrl", "RO", "sr-Cyrl", "потребни документи"],
    ["en", "RO", "en", "needs documents"],
  ])(
    "to an account with language %s about a tender in %s is in %s",
    async (chosen, country, language, subject) => {
      const email =
        chosen === undefined
          ? newEmail()
          : (await bidderSpeaking(chosen)).email;
      await server.requestDocument(
        (await server.createCheck({ email, country })).id,
      );
      await flushMail(server);
      const [mail] = newsTo(server, email);
      expect(mail.subject).toContain(subject);
      expect(languageOf(mail)).toBe(language);
      for (const sentence of Object.values(WORDS[language].mail.news))
        expect(mail.text).toContain(sentence);
    },
  );
});

describe("a deletion's mail", () => {
  test.each([
    ["en", "RO", "was deleted", "Order {ref}, until 31 May 2033.\n"],
    [null, "RO", "a fost ștearsă", "Comanda {ref}, până la 31 mai 2033.\n"],
    [null, "RS", "je obrisana", "Porudžbina {ref}, do 31. maja 2033.\n"],
    ["sr-Cyrl", "RO", "је обрисана", "Поруџбина {ref}, до 31. маја 2033.\n"],
  ])(
    "of one check, with language %s in %s, keeps the order's reference as written",
    async (chosen, country, subject, kept) => {
      const { email, call } = await bidderSpeaking(chosen);
      const orderRef = `Љ-${email.slice(5, 13)} {day} $&`;
      const { id } = await server.createCheck({
        email,
        country,
        orderRef,
        retainUntil: "2033-05-31",
      });
      const mail = await mailAfter(email, () =>
        call("DELETE", `/checks/${id}`),
      );
      expect(mail.subject).toContain(subject);
      expect(mail.text).toContain(kept.replace("{ref}", () => orderRef));
    },
  );

  test.each([
    ["sr-Cyrl", ["RO"], "sr-Cyrl"],
    [null, ["RO", "RS"], "sr-Latn"],
    [null, ["RS", "RO"], "ro"],
    [null, [], "en"],
  ])(
    "of an account with language %s and tenders in %j is in %s",
    async (chosen, countries, language) => {
      const { email, call } = await bidderSpeaking(chosen);
      for (const [index, country] of countries.entries())
        await server.createCheck({
          email,
          country,
          submissionDeadline: `15.03.209${index} 15:00`,
        });
      const mail = await mailAfter(email, () => call("DELETE", "/me"));
      expect(languageOf(mail)).toBe(language);
      expect(mail.subject).toBe(WORDS[language].mail.deletion.accountSubject);
    },
  );

  test("follows the bidder's device and not an admin's, and counts checks whose record stays", async () => {
    const { email, call } = await bidderSpeaking("en");
    const retained = () =>
      server.createCheck({ email, retainUntil: "2033-05-31" });
    const [erased, deleted, last] = [
      await retained(),
      await retained(),
      await retained(),
    ];
    const mails = [];
    for (const [caller, path] of [
      [server.provider, `/provider/checks/${erased.id}`],
      [call, `/checks/${deleted.id}`],
      [call, "/me"],
    ]) {
      const remove = () => caller("DELETE", path, undefined, asking("ro"));
      mails.push(await mailAfter(email, remove));
    }
    expect(mails.map(languageOf)).toEqual(["en", "ro", "ro"]);
    expect(mails[2].text).toContain("Verificări șterse: 1.");
    expect(mails[2].text).toContain(`Comanda ${last.orderRef}, până la`);
  });
});

describe("a generated PDF", () => {
  const tender = {
    country: "RS",
    tenderRef: "ЈН 7",
    submissionDeadline: "15.07.2088 10:00",
  };

  test.each([
    ["*", "Bid check", "Thursday 15 July 2088, 10:00 Belgrade time"],
    ["ro", "Verificare ofertă", "joi, 15 iulie 2088, 10:00"],
    ["sr-Cyrl", "Провера понуде", "четвртак, 15. јул 2088. у 10:00"],
    ["sr-Latn", "Provera ponude", "četvrtak, 15. jul 2088. u 10:00"],
  ])(
    "asked for in %s has its name and dates in it, whatever the account's language",
    async (header, name, deadline) => {
      const { email, call } = await bidderSpeaking("sr-Cyrl");
      const check = await server.createCheck({ email, ...tender });
      const { id } = await server.publish(check.id, [
        { title: "Љубичаста ștampilă" },
      ]);
      const answer = await call(
        "GET",
        `/reports/${id}/pdf`,
        undefined,
        asking(header),
      );
      expect(fileNameOf(answer)).toBe(`${name} ЈН 7.pdf`);
      const text = await firstPageOf(answer.body);
      expect(text).toContain(deadline);
      expect(text).toContain("Љубичаста ștampilă");
    },
  );

  test("follows the header as a draft too", async () => {
    const { id } = await server.createCheck();
    await server.start(id);
    const path = `/provider/checks/${id}/report?dryRun=true&pdf=true`;
    const { draftPdf } = await ok(
      server.provider("POST", path, { findings: [aFinding()] }, asking("ro")),
    );
    expect(await firstPageOf(Buffer.from(draftPdf, "base64"))).toContain(
      "NEPUBLICAT",
    );
  });
});

test.each([
  ["ro", "Date Bid Checker", "cont verificare constatări raport fișiere"],
  ["sr-Cyrl", "Bid Checker подаци", "налог провера налази извештај датотеке"],
  ["sr-Latn", "Bid Checker podaci", "nalog provera nalazi izveštaj datoteke"],
])(
  "the export in %s translates its own names and none of the bidder's",
  async (language, name, names) => {
    const { email, call } = await bidderSpeaking("en");
    const { id, orderRef } = await server.createCheck({
      email,
      tenderTitle: "Путеви",
    });
    await server.attach(id, pdfOfSize(100), "Понуда.pdf");
    await server.publish(id, [{ quote: null, documentName: "Alt fișier" }]);
    const answer = await call("GET", "/me/export", undefined, asking(language));
    const entries = await unzip(answer.body);

    const [account, check, findings, report, files] = names.split(" ");
    const folder = `${orderRef} Путеви`;
    expect(fileNameOf(answer)).toBe(`${name}.zip`);
    expect(Object.keys(entries).sort()).toEqual(
      [
        `${account}.json`,
        `${folder}/${check}.json`,
        `${folder}/${findings}.json`,
        `${folder}/${report}.pdf`,
        `${folder}/${files}/Понуда.pdf`,
      ].sort(),
    );
    expect(JSON.parse(entries[`${account}.json`]).language).toBe("en");
    expect(await firstPageOf(entries[`${folder}/${report}.pdf`])).toContain(
      WORDS[language].print.deadline,
    );
  },
);
