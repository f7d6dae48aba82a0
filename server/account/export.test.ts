import { get } from "node:http";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { inflateRawSync } from "node:zlib";
import { EXPORT_ENDING, EXPORT_WITH_GAPS } from "@bidcheck/contract";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { pdfOfSize } from "../testing/files";
import { fillAccount } from "../testing/fullAccount";
import { newEmail, ok } from "../testing/harness";
import { serverSuite } from "../testing/suite";
import { unzip } from "../testing/unzip";
import { folderNamer, NAME_LENGTHS } from "./archiveNames";

const server = serverSuite();
const exportOf = async ({ call }) => unzip(await ok(call("GET", "/me/export")));

/** Lets a test see, and replace, each stored file that is opened. */
function watchFiles(replace = (stream) => stream) {
  const { objects } = server.context;
  const original = objects.get;
  const opened = [];
  objects.get = async (key) => {
    const stream = await original(key);
    if (key.startsWith("keys/")) return stream;
    opened.push(await replace(stream));
    return opened.at(-1);
  };
  onTestFinished(() => {
    objects.get = original;
  });
  return opened;
}

async function bidderWithFiles(count, size) {
  const bidder = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email: bidder.email });
  for (let i = 0; i < count; i++)
    await server.attach(id, pdfOfSize(size), `${i}.pdf`);
  return bidder;
}

const startDownload = ({ accessToken }) =>
  new Promise((resolve, reject) => {
    const headers = { authorization: `Bearer ${accessToken}` };
    get(`${server.url}/me/export`, { headers }, resolve).on("error", reject);
  });

/** The paths, as a reader finds them that goes front to back and never sees the directory. */
function pathsFrontToBack(zip) {
  const paths = [];
  for (let at = 0; zip.toString("latin1", at, at + 4) === "PK\x03\x04"; ) {
    const nameEnd = at + 30 + zip.readUInt16LE(at + 26);
    const data = nameEnd + zip.readUInt16LE(at + 28);
    paths.push(zip.toString("utf8", at + 30, nameEnd));
    const { engine } = inflateRawSync(zip.subarray(data), { info: true });
    at = data + engine.bytesWritten + 16;
  }
  return paths;
}

test("has a folder for each check, with its report, findings, ticks and files, and nothing of anyone else", async () => {
  const neighbour = await fillAccount(server);
  const { bidder, secrets, bid, retained, finished, waiting } =
    await fillAccount(server);
  await ok(bidder.call("DELETE", `/documents/${finished.document.id}`));
  const zip = await ok(bidder.call("GET", "/me/export"));
  const files = await unzip(zip);

  const folder = ({ check }) =>
    `${check.orderRef} Achiziție de mobilier școlar`;
  const file = `files/${secrets.fileName}`;
  const report = ["check.json", "findings.json", "report.pdf"];
  expect(Object.keys(files).sort()).toEqual(
    [
      "account.json",
      ...[...report, file].map((name) => `${folder(retained)}/${name}`),
      ...report.map((name) => `${folder(finished)}/${name}`),
      ...["check.json", file].map((name) => `${folder(waiting)}/${name}`),
    ].sort(),
  );
  expect(pathsFrontToBack(zip).sort()).toEqual(Object.keys(files).sort());
  const json = (name) => JSON.parse(files[`${folder(retained)}/${name}`]);
  expect(files[`${folder(retained)}/${file}`]).toEqual(bid);
  expect(files[`${folder(retained)}/report.pdf`]).toEqual(bid);
  expect(json("findings.json").findings).toMatchObject([
    {
      quote: secrets.quote,
      tick: { fixed: true },
      references: [{ quote: secrets.reference }],
      previous: { recommendation: secrets.earlierAdvice },
    },
  ]);
  expect(json("check.json")).toEqual(
    await ok(bidder.call("GET", `/checks/${retained.check.id}`)),
  );
  expect(
    Buffer.concat(Object.values(files)).includes(neighbour.secrets.quote),
  ).toBe(false);
  expect(zip.toString("latin1").endsWith(EXPORT_ENDING)).toBe(true);
});

test("prints a report that has no PDF of the provider's, and leaves out a withdrawn one", async () => {
  const bidder = await server.signIn(newEmail());
  const checks = [];
  for (const orderRef of ["A/1", "A:1"]) {
    checks.push(
      await server.createCheck({
        email: bidder.email,
        orderRef,
        tenderTitle: "Путеви",
      }),
    );
    await server.publish(checks.at(-1).id);
  }
  await server.refund(checks[1].id);
  const files = await exportOf(bidder);
  const pdfs = Object.keys(files).filter((name) => name.endsWith(".pdf"));
  expect(pdfs).toEqual([
    expect.stringMatching(/^A_1 Путеви( \(2\))?\/report.pdf$/),
  ]);
  expect(files[pdfs[0]].toString("latin1")).toMatch(/^%PDF[\s\S]*%%EOF\s*$/);
  expect(
    Object.keys(files).filter((name) => name.endsWith("check.json")),
  ).toHaveLength(2);
});

test("files keep their names and diacritics, and none replaces another, leaves its folder or is too long for Windows", async () => {
  const bidder = await server.signIn(newEmail());
  const { id } = await server.createCheck({
    email: bidder.email,
    tenderTitle: "Reabilitare ".repeat(20),
  });
  const names = {
    "Garanție.pdf": "Garanție.pdf",
    "GARANȚIE.pdf": "GARANȚIE (2).pdf",
    "Понуда 1/2: Đak?.pdf": "Понуда 1_2_ Đak_.pdf",
    "../../up.pdf": "_.._up.pdf",
    "con.pdf": "_con.pdf",
    [`${"a".repeat(240)}.pdf`]: `${"a".repeat(76)}.pdf`,
    [`${"ш".repeat(250)}.pdf`]: `${"ш".repeat(76)}.pdf`,
  };
  for (const name of Object.keys(names))
    await server.attach(id, pdfOfSize(100), name);
  const paths = Object.keys(await exportOf(bidder));
  expect(Math.max(...paths.map(({ length }) => length))).toBeLessThan(150);
  const unpacked = paths.flatMap((name) => name.split("/files/")[1] ?? []);
  expect(unpacked.sort()).toEqual(Object.values(names).sort());
});

test("a signed file that is cut keeps both of its extensions", () => {
  expect(folderNamer(12)("Propunere tehnică.pdf.p7s")).toBe("Prop.pdf.p7s");
});

test("any names become distinct ones that every system takes", () => {
  const piece = fc.oneof(
    fc.constantFrom(
      "a",
      "A",
      ".",
      " ",
      "/",
      "\\",
      " (2)",
      ".pdf",
      "nul",
      "ș",
      "s\u0326",
      "\u202e",
      "я".repeat(120),
      "€".repeat(120),
      "😀".repeat(60),
    ),
    fc.string({ unit: "binary", maxLength: 3 }),
  );
  const name = fc
    .array(piece, { maxLength: 5 })
    .map((pieces) => pieces.join(""));
  fc.assert(
    fc.property(fc.array(name, { maxLength: 30 }), (wanted) => {
      const namer = folderNamer(NAME_LENGTHS.file);
      const given = [...wanted, ...wanted].map((one) => namer(one));
      expect(
        new Set(given.map((one) => one.normalize().toUpperCase())).size,
      ).toBe(given.length);
      for (const one of given) {
        expect(one).not.toMatch(
          /^$|^[. ]|[. ]$|[/\\:*?"<>|\p{Cc}\p{Cs}\u202e]|^nul(\.|$)/iu,
        );
        expect(Buffer.byteLength(one)).toBeLessThanOrEqual(255);
      }
    }),
    { seed: 16 },
  );
});

test("a lost file breaks the download, unless the caller takes the rest with a note of it", async () => {
  const bidder = await bidderWithFiles(2, 1_000);
  const lenient = () =>
    bidder.call("GET", "/me/export", undefined, {
      prefer: EXPORT_WITH_GAPS.preference,
    });
  const endsIn = (zip, ending) => zip.toString("latin1").endsWith(ending);
  expect(endsIn(await ok(lenient()), EXPORT_ENDING)).toBe(true);

  let lose = () => null;
  const opened = watchFiles((stream) => (opened.length ? stream : lose()));
  const zip = await ok(lenient());
  const { "missing files.txt": note, ...rest } = await unzip(zip);
  expect(String(note).match(/\d\.pdf/g)).toHaveLength(1);
  expect(
    [String(note), ...Object.keys(rest)]
      .join()
      .match(/\d\.pdf/g)
      .sort(),
  ).toEqual(["0.pdf", "1.pdf"]);
  expect([
    endsIn(zip, EXPORT_WITH_GAPS.ending),
    endsIn(zip, EXPORT_ENDING),
  ]).toEqual([true, false]);

  opened.length = 0;
  await expect(bidder.call("GET", "/me/export")).rejects.toThrow();
  // A store that does not answer has lost nothing.
  opened.length = 0;
  lose = () => Promise.reject(new Error("Timed out"));
  await expect(lenient()).rejects.toThrow();
});

test("a file that fails its integrity check breaks the download", async () => {
  const bidder = await bidderWithFiles(2, 200_000);
  watchFiles(async (stream) => {
    const bytes = await buffer(stream);
    bytes[100] ^= 1;
    return Readable.from([bytes]);
  });
  await expect(bidder.call("GET", "/me/export")).rejects.toThrow();
  expect(server.logs.join()).toContain("An export failed");
});

test("files are opened only as the reader takes them, and closed when it goes away", async () => {
  const bidder = await bidderWithFiles(4, 12 * 2 ** 20);
  const opened = watchFiles(async (stream) => {
    const bytes = await buffer(stream);
    const chunks = Array.from(
      { length: Math.ceil(bytes.length / 65_536) },
      (_, i) => bytes.subarray(i * 65_536, (i + 1) * 65_536),
    );
    return Readable.from(chunks);
  });
  const response = await startDownload(bidder);
  await expect.poll(() => opened.at(-1)?.isPaused()).toBe(true);
  await ok(bidder.call("GET", "/checks"));
  response.destroy();
  await expect
    .poll(() => opened.every(({ destroyed }) => destroyed))
    .toBe(true);
  expect(opened.length).toBeLessThan(3);
});
