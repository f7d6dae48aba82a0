import { expect, test } from "vitest";
import {
  button,
  codeField,
  emailField,
  heading,
  inspect,
  newEmail,
  requestCode,
  see,
  shown,
  signIn,
} from "./support/page";
import { browserSuite } from "./support/suite";

const suite = browserSuite({ smtp: true });

const wrongCode = (code: string) => (code === "000000" ? "111111" : "000000");

/** A page whose clock the test can move, on Code entry. */
async function atCodeEntry(email = newEmail()) {
  const page = await suite.open();
  await requestCode(page, email);
  const code = await suite.server.lastCode(email);
  const openedAt = Date.now();
  const after = (seconds: number) =>
    page.clock.setFixedTime(openedAt + seconds * 1000);
  return { page, email, code, after };
}

test("acceptance 1: the code from a real mail signs in, and the list shows every check for that e-mail", async () => {
  const { server } = suite;
  const email = newEmail();
  const titles = ["Reabilitarea rețelei de apă", "Набавка рачунарске опреме"];
  await server.createCheck({
    email: `  ${email.toUpperCase()} `,
    tenderTitle: titles[0],
  });
  await server.createCheck({ email, tenderTitle: titles[1], country: "RS" });
  await server.createCheck({
    email: newEmail(),
    tenderTitle: "Oferta altcuiva",
  });

  const page = await suite.open();
  await see(page, "is not legal advice");
  await inspect(page, "sign-in");
  await emailField(page).fill(` \u200b${email.replace("bids", "Bids")}\u200e `);
  await page.keyboard.press("Enter");
  await see(page, "Check your inbox");
  await inspect(page, "code-entry");
  await page.keyboard.type(await server.lastCode(email));

  for (const title of titles) await see(page, title);
  expect(await shown(page, "Oferta altcuiva").count()).toBe(0);
  expect(page.url()).toBe(`${server.url}/app/checks`);
});

test("acceptance 2: an e-mail with no orders gets the empty state", async () => {
  const page = await suite.open();
  await signIn(page, suite.server, newEmail());
  await see(page, "No checks for this e-mail yet.");
  await see(page, "Checks you order on the web appear here.");
});

test("acceptance 3: the fifth wrong code asks for a new one, and the old code no longer works", async () => {
  const { page, email, code, after } = await atCodeEntry();
  for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await page.keyboard.type(wrongCode(code));
    await see(page, `Code incorrect. ${left} left.`);
  }
  await inspect(page, "code-incorrect");
  await page.keyboard.type(wrongCode(code));
  await page.getByRole("alert").getByText("A new code is required").waitFor();
  await inspect(page, "code-too-many");

  const answer = page.waitForResponse("**/auth/verify");
  await page.keyboard.type(code);
  expect(await (await answer).json()).toMatchObject({
    code: "too_many_failures",
  });
  await see(page, "A new code is required");

  await after(61);
  await button(page, "Send a new code").click();
  await see(page, "New code sent");
  await page.keyboard.type(await suite.server.lastCode(email));
  await heading(page, "Your checks").waitFor();
});

test("a bad address is explained, and a likely typo is only suggested", async () => {
  const page = await suite.open();
  await button(page, "Send code").click();
  await see(page, "Enter an e-mail address");
  await emailField(page).fill("achiziții@firma");
  await see(page, "Enter an address like name@company.com");
  await inspect(page, "sign-in-invalid");

  await emailField(page).fill("bids@gmial.com");
  await button(page, "Did you mean bids@gmail.com?").waitFor();
  await inspect(page, "sign-in-suggestion");
  expect(await emailField(page).inputValue()).toBe("bids@gmial.com");
  await button(page, "Did you mean bids@gmail.com?").click();
  expect(await emailField(page).inputValue()).toBe("bids@gmail.com");
});

test("offline, Sign-in says so and disables its button until the network is back", async () => {
  const page = await suite.open();
  await emailField(page).fill(newEmail());
  await page.context().setOffline(true);
  await see(page, "No connection");
  expect(await button(page, "Send code").isDisabled()).toBe(true);
  await inspect(page, "sign-in-offline");
  await page.context().setOffline(false);
  await button(page, "Send code").click();
  await codeField(page).waitFor();
});

test("a mail that cannot be sent, and a Wi-Fi login page, each leave the user at Sign-in with the reason", async () => {
  const page = await suite.open();
  await emailField(page).fill(newEmail());
  await suite.server.setFaults([
    { path: "/auth/code", error: "mail_unavailable", times: 1 },
  ]);
  await button(page, "Send code").click();
  await see(page, "We couldn't send the e-mail");

  await page.route(
    "**/auth/code",
    (route) =>
      route.fulfill({ contentType: "text/html", body: "<h1>Hotel Wi-Fi</h1>" }),
    { times: 1 },
  );
  await button(page, "Send code").click();
  await see(page, "Couldn't reach the server");
  await button(page, "Send code").click();
  await codeField(page).waitFor();
});

test("past five codes an hour, it says when to try again and takes a code already received", async () => {
  const page = await suite.open();
  const email = newEmail();
  for (let sent = 0; sent < 5; sent++) {
    await page.request.post(`${suite.server.url}/auth/code`, {
      data: { email },
    });
  }
  await emailField(page).fill(email);
  await button(page, "Send code").click();
  await see(page, /Too many attempts. Try again in \d+ minutes/);
  await inspect(page, "sign-in-limited");
  await button(page, "I already have a code").click();
  await codeField(page).fill(await suite.server.lastCode(email));
  await heading(page, "Your checks").waitFor();
});

test("a paste replaces the entry, and backspace takes digits from the right", async () => {
  const { page, code } = await atCodeEntry();
  await suite.server.setFaults([
    { path: "/auth/verify", error: "unavailable", times: 1 },
  ]);
  await page.keyboard.type("98");
  await page.keyboard.insertText("012 345\n");
  await see(page, "The service is unavailable");
  await codeField(page).click({ position: { x: 5, y: 20 } });
  for (const left of ["012345", "01234", "0123", "012", "01", "0", ""]) {
    expect(await codeField(page).inputValue()).toBe(left);
    await page.keyboard.press("Backspace");
  }
  await page.keyboard.insertText(`${code} is your Bid Checker sign-in code`);
  await heading(page, "Your checks").waitFor();
});

test("a code that the server could not judge stays, to be tried again", async () => {
  const { page, code } = await atCodeEntry();
  await suite.server.setFaults([
    { path: "/auth/verify", error: "internal", times: 1 },
  ]);
  await page.keyboard.type(code);
  await button(page, "Check the code again").waitFor();
  await inspect(page, "code-unjudged");
  await button(page, "Check the code again").click();
  await heading(page, "Your checks").waitFor();
});

test("a code typed offline goes by itself when the network is back", async () => {
  const { page, code } = await atCodeEntry();
  await page.context().setOffline(true);
  const failed = page.waitForEvent("requestfailed");
  await page.keyboard.type(code);
  await failed;
  await see(page, "No connection");
  await button(page, "Paste code").waitFor();
  await page.context().setOffline(false);
  await heading(page, "Your checks").waitFor();
});

test("a restart keeps the address and the cooldown, and after eleven minutes offers a new code", async () => {
  const { page, email } = await atCodeEntry();
  const { code } = JSON.parse(await page.evaluate(() => localStorage.session));
  await page.clock.setFixedTime(code.sentAt + 20_000);
  await page.goto(`${suite.server.url}/app/`);
  await see(page, email);
  expect(await button(page, "Resend code in 40 s").isDisabled()).toBe(true);

  await page.clock.setFixedTime(code.sentAt + 11 * 60_000);
  await page.reload();
  await see(page, "Code expired, send a new one");
  await inspect(page, "code-expired");
  await button(page, "Send a new code").click();
  await see(page, "New code sent");
  await inspect(page, "code-resent");
});

test("going back and sending again does not get round the cooldown, but another address gets its code", async () => {
  const { page, email, code } = await atCodeEntry();
  await page.goBack();
  expect(await emailField(page).inputValue()).toBe(email);
  await button(page, "Send code").click();
  await codeField(page).waitFor();
  expect(await suite.server.lastCode(email)).toBe(code);

  await button(page, "Change e-mail").click();
  const other = newEmail();
  await signIn(page, suite.server, other);
  await heading(page, "Your checks").waitFor();
  await see(page, other);
});

test("the first mail's code, typed after Resend, gets a hint to use the newest", async () => {
  const { page, code, after } = await atCodeEntry();
  await after(61);
  await button(page, "Resend code").click();
  await see(page, "New code sent");
  await page.keyboard.type(code);
  await see(page, "Code incorrect");
  await see(page, "Use the code in the newest e-mail.");
});

test("a code that the server finds too old says so", async () => {
  const { page, code } = await atCodeEntry();
  await suite.server.clock.advance(11 * 60_000);
  await page.keyboard.type(code);
  await see(page, "Code expired, send a new one");
});
