import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { photoOf, SCAN, scanOf } from "../testing/scans";
import { startReading } from "../testing/startReading";
import { uprightTurns } from "./passes";

const reading = startReading();
afterAll(() => reading.close());

async function bothPasses(bytes, country) {
  const picture = { bytes, mimeType: "image/jpeg" };
  const [quick] = await reading.recognise(picture, country);
  return reading.recognise(picture, country, quick);
}

const among = (passes, quotes) =>
  reading.locateAmong(
    passes,
    quotes.map((quote) => ({ quote })),
  );

const locate = async (bytes, country, quotes) =>
  among(await bothPasses(bytes, country), quotes);

async function expectOfEachPass(bytes, standing, absent) {
  for (const pass of await bothPasses(bytes, "RO"))
    expect(outcomes(await among([pass], [...standing, ...absent]))).toEqual([
      ...standing.map(() => "found"),
      ...absent.map(() => "unreadable"),
    ]);
}

const outcomes = (locations) => locations.map(({ outcome }) => outcome);

test.each([
  [
    "RO",
    4,
    [
      "Garanția nu este valabilă după 60 de zile",
      "de la data depunerii ofertei în sistem.",
    ],
  ],
  [
    "RO",
    93,
    [
      "Понуда не важи после 60 дана од отварања,",
      "а понуђач је дужан да достави меницу.",
    ],
  ],
  [
    "RS",
    178,
    [
      "Ponuda ne važi posle 60 dana od otvaranja,",
      "a ponuđač je dužan da dostavi menicu.",
    ],
  ],
  [
    "RS",
    268,
    [
      "Понуда не важи после 60 дана од отварања,",
      "а понуђач је дужан да достави меницу.",
    ],
  ],
])(
  "a shadowed photo for %s, turned by %d°, is read and highlighted in place",
  async (country, degrees, lines) => {
    const photo = await photoOf(await scanOf(lines), degrees);
    const whole = lines.join(" ");
    const passes = await bothPasses(photo, country);
    expect(passes[1].language).toBe(passes[0].language);
    expect((uprightTurns(passes) + Math.round(degrees / 90)) % 4).toBe(0);
    const [first, ...others] = await among(passes, [
      whole.split(" ")[0],
      whole,
      whole.replace("60", "80"),
      whole.replace(/ (nu|ne|не) /, " "),
    ]);
    expect(outcomes(others)).toEqual(["found", "unreadable", "unreadable"]);

    const { width, height } = await sharp(photo).metadata();
    const [x, y] = [50 - SCAN.width / 2, 37 - SCAN.height / 2].map(
      (points) => (points * 1200) / SCAN.width,
    );
    const angle = (degrees * Math.PI) / 180;
    const [box] = first.boxes;
    const inWord = [
      (0.5 + (x * Math.cos(angle) - y * Math.sin(angle)) / width - box.x) /
        box.width,
      (0.5 + (x * Math.sin(angle) + y * Math.cos(angle)) / height - box.y) /
        box.height,
    ];
    for (const share of inWord)
      expect(Math.abs(share - 0.5)).toBeLessThan(0.35);
    expect(box.width * box.height).toBeLessThan(0.02);
  },
);

test("a blotted word and a tick box are never passed over, and a table's rules are", async () => {
  const scan = await scanOf(
    [
      "Ofertantul      se află în insolvență",
      "Subcontractare: ☐ Da ☒ Nu",
      "Prețul                  este ferm",
      "Toner negru     buc     99     255,88",
    ],
    (document) => {
      document.rect(68, 76, 58, 10).fill("black");
      document.ellipse(102, 38, 8, 6).fill("black");
      for (const left of [24, 114, 156])
        document.rect(left, 92, 260 - left, 22).stroke();
    },
  );
  await expectOfEachPass(
    scan,
    ["se află în insolvență", "Toner negru buc 99 255,88"],
    ["Ofertantul se află", "Subcontractare: Da", "Da Nu", "Prețul este ferm"],
  );
});

/** The sheet lies askew on a dark desk, and its text runs close to its edge. */
async function onDesk(scan) {
  const askew = await sharp(scan).rotate(3, { background: "#333" }).toBuffer();
  return sharp(askew)
    .extend({ top: 60, bottom: 60, left: 60, right: 60, background: "#333" })
    .jpeg()
    .toBuffer();
}

test("the desk beside a sheet ends no line, and a thumb on the sheet does", async () => {
  const scan = await scanOf(
    [
      "Garanția este valabilă după depunerea ofertei în sistemul",
      "electronic, iar prețul rămâne ferm pe toată durata livrării",
      "produselor. Ofertantul declară pe propria răspundere că",
      "se află în insolvență.",
    ],
    (document) => document.rect(330, 76, SCAN.width, 14).fill("#333"),
  );
  await expectOfEachPass(
    await onDesk(scan),
    ["în sistemul electronic"],
    ["răspundere că se află"],
  );
});

test.each([
  ["an empty page", { width: 600, height: 800, background: "white" }],
  ["one pixel", { width: 1, height: 1, background: "black" }],
  ["a thin strip", { width: 2200, height: 2, background: "grey" }],
  [
    "noise",
    {
      width: 200,
      height: 200,
      noise: { type: "gaussian", mean: 150, sigma: 60 },
    },
  ],
])("%s has no words", async (_, create) => {
  const bytes = await sharp({ create: { channels: 3, ...create } })
    .jpeg()
    .toBuffer();
  const passes = await reading.recognise({ bytes }, "RO");
  expect(outcomes(await among(passes, ["oferta"]))).toEqual(["unreadable"]);
  expect(uprightTurns(passes)).toBe(0);
});

test("a Roman II is no eleven, and an eleven no II", async () => {
  const scan = await scanOf([
    "II.2.10) Podaci o varijantama",
    "11.2.12) Podaci o katalozima",
  ]);
  const quotes = [
    "II.2.10) Podaci",
    "11.2.12) Podaci",
    "11.2.10) Podaci",
    "II.2.12) Podaci",
  ];
  expect(outcomes(await locate(scan, "RS", quotes))).toEqual([
    "found",
    "found",
    "unreadable",
    "unreadable",
  ]);
});
