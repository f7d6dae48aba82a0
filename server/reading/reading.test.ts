import { ACCEPTED_TYPES } from "@bidcheck/contract";
import fc from "fast-check";
import sharp from "sharp";
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { jobsOf } from "../infra/workers/pool";
import { addEndlessPage, asPdf, drawPdf, write } from "./testing/fixtures";
import { startReading } from "./testing/startReading";

const unreadable = (reason) => ({ outcome: "unreadable", reason });
const UNAVAILABLE = { body: { code: "unavailable" } };
const wrongQuote = (page) => ({ page, quote: "prețul este altul" });
const writeOffer = (document) => write(document, "prețul este ferm", 50, 50);
const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "grey" } });
const offer = await drawPdf(writeOffer);
const pagesOfOffer = async (reading) =>
  (await reading.locateQuotes(offer, [])).pageCount;

function readingWith(limits) {
  const reading = startReading(limits);
  onTestFinished(() => reading.close());
  return reading;
}

describe("files without text to check", () => {
  const reading = startReading();
  afterAll(() => reading.close());

  test.each([
    [
      "a locked PDF",
      "locked",
      () => drawPdf(writeOffer, { userPassword: "secret" }),
    ],
    [
      "the start of a PDF",
      "damaged",
      () => asPdf(offer.bytes.subarray(0, 200)),
    ],
    ["no bytes", "damaged", () => asPdf(new Uint8Array())],
    [
      "a DOCX",
      "damaged",
      () => ({ bytes: offer.bytes, mimeType: ACCEPTED_TYPES.docx }),
    ],
  ])("%s has no page and no verified quote", async (_, problem, make) => {
    const file = await make();
    expect(
      await reading.locateQuotes(file, [wrongQuote(1), wrongQuote(null)]),
    ).toEqual({
      pageCount: 0,
      locations: [unreadable(problem), unreadable(problem)],
    });
    expect(await reading.drawPage(file, 1)).toBe(problem);
  });

  test("pages are counted from a stream, also where the file's index is wrong", async () => {
    const { bytes } = await drawPdf((document) => {
      for (let page = 1; page < 300; page++) writeOffer(document.addPage());
    });
    const shifted = Buffer.concat([
      bytes.subarray(0, 9),
      Buffer.alloc(100_003, " "),
      bytes.subarray(9),
    ]);
    const locked = await drawPdf(writeOffer, { userPassword: "secret" });
    const inspect = (content) => reading.inspect(asPdf(content));
    const padded = Buffer.concat([bytes, Buffer.alloc(5000)]);
    for (const whole of [bytes, shifted, padded])
      expect(await inspect(whole)).toEqual({ pageCount: 300, problem: null });
    expect(await inspect(locked.bytes)).toEqual({
      pageCount: 0,
      problem: "locked",
    });
    for (const end of [200, bytes.length / 2, -30])
      expect((await inspect(bytes.subarray(0, end))).problem).toBe("damaged");
  });

  test("a PDF that only restricts editing is read", async () => {
    const file = await drawPdf(writeOffer, { ownerPassword: "secret" });
    const { locations } = await reading.locateQuotes(file, [wrongQuote(1)]);
    expect(locations[0].reason).toBe("not_found");
  });

  test("a scan is unreadable even with a stamp, and a blank page or a logo is no scan", async () => {
    const scan = await picture(60, 80).jpeg().toBuffer();
    const file = await drawPdf((document) => {
      document.image(scan, 0, 0, { width: 600 });
      document.addPage().image(scan, 0, 0, { width: 600 });
      write(document, "Semnat digital", 50, 700);
      document.addPage();
      writeOffer(document.addPage().image(scan, 500, 0, { width: 60 }));
    });
    const { locations } = await reading.locateQuotes(
      file,
      [1, 2, 3, 4].map(wrongQuote),
    );
    expect(locations.map(({ outcome }) => outcome)).toEqual([
      "unreadable",
      "unreadable",
      "problem",
      "problem",
    ]);
  });

  test("a wholly scanned PDF needs no page, but a page past its end is a problem", async () => {
    const scan = await picture(60, 80).jpeg().toBuffer();
    const file = await drawPdf((document) => document.image(scan, 0, 0));
    const { locations } = await reading.locateQuotes(
      file,
      [null, 2].map(wrongQuote),
    );
    expect(locations).toMatchObject([
      unreadable("page_missing"),
      { reason: "page_out_of_range" },
    ]);
  });

  test("a photo is one page, drawn upright, bounded and without its metadata", async () => {
    const bytes = await picture(4400, 2200)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const file = { bytes, mimeType: "image/jpeg" };
    const drawn = await sharp(
      (await reading.drawPage(file, 1)).bytes,
    ).metadata();
    expect([drawn.width, drawn.height, drawn.exif]).toEqual([
      1100,
      2200,
      undefined,
    ]);
    expect(await reading.drawPage(file, 2)).toBe("damaged");
    expect(
      await reading.drawPage({ ...file, bytes: bytes.subarray(0, 99) }, 1),
    ).toBe("damaged");
  });

  test.each([0, 2, 1.5, 2 ** 32 + 1])(
    "page %d of one is not drawn",
    async (page) => {
      expect(await reading.drawPage(offer, page)).toBe("damaged");
    },
  );

  test("a PDF with random bytes overwritten never fails or verifies a wrong quote", async () => {
    const { bytes } = await drawPdf(writeOffer, { compress: false });
    const damage = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {
      minLength: 40,
      maxLength: 80,
    });
    await fc.assert(
      fc.asyncProperty(fc.noBias(damage), async (changes) => {
        const file = asPdf(Uint8Array.from(bytes));
        for (const [at, value] of changes) file.bytes[at] = value;
        const { locations } = await reading.locateQuotes(file, [wrongQuote(1)]);
        expect(locations[0].outcome).not.toBe("found");
        await reading.drawPage(file, 1);
      }),
      { seed: 3, numRuns: 15 },
    );
  });
});

describe("limits", async () => {
  const endless = await drawPdf((document) => {
    writeOffer(document);
    addEndlessPage(document);
    writeOffer(document.addPage());
  });

  test("a page that passes the memory limit is unreadable, and the others are still checked", async () => {
    const reading = readingWith({ memoryMegabytes: 128, stepMs: 60_000 });
    const { locations } = await reading.locateQuotes(
      endless,
      [1, 2, 3].map(wrongQuote),
    );
    expect(locations.map(({ outcome }) => outcome)).toEqual([
      "problem",
      "unreadable",
      "problem",
    ]);
    expect(await reading.drawPage(endless, 2)).toBe("damaged");
  });

  test("a picture that would not fit into a worker's memory is not drawn, unless it can be read row by row", async () => {
    const reading = readingWith({ memoryMegabytes: 64 });
    const draw = async (progressive) =>
      reading.drawPage(
        {
          bytes: await picture(2000, 8000).png({ progressive }).toBuffer(),
          mimeType: "image/png",
        },
        1,
      );
    expect(await draw(true)).toBe("damaged");
    expect(await draw(false)).toMatchObject({ mimeType: "image/jpeg" });
  });

  test("a job that passes its deadline is unavailable, and the next one is served", async () => {
    const reading = readingWith({});
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    const job = reading.locateQuotes(endless, [wrongQuote(2)]);
    vi.runOnlyPendingTimers();
    vi.useRealTimers();
    await expect(job).rejects.toMatchObject(UNAVAILABLE);
    expect(await pagesOfOffer(reading)).toBe(1);
  });

  test("a full queue refuses at once, and what it accepted is finished", async () => {
    const reading = readingWith({ waitingJobs: 1 });
    const [running, waiting, refused] = [1, 2, 3].map(() =>
      pagesOfOffer(reading),
    );
    await expect(refused).rejects.toMatchObject(UNAVAILABLE);
    expect(await Promise.all([running, waiting])).toEqual([1, 1]);
  });

  test("idle workers end, and new ones start when needed", async () => {
    const reading = readingWith({ idleMs: 50 });
    const job = "data:text/javascript,export const pid = () => process.pid";
    const pid = await jobsOf(reading.workers, new URL(job))("pid");
    const probe = () => process.kill(pid, 0);
    expect(probe).not.toThrow();
    await vi.waitFor(() => expect(probe).toThrow("ESRCH"), 10_000);
    expect(await pagesOfOffer(reading)).toBe(1);
  });

  test("closing refuses running and later jobs", async () => {
    const reading = readingWith({});
    const running = expect(pagesOfOffer(reading)).rejects.toMatchObject(
      UNAVAILABLE,
    );
    await reading.close();
    await running;
    await expect(pagesOfOffer(reading)).rejects.toMatchObject(UNAVAILABLE);
  });
});
