import { expect, test } from "vitest";
import { emailField, screenshot } from "./support/page";
import { browserSuite } from "./support/suite";

const suite = browserSuite();

const ROMANIAN = "ăâîșțşţ";
const SERBIAN = "čćđšž абвгдђежзијклљмнњопрстћуфхцчџш";
const letters = `${ROMANIAN} ${SERBIAN}`;
const OUR_TEXT = `${letters} ${letters.toUpperCase()} „2” – 5 € № 1…`;
const WEIGHTS = ["regular", "strong", "heavy"];

/** Writes `text` in each weight, and gives each line's width and the fonts that drew it. */
async function typeset(page, text) {
  const widths = await page.evaluate(
    async ([weights, text]) => {
      document.body.replaceChildren();
      const lines = weights.map((weight) => {
        const line = document.body.appendChild(document.createElement("p"));
        line.className = `font-${weight}`;
        return Object.assign(line, { id: weight, textContent: text });
      });
      document.body.getBoundingClientRect();
      await document.fonts.ready;
      return lines.map((line) => {
        line.style.width = "max-content";
        const { width } = line.getBoundingClientRect();
        line.style.width = "";
        return width;
      });
    },
    [WEIGHTS, text],
  );
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("DOM.enable");
  await devtools.send("CSS.enable");
  const { root } = await devtools.send("DOM.getDocument");
  const fonts = new Set();
  for (const weight of WEIGHTS) {
    const { nodeId } = await devtools.send("DOM.querySelector", {
      nodeId: root.nodeId,
      selector: `#${weight}`,
    });
    const used = await devtools.send("CSS.getPlatformFontsForNode", { nodeId });
    for (const { familyName, isCustomFont } of used.fonts)
      fonts.add(isCustomFont ? familyName : `the system's ${familyName}`);
  }
  return { widths, fonts: [...fonts] };
}

test("Romanian and Serbian are in Inter at three weights, with no network after launch", async () => {
  const page = await suite.open();
  await emailField(page).waitFor();
  await page.context().setOffline(true);

  const { widths, fonts } = await typeset(page, OUR_TEXT);
  await screenshot(page, "letters");
  expect(fonts).toEqual(["Inter"]);
  const [regular, strong, heavy] = widths;
  expect(strong).toBeGreaterThan(regular);
  expect(heavy).toBeGreaterThan(strong);
});

test("signs, Greek and accents typed apart are in Inter too", async () => {
  const page = await suite.open();
  await emailField(page).waitFor();
  const text = `≥ ≤ → ✓ ‰ ² ⅓ Ω μ ${"ăâîșțčćšž".normalize("NFD")}`;
  expect((await typeset(page, text)).fonts).toEqual(["Inter"]);
});

test("Sign-in opens when the fonts cannot be fetched", async () => {
  const page = await suite.open();
  await page.route(/\.woff2$/, (route) => route.abort());
  await page.reload();
  await emailField(page).fill("ana@example.com");
  expect(await emailField(page).inputValue()).toBe("ana@example.com");
});

test("the script is the same in each encoding, and its Brotli is made by the build", async () => {
  const { url } = suite.server;
  const html = await (await fetch(`${url}/app/`)).text();
  const script = url + /<script src="([^"]+)"/.exec(html)[1];
  const plain = await (await fetch(script)).text();
  const ask = async (accepted) => {
    const answer = await fetch(script, {
      headers: { "accept-encoding": accepted },
    });
    expect((await answer.text()) === plain).toBe(true);
    expect(answer.headers.get("content-type")).toMatch(/javascript/);
    expect(answer.headers.get("vary")).toMatch(/accept-encoding/);
    expect(answer.headers.get("cache-control")).toMatch(/immutable/);
    return answer.headers;
  };

  const brotli = await ask("gzip, deflate, br, zstd");
  expect(brotli.get("content-encoding")).toBe("br");
  // An answer that is compressed as it is sent has no length.
  expect(Number(brotli.get("content-length"))).toBeGreaterThan(0);
  expect((await ask("gzip, deflate")).get("content-encoding")).toBe("gzip");
  expect((await ask("identity")).get("content-encoding")).toBeNull();
});
