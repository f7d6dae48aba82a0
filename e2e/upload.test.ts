import sharp from "sharp";
import { expect, test } from "vitest";
import { MAX_UPLOAD_BYTES } from "../contract";
import { drawPdf, write } from "../server/reading/testing/fixtures";
import { ok } from "../server/testing/client";
import { picture } from "../server/testing/files";
import { choose, wholePdf } from "./support/files";
import { button, heading, inspect, newEmail, see, shown } from "./support/page";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const MEGABYTE = 1024 * 1024;
const WITHOUT = "Finish without the missing files";
const UPLOADS = "**/requests/*/documents";

async function atUpload(options = {}) {
  const { server } = suite;
  const email = newEmail();
  const { id } = await server.createCheck({ email });
  await server.requestDocument(id, {
    label: "Declarația subcontractantului, semnată și ștampilată",
    note: "Formularul 7, ambele pagini. Изјава подизвођача је такође прихватљива.",
  });
  const page = await suite.open({
    as: email,
    path: `checks/${id}`,
    ...options,
  });
  await button(page, /^Upload: /).click();
  const onServer = () => ok(server.provider("GET", `/provider/checks/${id}`));
  return {
    id,
    page,
    onServer,
    names: async () => (await onServer()).documents.map((one) => one.fileName),
    async contents() {
      const { documents } = await onServer();
      return Promise.all(
        documents.map((one) =>
          ok(server.provider("GET", `/provider/documents/${one.id}`)),
        ),
      );
    },
  };
}

async function sendAll(page, label = /^Send \d/) {
  await button(page, label).click();
  await heading(page, "Check").waitFor();
}

test("acceptance 5: a 2 MB PDF is sent with progress and fulfils the request, and a 30 MB one is refused", async () => {
  const { page, contents } = await atUpload();
  await inspect(page, "upload-empty");
  const pdf = wholePdf(2 * MEGABYTE);
  await choose(page, { "Planșe.pdf": wholePdf(30 * MEGABYTE) });
  await see(page, "This file is larger than 25 MB (30 MB).");
  expect(await button(page, "Send").isDisabled()).toBe(true);
  await inspect(page, "upload-too-large");

  await choose(page, { "Declarație.pdf": pdf });
  await see(page, /^2 MB$/);
  const line = await page.context().newCDPSession(page);
  await line.send("Network.enable");
  await line.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: MEGABYTE / 2,
  });
  await button(page, "Send 1 file").click();
  await see(page, /^[1-9]\d?% of 2 MB$/);
  await button(page, WITHOUT).waitFor();
  await inspect(page, "upload-left-out");
  await sendAll(page, WITHOUT);
  await see(page, /^Fulfilled$/);
  await see(page, "Your bid is being checked");
  expect((await contents())[0].equals(pdf)).toBe(true);
  await inspect(page, "upload-done");

  await button(page, "Back").click();
  await see(page, "Being checked");
});

test("acceptance 6: with the camera denied, Take photo explains, offers the settings and sends nothing", async () => {
  const { page, names } = await atUpload({ permissions: [] });
  await button(page, /Take photo/).click();
  await see(page, "Bid Checker needs the camera to photograph a signed form.");
  await inspect(page, "upload-camera-denied");
  await button(page, "Open system settings").click();
  await see(page, "Open this site's settings");
  expect(await button(page, "Send").isDisabled()).toBe(true);
  expect(await names()).toEqual([]);
});

test("a photo can be retaken, and goes as one JPEG of the camera's full size", async () => {
  const { page, contents } = await atUpload({ permissions: ["camera"] });
  const shoot = () => button(page, "Take picture").click();
  await button(page, /Take photo/).click();
  await shoot();
  await button(page, "Retake").click();
  await inspect(page, "upload-camera");
  await shoot();
  await button(page, "Use photo").waitFor();
  await inspect(page, "upload-photo");
  const camera = await page.evaluateHandle(
    () => document.querySelector("video").srcObject.getTracks()[0],
  );
  const offered = await camera.evaluate((track) => track.getCapabilities());
  await button(page, "Use photo").click();
  await see(page, /^Photo \d{4}.*\.jpg$/);
  await sendAll(page);
  const files = await contents();
  expect(files).toHaveLength(1);
  expect(await sharp(files[0]).metadata()).toMatchObject({
    format: "jpeg",
    width: offered.width.max,
    height: offered.height.max,
  });
  expect(await camera.evaluate((track) => track.readyState)).toBe("ended");
});

test("photos arrive upright as JPEG with no location, whatever they were named", async () => {
  const { page, names, contents } = await atUpload();
  const sideways = await sharp(await picture("jpeg"))
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "44/1 26/1 0/1" },
    })
    .toBuffer();
  await choose(page, { "a.JPEG": sideways, "b.jpg": await picture("webp") });
  await button(page, "Send 2 files").waitFor();
  await choose(page, { "c.png": await picture("png") }, /Photo library/);
  await sendAll(page, "Send 3 files");

  expect(await names()).toEqual(["a.jpg", "b.jpg", "c.jpg"]);
  const facts = await Promise.all(
    (await contents()).map((bytes) => sharp(bytes).metadata()),
  );
  expect(facts[0]).toMatchObject({ width: 40, height: 60 });
  for (const { format, exif } of facts) {
    expect([format, exif]).toEqual(["jpeg", undefined]);
  }
});

test("exactly 25 MB is sent and one byte more is not; names and bytes arrive intact", async () => {
  const { page, names, contents } = await atUpload();
  const files = {
    "Понуда бр. 1.pdf": wholePdf(MAX_UPLOAD_BYTES),
    "garanție 100%.PDF": wholePdf(800),
    ["Declarație.pdf".normalize("NFD")]: wholePdf(600),
    "fără extensie": wholePdf(700),
  };
  await choose(page, {
    ...files,
    "peste.pdf": wholePdf(MAX_UPLOAD_BYTES + 1),
  });
  await see(page, "peste.pdf was not added");
  await button(page, "Leave it out").click();
  await sendAll(page, "Send 4 files");
  expect(await names()).toEqual(
    Object.keys(files).map((name) => name.normalize()),
  );
  expect(
    Buffer.concat(await contents()).equals(Buffer.concat(Object.values(files))),
  ).toBe(true);
});

test("other types, an empty file and a 21st file are refused before sending, with what to do", async () => {
  const { page } = await atUpload();
  const advice = {
    "a.pdf.p7s": "Send the document inside the signed file.",
    "b.p7m": "Send the document inside the signed file.",
    "c.doc": "Save it as DOCX.",
    "d.xls": "Save it as XLSX.",
    "e.zip": "Unpack it and send the files inside.",
    "f.heic": "Save the photo as JPG.",
  };
  const alertOn = (name) => page.getByRole("alert").filter({ hasText: name });
  for (const [name, sentence] of Object.entries(advice)) {
    await choose(page, { [name]: Buffer.from("0123") });
    expect(await alertOn(name).textContent()).toContain(sentence);
  }
  await choose(page, { "gol.pdf": Buffer.alloc(0) });
  await see(page, "This file is empty.");

  const pages = [...Array(21).keys()].map((n) => [
    `${n + 1}.pdf`,
    wholePdf(600),
  ]);
  await choose(page, Object.fromEntries(pages));
  expect(await alertOn("21.pdf").textContent()).toContain("at most 20 files");
  await see(page, "8 files were left out.");
  await button(page, "Send 20 files").waitFor();
});

test("a file that only the server can tell is wrong shows its reason, and holds the request open", async () => {
  const { page, names, onServer } = await atUpload();
  await choose(page, {
    "Pagina 1.pdf": Buffer.from("{\\rtf1 text}"),
    "Pagina 2.pdf": wholePdf(900),
  });
  await button(page, "Send 2 files").click();
  await see(page, "Save it as DOCX.");
  await button(page, "Try again").waitFor();
  expect(await names()).toEqual(["Pagina 2.pdf"]);
  expect((await onServer()).status).toBe("waiting_for_documents");
  await inspect(page, "upload-refused");

  await button(page, "Remove Pagina 1.pdf").click();
  await sendAll(page, "That's everything");
  expect((await onServer()).status).toBe("being_checked");
});

test("a dropped connection, a cancel and a lost reply leave the request open, and the retry adds each file once", async () => {
  const { page, names, onServer } = await atUpload();
  await choose(page, { "1.pdf": wholePdf(900), "2.pdf": wholePdf(900) });
  await page.route(UPLOADS, (route) => route.abort(), { times: 1 });
  await button(page, "Send 2 files").click();
  await see(page, "Couldn't reach the server.");
  await inspect(page, "upload-failed");

  await page.route(UPLOADS, () => {}, { times: 1 });
  await button(page, "Try again").click();
  await page.getByRole("progressbar", { name: "Sending 1.pdf" }).waitFor();
  await inspect(page, "upload-sending");
  await button(page, "Cancel").click();
  await button(page, "Send 2 files").waitFor();
  expect(await names()).toEqual([]);

  // What was gathered outlasts a step back.
  await button(page, "Back").click();
  await see(page, "2 files not sent yet");
  await button(page, /^Upload: /).click();

  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (form) {
      XMLHttpRequest.prototype.send = send;
      this.onload = this.onerror;
      send.call(this, form);
    };
  });
  await button(page, "Send 2 files").click();
  await button(page, "Try again").waitFor();
  expect(await names()).toEqual(["1.pdf"]);
  expect((await onServer()).documentRequests[0].fulfilled).toBe(false);
  await sendAll(page, "Try again");
  expect(await names()).toEqual(["1.pdf", "2.pdf"]);
});

test("when the status changes midway, the screen says which files arrived", async () => {
  const { id, page } = await atUpload();
  await choose(page, {
    "Prima.pdf": wholePdf(900),
    "A doua.pdf": wholePdf(900),
  });
  let count = 0;
  await page.route(UPLOADS, async (route) => {
    if (++count === 2) await suite.server.start(id);
    await route.continue();
  });
  await button(page, "Send 2 files").click();
  await see(page, "This check is no longer waiting for documents.");
  await see(page, "1 file arrived before that.");
  const under = (title) => heading(page, title).locator("..").textContent();
  expect(await under("Received")).toContain("Prima.pdf");
  expect(await under("Not sent")).toContain("A doua.pdf");
  expect(await shown(page, "Choose file").count()).toBe(0);
  await inspect(page, "upload-closed");
});

test("a transparent signature has a thumbnail, arrives on white, and opens once sent", async () => {
  const { page, contents } = await atUpload();
  const stroke =
    '<path d="M40 110q50-120 80 0t90-30t60 10" fill="none" stroke="navy" stroke-width="8"/>';
  const signature = await sharp(
    Buffer.from(`<svg width="300" height="200">${stroke}</svg>`),
  )
    .png()
    .toBuffer();
  for (const _ of [1, 2])
    await choose(
      page,
      { "Потпис овлашћеног лица.png": signature },
      /Photo library/,
    );
  await see(page, "is already in the list.");
  await choose(page, {
    "Anexa 1.2": wholePdf(900),
    "Planșe.pdf": wholePdf(30 * MEGABYTE),
  });
  await see(page, "Planșe.pdf was not added");
  await page.getByRole("img", { name: /^Preview of Потпис/ }).waitFor();
  await inspect(page, "upload-thumbnail");
  await button(page, "Leave it out").click();
  await sendAll(page, "Send 2 files");

  const [photo] = await contents();
  const { format } = await sharp(photo).metadata();
  const corner = (await sharp(photo).raw().toBuffer()).subarray(0, 3);
  expect([format, ...corner]).toEqual(["jpeg", 255, 255, 255]);
  await button(page, /^Потпис/).click();
  await page.getByRole("img", { name: "Page 1" }).waitFor();
  await inspect(page, "sent-file");
});

test("a locked PDF can be replaced before the request closes, and deleting that one afterwards shows", async () => {
  const { page, onServer } = await atUpload();
  const { bytes } = await drawPdf((pdf) => write(pdf, "Cazier", 50, 50), {
    userPassword: "secret",
  });
  await choose(page, { "Cazier fiscal, protejat cu parolă.pdf": bytes });
  await button(page, "Send 1 file").click();
  await see(page, "This PDF is locked with a password.");
  await button(page, "Send anyway").waitFor();
  expect((await onServer()).status).toBe("waiting_for_documents");
  await inspect(page, "upload-locked");

  await button(page, /^Delete Cazier/).click();
  await button(page, "Delete file").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await choose(page, { "Bun.pdf": wholePdf(900) });
  await sendAll(page);
  await see(page, "Your bid is being checked");

  await button(page, "Delete Bun.pdf").click();
  await see(page, "The check goes on without it");
  await inspect(page, "check-delete-last-file");
  await button(page, "Delete file").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await shown(page, "Its file was removed").scrollIntoViewIfNeeded();
  await inspect(page, "check-file-removed");
});

test("a stalled upload fails, and after a reload the file that did not arrive is named", async () => {
  const { page, names } = await atUpload();
  await page.clock.install();
  await choose(page, {
    "1.pdf": wholePdf(900),
    "Изјава подизвођача.pdf": wholePdf(900),
  });
  let count = 0;
  await page.route(UPLOADS, (route) => ++count === 1 && route.continue());
  await button(page, "Send 2 files").click();
  await expect.poll(() => count).toBe(2);
  await page.clock.fastForward(61_000);
  await button(page, "Try again").waitFor();

  await page.reload();
  await see(page, "Изјава подизвођача.pdf did not arrive");
  await inspect(page, "upload-lost");
  await button(page, "Leave it out").click();
  await see(page, "One more step");
  await inspect(page, "upload-last-tap");
  await button(page, "Back").click();
  await see(page, "Files received, waiting for your confirmation");
  await button(page, "Back").click();
  await see(page, "Upload not finished");
  await inspect(page, "checks-unfinished-upload");
  expect(await names()).toEqual(["1.pdf"]);
});
