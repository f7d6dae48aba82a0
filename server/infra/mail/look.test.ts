import { expect, test } from "vitest";
import { ok } from "../../testing/harness";
import { serverSuite } from "../../testing/suite";
import { readSettings } from "../settings";
import { textOf } from "./look";
import { ownHostName } from "./ownName";

const NAME = "Licitații <Sigure> & Понуде SRL";
const APP_ID = "A1B2C3D4E5.ro.provider.bid-checker";
const server = serverSuite({
  smtp: true,
  env: {
    PROVIDER_NAME: NAME,
    SUPPORT_EMAIL: " Help@Example.com",
    PUBLIC_URL: "https://Checks.example.com/",
    IOS_APP_ID: APP_ID,
  },
});
const news = {
  to: "ana@example.com",
  language: "en",
  subject: "News",
  paragraphs: ['Order <img src="x"> is ready.'],
  link: { label: "Open", path: "/app/checks/1" },
};

test("the code mail names the provider, loads nothing, and has the code where autofill looks", async () => {
  await ok(server.call("POST", "/auth/code", { email: "ana@example.com" }));
  const { text, html, replyTo } = server.mails.at(-1);
  const code = server.lastCode("ana@example.com");
  expect(text).toContain(`sign-in code\n\n${code}\n`);
  expect(html).toContain(`>${code}<`);
  expect(text).toContain(NAME);
  expect(html).toContain("Licitații &#60;Sigure&#62; &#38; Понуде SRL");
  for (const part of [text, html, replyTo])
    expect(part).toContain("help@example.com");
  expect(html).not.toMatch(/http|<img|url\(|<link/);
});

test("a link starts with PUBLIC_URL or is left out, and text stays text", async () => {
  expect(await server.context.mailer.send(news)).toBe("sent");
  const { text, html } = server.mails.at(-1);
  for (const part of [text, html])
    expect(part).toContain("https://checks.example.com/app/checks/1");
  expect(html).not.toContain("<img");
  expect(textOf(news, {})).toBe(`${news.paragraphs[0]}\n`);
});

test("the mail server is greeted with PUBLIC_URL's host, or else MAIL_FROM's", async () => {
  await server.context.mailer.send(news);
  expect(server.mails.at(-1).greeting).toBe("checks.example.com");
  const mailFrom = '"Bids @ Firma" <ponude@Фирма.example>';
  for (const publicUrl of [
    undefined,
    "http://localhost:8787",
    "http://192.0.2.1",
    "http://[::1]",
  ])
    expect(ownHostName({ publicUrl, mailFrom })).toBe(
      new URL("http://фирма.example").host,
    );
});

test("iOS is told to open a bidder's links in the app, and no others", async () => {
  const answer = await fetch(
    `${server.url}/.well-known/apple-app-site-association`,
    { redirect: "error" },
  );
  expect(answer.headers.get("content-type")).toMatch(/^application\/json/);
  const [{ appIDs, components }] = (await answer.json()).applinks.details;
  expect(appIDs).toEqual([APP_ID]);
  const opensApp = (path) => {
    const rule = components.find((one) =>
      new RegExp(`^${one["/"].replaceAll("*", ".*")}$`).test(path),
    );
    return rule && !rule.exclude;
  };
  const ours = [news.link.path, "/app/checks/1/report/to-check", "/app/"];
  const others = [
    "/desk/checks/1",
    "/checks/1",
    "/provider/checks",
    "/app/legal/privacy",
    "/",
  ];
  expect([...ours, ...others].filter(opensApp)).toEqual(ours);
});

test("the app learns who to turn to", async () => {
  expect(await ok(server.call("GET", "/service"))).toMatchObject({
    providerName: NAME,
    supportEmail: "help@example.com",
  });
});

test.each([
  ["PUBLIC_URL", "checks.example.com"],
  ["PUBLIC_URL", "https://example.com/checks"],
  ["IOS_APP_ID", "ro.provider.bids"],
  ["SUPPORT_EMAIL", "help"],
  ["PROVIDER_NAME", "Two\nlines"],
])("%s=%j is refused by name", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
