import { expect, test } from "vitest";
import { writeBidPdf } from "../server/samples/bidPdf";
import { choose, wholePdf } from "./support/files";
import { button, emailField, heading, see, signIn } from "./support/page";
import { publishReport, row, switchNamed } from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();

test("through every screen, the app contacts no origin but its own", async () => {
  const { server } = suite;
  const bid = await writeBidPdf(["Garanția este valabilă 60 de zile"]);
  const { email } = await publishReport(server, [{ title: "Garanția" }], {
    files: { "Oferta.pdf": bid },
    tenderTitle: "Cu raport",
  });
  const waiting = await server.createCheck({
    email,
    tenderTitle: "Fără raport",
  });
  await server.requestDocument(waiting.id);

  const page = await suite.open({ permissions: ["camera"] });
  const origins = new Set();
  page.context().on("request", (request) => {
    const { protocol, origin } = new URL(request.url());
    // The browser's own PDF viewer loads its parts from inside the browser.
    if (!/^(chrome|data)/.test(protocol)) origins.add(origin);
  });
  page.on("websocket", (socket) => origins.add(socket.url()));
  await page.reload();
  const press = async (...names) => {
    for (const name of names) await button(page, name).click();
  };
  await signIn(page, server, email);

  await press(/Fără raport/, /^Upload: /, /Take photo/);
  await page.waitForFunction(
    () => document.querySelector("video")?.readyState === 4,
  );
  await press("Take picture", "Use photo");
  await choose(page, { "Cazier.pdf": wholePdf(900) });
  await press("Send 2 files");
  await heading(page, "Check").waitFor();

  await press("Back", /Cu raport/, "Open report");
  await row(page, "Garanția").click();
  await switchNamed(page, "Fixed").click();
  await press("See on the page");
  await see(page, "Page 1 of 1");
  await press("Back", "Back", "Back", "Download PDF", "Share", "Back", "Back");

  await press("Settings");
  for (const text of [/Terms of use/, /Privacy/, /Disclaimer/])
    await press(text, "Back");
  await press(/Delete my data/);
  await page.getByRole("textbox").fill("DELETE");
  await press("Delete everything");
  await emailField(page).waitFor();

  expect([...origins]).toEqual([server.url]);
  expect(await page.context().cookies()).toEqual([]);
});
