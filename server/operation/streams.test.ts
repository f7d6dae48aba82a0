// Uploads and downloads that end early: the caller hangs up, or loses the right to the answer.
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import {
  afterAll,
  afterEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";
import { createDiskStore } from "../infra/objects/disk";
import { DAY_MS, HOUR_MS } from "../infra/time";
import { writeBidPdf } from "../samples/bidPdf";
import { STALLING_BYTES, stalledDownload } from "../testing/downloads";
import { aFinding, fileForm, newEmail, ok } from "../testing/harness";
import { cleanedUp } from "../testing/inventory";
import { HAS_SERVICES } from "../testing/services";
import { serverSuite } from "../testing/suite";

// The store in memory hands over a file in one piece, and holds nothing open.
const folder = mkdtempSync(join(tmpdir(), "bidcheck-"));
afterAll(() => rmSync(folder, { recursive: true }));
const server = serverSuite({
  parts: HAS_SERVICES ? {} : { objects: createDiskStore(folder) },
});
afterEach(() => vi.restoreAllMocks());

const SOON = { timeout: 30_000 };
const bid = await writeBidPdf([aFinding().quote]);
const bidOf = (bytes) => Buffer.concat([bid, Buffer.alloc(bytes, " ")]);

/** A finished check with one file. Its report is printed, unless `reportBytes` is given. */
async function anAccount({ fileBytes = 0, reportBytes = 0, emptyChecks = 0 }) {
  const bidder = await server.signIn(newEmail());
  for (let n = 0; n < emptyChecks; n++)
    await server.createCheck({ email: bidder.email, orderRef: `A-${n}` });
  const check = await server.createCheck({ email: bidder.email });
  const file = await server.attach(check.id, bidOf(fileBytes), "Oferta.pdf");
  const report = await server.publish(check.id, [
    { quote: null, documentName: "Other.pdf" },
  ]);
  const paths = {
    check: `/checks/${check.id}`,
    file: `/documents/${file.id}`,
    provided: `/provider/documents/${file.id}`,
    page: `/documents/${file.id}/pages/1`,
    report: `/reports/${report.id}/pdf`,
    export: "/me/export",
    account: "/me",
  };
  if (reportBytes) {
    const form = fileForm(bidOf(reportBytes), "Raport.pdf");
    await ok(server.provider("PUT", `/provider${paths.report}`, form));
  }
  const tokenFor = (path) =>
    path.startsWith("/provider") ? server.providerToken : bidder.accessToken;
  const stall = (path) => stalledDownload(server.url + path, tokenFor(path));
  return { bidder, paths, tokenFor, stall };
}

/** Counts the objects that are opened from now on and not closed. */
function watchOpenObjects() {
  const { mock } = vi.spyOn(server.context.objects, "get");
  return () =>
    mock.settledResults.filter(
      ({ type, value }) => type === "incomplete" || value?.destroyed === false,
    ).length;
}

describe("a hang-up at any moment leaves nothing open, stored or logged", () => {
  const moments = fc.sample(
    fc.record({
      share: fc.integer({ min: 0, max: 120 }),
      waitMs: fc.integer({ min: 0, max: 60 }),
      ending: fc.constantFrom("destroy", "resetAndDestroy"),
    }),
    { seed: 23, numRuns: 12, unbiased: true },
  );
  moments.push({ share: 0, waitMs: 0, ending: "destroy" });

  const head = (method, path, token, more = "") =>
    `${method} ${path} HTTP/1.1\r\nhost: test\r\nauthorization: Bearer ${token}\r\n${more}\r\n`;

  /** `begin` gets a connection and a number from 0 to 120. An uncaught error fails the whole run. */
  async function hangUpAfter(begin) {
    const openObjects = watchOpenObjects();
    const logged = server.logs.length;
    const { hostname, port } = new URL(server.url);
    for (const { share, waitMs, ending } of moments) {
      const socket = connect(Number(port), hostname).on("error", () => {});
      await once(socket, "connect");
      await begin(socket, share);
      if (waitMs) await sleep(waitMs);
      socket[ending]();
    }
    return async () => {
      await expect.poll(openObjects, SOON).toBe(0);
      await cleanedUp(server.context);
      expect(server.logs.slice(logged)).toEqual([]);
    };
  }

  const fileBytes = 6 * 2 ** 20;
  test.each([
    ["the export", "export", { fileBytes }],
    ["an export of many small parts", "export", { emptyChecks: 25 }],
    ["a file", "file", { fileBytes }],
    ["a file as the provider", "provided", { fileBytes }],
    ["a page", "page", {}],
    ["a printed report", "report", {}],
    ["a stored report", "report", { reportBytes: fileBytes }],
  ])("downloading %s", async (_, kind, sizes) => {
    const { paths, tokenFor, stall } = await anAccount(sizes);
    const path = paths[kind];
    const expectNoTrace = await hangUpAfter(async (socket, share) => {
      // Some send a second call behind the first, and some go before the headers have come.
      socket.write(head("GET", path, tokenFor(path)).repeat(1 + (share % 2)));
      if (share > 40) await once(socket, "readable");
    });
    await buffer(await stall(path));
    await expectNoTrace();
  });

  test.each([
    ["a requested file", "POST", ({ asked }) => `${asked}/documents`],
    ["a provider's file", "POST", ({ check }) => `/provider${check}/documents`],
    ["a report", "PUT", ({ report }) => `/provider${report}`],
  ])("uploading %s", async (_, method, pathIn) => {
    const { bidder, paths, tokenFor } = await anAccount({});
    const { id } = await server.createCheck({ email: bidder.email });
    const asked = `/checks/${id}/requests/${(await server.requestDocument(id)).id}`;
    const path = pathIn({ ...paths, asked });
    const form = fileForm(bidOf(300_000), "Cazier.pdf", { more: true });
    const encoded = new Response(form);
    const body = Buffer.from(await encoded.arrayBuffer());
    const more = `content-type: ${encoded.headers.get("content-type")}\r\ncontent-length: ${body.length}\r\n`;
    // So that some go before the form is read, which the embedded database leaves no time for.
    const { checkKeys } = server.context;
    const { get } = checkKeys;
    vi.spyOn(checkKeys, "get").mockImplementation((id) =>
      sleep(10, id).then(get),
    );
    const expectNoTrace = await hangUpAfter((socket, share) => {
      socket.write(head(method, path, tokenFor(path), more));
      socket.write(body.subarray(0, (body.length * share) / 100));
    });
    const call = path.startsWith("/provider") ? server.provider : bidder.call;
    await ok(call(method, path, form));
    await expectNoTrace();
  });
});

describe("a stalled answer", () => {
  const signOut = ({ bidder: { refreshToken } }) =>
    ok(server.call("POST", "/auth/sign-out", { refreshToken }));
  const deleting = (what) => (account) =>
    ok(account.bidder.call("DELETE", account.paths[what]));
  function expire() {
    server.clock.advance(61 * DAY_MS);
    onTestFinished(() => void server.clock.advance(-61 * DAY_MS));
  }

  const own = ["export", "file", "report"];
  test.each([
    ["a sign-out", signOut, own],
    ["its session's expiry", expire, ["export", "file"]],
    ["its file's deletion", deleting("file"), ["export", "file", "provided"]],
    ["its check's deletion", deleting("check"), [...own, "provided"]],
    ["the account's deletion", deleting("account"), ["export", "provided"]],
  ])("is broken off by %s", async (_, end, kinds) => {
    const account = await anAccount({
      fileBytes: STALLING_BYTES,
      reportBytes: kinds.includes("report") ? STALLING_BYTES : 0,
    });
    const openObjects = watchOpenObjects();
    const responses = await Promise.all(
      kinds.map((kind) => account.stall(account.paths[kind])),
    );
    await expect.poll(openObjects, SOON).toBe(kinds.length);
    await end(account);
    await expect.poll(openObjects, SOON).toBe(0);
    for (const response of responses)
      await expect(buffer(response)).rejects.toThrow();
  });

  test.each(["export", "file"])(
    "with the %s, read on straight after a sign-out, holds nothing newer and does not end",
    async (what) => {
      const account = await anAccount({ fileBytes: STALLING_BYTES });
      const { email } = account.bidder;
      const last = await server.createCheck({ email, orderRef: `Z-${what}` });
      const response = await account.stall(account.paths[what]);
      await signOut(account);
      await server.attach(last.id, bid, "Newer.pdf");
      const chunks = [];
      await expect(
        response.forEach((one) => void chunks.push(one)),
      ).rejects.toThrow();
      expect(Buffer.concat(chunks).includes("Newer.pdf")).toBe(false);
    },
  );

  test("outlasts its access token, another session's end and a new check", async () => {
    const { bidder, paths, stall } = await anAccount({
      fileBytes: STALLING_BYTES,
    });
    const responses = [await stall(paths.export), await stall(paths.file)];
    server.clock.advance(HOUR_MS);
    await signOut({ bidder: await server.signIn(bidder.email) });
    await server.createCheck({ email: bidder.email });
    for (const response of responses)
      expect((await buffer(response)).length).toBeGreaterThan(STALLING_BYTES);
  });
});
