import { createHash } from "node:crypto";
import { WORDS } from "@bidcheck/catalogue/server";
import { afterEach, expect, test } from "vitest";
import { writeBidPdf } from "../server/samples/bidPdf";
import { writeXlsx } from "../server/samples/workbook";
import { startTestServer } from "../server/testing/harness";
import {
  button,
  emailField,
  foreground,
  inspect,
  screenshot,
  see,
  storedFileKeys,
  storedFiles,
} from "./support/page";
import { highlight, smallPrintPdf } from "./support/pages";
import { startProxy } from "./support/proxy";
import { publishReport, storedKeys } from "./support/report";
import { browserSuite } from "./support/suite";

let proxy: Awaited<ReturnType<typeof startProxy>>;
const suite = browserSuite({}, async (options) => {
  const server = await startTestServer(options);
  proxy = await startProxy(server.url);
  const close = () => Promise.all([proxy.close(), server.close()]);
  return { ...server, url: proxy.url, close };
});
afterEach(() => {
  proxy.answer = undefined;
});

const WITH_WORKER = { serviceWorkers: "allow" } as const;
const LAPTOP = { width: 1440, height: 900 };
const FINDINGS = [
  {
    title: "Гаранција истиче пре рока",
    quote: "Garanția este valabilă 60 de zile",
    references: [
      {
        kind: "requirement",
        documentName: "Plan.pdf",
        page: 2,
        quote: "Cota 412",
      },
    ],
  },
  { documentName: "Grafic.xlsx", page: null, quote: "75 de zile" },
];

async function publish() {
  const pages = ["Garanția este valabilă", "60 de zile.", "Anexe", "Prețul"];
  const rows = [["Termen", "75 de zile"]];
  return publishReport(suite.server, FINDINGS, {
    tenderTitle: "Набавка рачунарске опреме за потребе основних школа",
    files: {
      "Oferta.pdf": await writeBidPdf(pages),
      "Plan.pdf": await smallPrintPdf({ "9,4": "Cota 412" }, [2384, 1684]),
      "Grafic.xlsx": writeXlsx([{ name: "Grafic", rows }]),
    },
  });
}

const sheet = (page) => page.getByRole("dialog");

async function startSaving(page, { offline } = WORDS.en) {
  await button(page, offline.save).click();
  await button(sheet(page), offline.save).click();
}

const storedNames = async (page) =>
  (await storedFileKeys(page))
    .map((key) => key.replace(/.*\/(.*\.(?=json|pdf))?/, ""))
    .sort();

const workerIsReady = (page) =>
  page.evaluate(async () => void (await navigator.serviceWorker.ready));

/** The paths of all that the worker keeps. */
const keptPaths = (page) =>
  page.evaluate(async () => {
    const paths = [];
    for (const name of await caches.keys()) {
      for (const { url } of await (await caches.open(name)).keys())
        paths.push(new URL(url).pathname);
    }
    return paths;
  });

/** Also empties the browser's own cache, which would hide a file that the worker lacks. */
async function loseNetwork(page) {
  proxy.answer = (request) => request.destroy();
  await page.context().setOffline(true);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Network.clearBrowserCache");
}

test("a saved report opens after a reload with no network, in the chosen language, with all that it cites", async () => {
  const words = WORDS["sr-Cyrl"];
  const { atReport, check } = await publish();
  const page = await suite.open({ ...atReport, ...WITH_WORKER, locale: "sr" });
  await button(page, words.offline.save).click();
  await see(page, words.offline.parts.excerpt);
  await inspect(page, "offline-before");
  const held = [];
  proxy.answer = (request, response) =>
    request.url.includes("excerpt") && held.push(response);
  await button(sheet(page), words.offline.save).click();
  await see(page, /^87% · до сада [\d,]+ .B$/);
  await inspect(page, "offline-saving");
  proxy.answer = undefined;
  held[0].writeHead(502).end();
  await see(page, words.offline.hints.server);
  await inspect(page, "offline-incomplete");
  await button(page, words.common.retry).click();
  await see(page, words.offline.hints.saved);
  await inspect(page, "offline-saved");
  expect(await storedNames(page)).toEqual([
    "1.jpg",
    "2-large.jpg",
    "2.jpg",
    "2.jpg",
    "json",
    "pdf",
  ]);
  expect(
    (await keptPaths(page)).filter((path) => !/^\/app\/.*\.\w+$/.test(path)),
  ).toEqual([]);

  await loseNetwork(page);
  await page.reload();
  await button(page, words.offline.states.saved).waitFor();
  await screenshot(page, "offline-reloaded");
  expect(
    await page.evaluate(async () => {
      await Promise.allSettled([...document.fonts].map((face) => face.load()));
      return [...new Set([...document.fonts].map(({ status }) => status))];
    }),
  ).toEqual(["loaded"]);
  const open = (path) =>
    page.goto(`${suite.server.url}/app/checks/${check.id}/${path}`);
  await open("findings/1/page");
  await highlight(page).waitFor();
  await open("findings/1/page?reference=0");
  await highlight(page).waitFor();
  await open("findings/2");
  await see(page, "Termen");
  await page.goto(`${suite.server.url}/app/`);
  await button(page, /Набавка рачунарске/).click();
  await button(page, words.reportPdf.download).click();
  await see(page, words.reportPdf.savedCopy);
  await page.goto(`${suite.server.url}/app/settings`);
  await button(page, /^Језик/).click();
  await page.getByRole("radio", { name: "Română" }).click();
  await see(page, WORDS.ro.settings.title);
});

test("on a laptop it admits a full store, refills an emptied one, follows a correction and goes with sign-out", async () => {
  const { offline } = WORDS.en;
  const { atReport, check } = await publish();
  const page = await suite.open({
    ...atReport,
    ...WITH_WORKER,
    viewport: LAPTOP,
  });
  const devtools = await page.context().newCDPSession(page);
  const origin = suite.server.url;
  await workerIsReady(page);
  await highlight(page, 1).waitFor();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => Object.assign(IDBObjectStore.prototype, { put });
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full", "QuotaExceededError");
    };
  });
  await startSaving(page);
  await see(page, offline.hints.storage);
  await page.evaluate(() => void window.makeRoom());
  await button(page, "Try again").click();
  await see(page, offline.hints.saved);
  await screenshot(page, "offline-laptop");

  const [files, ownFiles] = [await storedNames(page), await keptPaths(page)];
  await devtools.send("Storage.clearDataForOrigin", {
    origin,
    storageTypes: "indexeddb,cache_storage",
  });
  await page.context().setOffline(true);
  await foreground(page);
  await see(page, offline.hints.connection);
  await page.context().setOffline(false);
  await see(page, offline.hints.saved);
  expect(await storedNames(page)).toEqual(files);
  expect((await keptPaths(page)).sort()).toEqual(ownFiles.sort());

  await suite.server.correct(check.id, [
    ...FINDINGS,
    { page: 4, quote: "Prețul" },
  ]);
  await foreground(page);
  await expect.poll(() => storedNames(page)).toContain("4.jpg");
  await see(page, offline.hints.saved);

  await page.goto(`${origin}/app/settings`);
  await button(page, /^Sign out/).click();
  await button(sheet(page), "Sign out").click();
  await emailField(page).waitFor();
  await expect.poll(() => storedFiles(page)).toEqual({});
  expect(await storedKeys(page, "offline")).toEqual([]);
});

test("a browser that keeps no service worker is not told that the report is saved, and another tab's removal holds", async () => {
  const { atReport } = await publish();
  const page = await suite.open(atReport);
  await startSaving(page);
  await see(page, WORDS.en.offline.hints.browser);
  expect(await storedFiles(page)).toEqual({ pages: 5, reports: 1 });

  const other = await page.context().newPage();
  await other.goto(page.url());
  await button(other, "Not fully saved for offline").click();
  await button(other, "Remove from this device").click();
  await expect.poll(() => storedFiles(page)).toEqual({});
  await foreground(page);
  await see(page, /^Estimated size/);
  expect(await storedFiles(page)).toEqual({});
});

test("a reload gives the newest release, and the stored one when the server is silent or down", async () => {
  const { url } = suite.server;
  const page = await suite.open(WITH_WORKER);
  await workerIsReady(page);

  const read = async (path) => (await fetch(`${url}/app/${path}`)).text();
  const shell = await read("");
  const newShell = shell.replace("<body>", '<body id="next">');
  let newWorker = await read("sw.js");
  for (const [kind, as] of [
    ["md5", "hex"],
    ["sha256", "base64"],
  ]) {
    const digest = (text) => createHash(kind).update(text).digest(as);
    newWorker = newWorker.replace(digest(shell), digest(newShell));
  }
  proxy.answer = ({ url }, response) => {
    const send = (type, body) =>
      response.writeHead(200, { "content-type": type }).end(body);
    if (url === "/app/sw.js") return send("text/javascript", newWorker);
    return /^\/app\/(index.html)?$/.test(url) && send("text/html", newShell);
  };
  async function opensRelease(path) {
    await page.goto(`${url}/app/${path}`);
    await emailField(page).waitFor();
    return page.evaluate(() => document.body.id);
  }
  expect(await opensRelease("")).toBe("next");
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const [name] = await caches.keys();
        const shells = await (await caches.open(name)).matchAll(
          "/app/index.html",
          { ignoreSearch: true },
        );
        return Promise.all(shells.map((one) => one.text()));
      }),
    )
    .toEqual([newShell]);

  proxy.answer = (_, response) => response.writeHead(502).end("Bad Gateway");
  expect(await opensRelease("settings")).toBe("next");
  proxy.answer = () => true;
  expect(await opensRelease("checks")).toBe("next");
});

test("a translation that hangs gives way to English, and the worker waits for the first screen", async () => {
  const held = [];
  const asked = [];
  const page = await suite.open({
    ...WITH_WORKER,
    locale: "ro",
    path: "../health",
  });
  const shell = await (await fetch(`${suite.server.url}/app/`)).text();
  await page.addInitScript(() => {
    const { register } = navigator.serviceWorker;
    navigator.serviceWorker.register = (...given) => {
      window.afterFirstScreen = Boolean(document.querySelector("input"));
      return register.apply(navigator.serviceWorker, given);
    };
  });
  proxy.answer = ({ url, headers }, response) => {
    asked.push(url);
    const isTranslation =
      headers["sec-fetch-dest"] === "script" && !shell.includes(url);
    return isTranslation && held.push({ url, response });
  };
  await page.goto(`${suite.server.url}/app/`, { waitUntil: "commit" });
  await emailField(page).fill("ana@example.com");
  await expect.poll(() => asked).toContain("/app/sw.js");
  expect(await page.evaluate(() => window.afterFirstScreen)).toBe(true);

  const hold = proxy.answer;
  proxy.answer = undefined;
  const [{ url, response }] = held;
  const script = await (await fetch(suite.server.url + url)).text();
  response.writeHead(200, { "content-type": "text/javascript" }).end(script);
  await button(page, WORDS.ro.signIn.sendCode).waitFor();
  expect(await page.getByRole("textbox").inputValue()).toBe("ana@example.com");

  proxy.answer = hold;
  const other = await suite.open();
  await button(other, "Language: English").click();
  await other.getByRole("radio", { name: "Română" }).click();
  await see(other, WORDS.en.languageSwitch.notLoaded);
});
