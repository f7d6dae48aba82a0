const { killApp, signInAs, startApp, until } = require("@/testing/app");
const { storedFiles } = require("@/testing/fakeFiles");
const { tapDestination } = require("@/testing/fakeMedia");
const { nodeFetch } = require("@/testing/fakes");
const { phone, setAppState, setOnline } = require("@/testing/phone");
const { newEmail, standInSuite } = require("@/testing/standIn");
const { LOST_ANSWERS, trouble } = require("@/testing/trouble");

const server = standInSuite();
const QUOTE = "valabilă 60 de zile";
const NOTE = "Am retras constatarea";
const WITHDRAWN = "Garanția expiră prea devreme";
const LEAVING = "Pod peste Olt";
const STAYING = "Водовод у селу";
const onPhone = () => JSON.stringify([...phone.storage, ...storedFiles()]);

async function attach(checkId, name) {
  const body = `--edge\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n%PDF-1.7 a\r\n--edge--\r\n`;
  const response = await nodeFetch(
    `${server.url}/provider/checks/${checkId}/documents`,
    {
      method: "POST",
      headers: {
        authorization: "Bearer stand-in",
        "content-type": "multipart/form-data; boundary=edge",
      },
      body,
    },
  );
  expect(response.status).toBe(201);
}

async function launch() {
  const app = await startApp();
  const press = async (name) =>
    app.fireEvent.press(await app.screen.findByRole("button", { name }));
  const see = (text) => app.screen.findAllByText(text);
  const type = async (word = "DELETE") =>
    app.fireEvent.changeText(
      await app.screen.findByLabelText("Type DELETE to confirm"),
      word,
    );
  const typed = () =>
    app.screen.getByLabelText("Type DELETE to confirm").props.value;
  const canDelete = () =>
    !app.screen.getByRole("button", { name: "Delete everything" }).props
      .accessibilityState.disabled;
  return { ...app, press, see, type, typed, canDelete };
}

/** Signed in, with a ready check that has a file, and one other check. */
async function start() {
  const email = newEmail();
  const check = await server.createCheck(email, { tenderTitle: LEAVING });
  await server.createCheck(email, { tenderTitle: STAYING });
  await server.publish(check.id);
  await attach(check.id, "Anexa.pdf");
  const web = await server.otherDevice(email);
  await signInAs(email);
  const app = await launch();
  await until(() => onPhone().includes(QUOTE));
  return { ...app, email, check, web };
}

function endSessionOnServer() {
  const { refreshToken } = JSON.parse(phone.keychain.get("session")).tokens;
  return server.call("POST", "/auth/sign-out", { refreshToken });
}

const TARGETS = {
  account: {
    call: "DELETE /me",
    async open({ press, type }) {
      await press("Settings");
      await press(/^Delete my data/);
      await type();
    },
    button: "Delete everything",
    done: "Your data was deleted",
    unconfirmed: "Not confirmed: your data may already be gone",
    refused: "Nothing was deleted",
    isThere: async ({ web }) => (await web("GET", "/me")).status === 200,
  },
  check: {
    call: /^DELETE \/checks/,
    async open({ press, type }) {
      await press("Settings");
      await press(/^Delete one check/);
      await press(new RegExp(LEAVING));
      await type();
    },
    button: "Delete this check",
    done: "The check was deleted",
    unconfirmed: "Not confirmed: the check may already be gone",
    refused: "The check was not deleted",
    isThere: async ({ web, check }) =>
      (await web("GET", `/checks/${check.id}`)).status === 200,
  },
  file: {
    call: /^DELETE \/documents/,
    async open({ press }) {
      await press(new RegExp(LEAVING));
      await press("Delete Anexa.pdf");
    },
    button: "Delete file",
    done: "The file was deleted",
    unconfirmed: "Not confirmed: the file may already be gone",
    refused: "The file was not deleted",
    isThere: async ({ web, check }) =>
      !(await web("GET", `/checks/${check.id}`)).body.documents[0].deletedAt,
  },
};

describe.each(Object.entries(TARGETS))("deleting the %s", (_, target) => {
  async function deleteWith(kind, prepare = (network) => network) {
    const app = await start();
    await target.open(app);
    const network = prepare(trouble(kind, target.call));
    await app.press(target.button);
    await network.struck;
    const isThere = () => target.isThere(app);
    return { ...app, network, isThere };
  }
  const down = (network) => network.staysDown();

  test.each(LOST_ANSWERS)("%s: unconfirmed, then done", async (kind) => {
    const { see, screen, network, isThere } = await deleteWith(kind, down);
    await see(target.unconfirmed);
    expect(
      screen.queryByText(/Nothing (of yours )?is (lost|deleted)|Kept until/),
    ).toBeNull();
    network.reconnect();
    setOnline(true);
    await see(target.done);
    await until(() => !screen.queryByText(target.unconfirmed));
    expect([await isThere(), network.sent]).toEqual([false, 1]);
  });

  test("request lost: not called a failure until it can no longer arrive, and never sent again", async () => {
    const { see, press, screen, network, isThere } =
      await deleteWith("request lost");
    await see(target.unconfirmed);
    const asked = phone.requests.length;
    await until(() => phone.requests.length > asked);
    expect(screen.queryByText(target.refused)).toBeNull();
    network.outwait();
    await see(target.refused);
    expect([await isThere(), network.sent]).toEqual([true, 1]);
    await press("OK");
    await until(() => !onPhone().includes("deletion:"));
  });

  test("slow answer: says so, and offers no way to take it back", async () => {
    const { see, screen, network } = await deleteWith("slow answer");
    await see("Deleting…");
    expect(screen.queryByText("Keep file")).toBeNull();
    network.release();
    await see(target.done);
  });

  test("a restart before the answer finds out by reading", async () => {
    const { network } = await deleteWith("slow answer", down);
    killApp();
    const { see } = await launch();
    await see(target.unconfirmed);
    network.reconnect();
    setOnline(true);
    await see(target.done);
    await until(() => !onPhone().includes("deletion:"));
    expect(network.sent).toBe(1);
  });
});

test("a failure is told after the bidder has gone back, and again after a restart", async () => {
  const app = await start();
  await TARGETS.account.open(app);
  const network = trouble("request lost", "DELETE /me");
  await app.press("Delete everything");
  await network.struck;
  await app.press("Back");
  network.outwait();
  await app.see("Nothing was deleted");
  await until(() => onPhone().includes('actBefore\\":null'));
  phone.online = false;
  await (await launch()).see("Nothing was deleted");
});

test("a session that has ended lands on Sign-in, saying that nothing was deleted", async () => {
  const app = await start();
  await TARGETS.account.open(app);
  await endSessionOnServer();
  await app.press("Delete everything");
  await app.screen.findByLabelText("E-mail");
  await app.see("Nothing was deleted");
  expect((await app.web("GET", "/checks")).body.checks).toHaveLength(2);
});

test.each([
  ["account", "reply lost", "done"],
  ["account", "request lost", "refused"],
  ["check", "reply lost", "done"],
  ["check", "request lost", "of no concern to another address"],
])(
  "after the session ends, the %s's deletion with its %s turns out %s",
  async (kind, fault, outcome) => {
    const target = TARGETS[kind];
    const app = await start();
    await target.open(app);
    const network = trouble(fault, target.call).staysDown();
    await app.press(target.button);
    await app.see(target.unconfirmed);
    await require("@/services/session/lifecycle").endSession("expiry");
    await app.press("OK");
    network.reconnect();
    network.outwait();

    const { sendCode, verifyCode } = require("@/services/session");
    const email = target[outcome] ? app.email : newEmail();
    await sendCode(email);
    await verifyCode(email, "123456");
    await app.see(target[outcome] ?? "No checks for this e-mail yet.");
    if (outcome !== "done")
      expect(app.screen.queryByText(target.done)).toBeNull();
    await until(() => !app.screen.queryByText(target.unconfirmed));
    expect(network.sent).toBe(1);
  },
);

test("a refusal keeps its reason over a restart, and goes when another deletion succeeds", async () => {
  const first = await start();
  await TARGETS.account.open(first);
  await server.createCheck(first.email);
  await first.press("Delete everything");
  await until(() => onPhone().includes("summary_changed"));

  const app = await launch();
  await app.see("Something changed after you read the summary.");
  await TARGETS.check.open(app);
  await app.press("Delete this check");
  await app.see("The check was deleted");
  expect(app.screen.queryByText("Nothing was deleted")).toBeNull();
  await until(() => !onPhone().includes("deletion:"));
});

test("a refunded order is not one to keep, ДЕЛЕТЕ gets a hint, and a check whose record stays counts as deleted", async () => {
  const email = newEmail();
  const { id, orderRef } = await server.createCheck(email, {
    retainUntil: "2099-05-31",
  });
  await server.provider("POST", `/provider/checks/${id}/refund`);
  await signInAs(email);
  const app = await launch();
  await TARGETS.account.open(app);
  await app.see("1 check");
  expect(app.screen.queryByText("You may still need")).toBeNull();

  const hinted = [];
  for (const word of ["ДЕЛЕТЕ", "DЕLЕТЕ", "delete", "DEL", "", "DELETE "]) {
    await app.type(word);
    if (app.screen.queryByText(/capital Latin letters/)) hinted.push(word);
  }
  expect(hinted).toEqual(["ДЕЛЕТЕ", "DЕLЕТЕ", "delete"]);
  await app.press("Delete everything");
  await app.see(
    new RegExp(`^1 check, .* record of 1 order.*${orderRef} until 31 May 2099`),
  );
});

test("an order that arrives meanwhile is shown before anything is deleted", async () => {
  const app = await start();
  await app.press("Settings");
  await app.press(/^Delete my data/);
  await app.type();
  await app.see("Download my data");
  await server.createCheck(app.email, { tenderTitle: "Comandă nouă" });
  await app.press("Delete everything");
  await app.see("The summary has changed");
  await app.see("Comandă nouă");
  await app.see("3 checks");
  expect(app.typed()).toBe("");
  expect((await app.web("GET", "/checks")).body.checks).toHaveLength(3);

  await app.type();
  await app.press("Delete everything");
  await app.see("Your data was deleted");
  await until(() => phone.storage.size + storedFiles().length === 0);
});

test.each([
  [
    "here",
    async (app) => {
      await TARGETS.check.open(app);
      await app.press("Delete this check");
      await app.see("Your account and your other checks stay");
    },
  ],
  [
    "on another device",
    async ({ web, check }) => {
      await web("DELETE", `/checks/${check.id}`);
      setAppState("background");
      setAppState("active");
    },
  ],
])(
  "nothing of a check that is deleted %s stays on the phone",
  async (_, remove) => {
    const app = await start();
    const path = `/provider/checks/${app.check.id}/report`;
    await server.provider("PUT", path, {
      revision: 1,
      note: NOTE,
      findings: [
        {
          category: "in_order",
          title: "Anexa",
          documentName: "Anexa.pdf",
          page: 1,
          quote: QUOTE,
          recommendation: "Nimic.",
        },
      ],
    });
    setAppState("background");
    setAppState("active");
    await until(
      () => onPhone().includes(NOTE) && onPhone().includes(WITHDRAWN),
    );
    await app.press(new RegExp(LEAVING));
    await app.press("Download PDF");
    await until(
      () => storedFiles().length > 0 && onPhone().includes("Anexa.pdf"),
    );
    await app.press("Back");
    await app.press("Back");
    await remove(app);
    const traces = [
      app.check.id,
      app.check.orderRef,
      LEAVING,
      QUOTE,
      NOTE,
      WITHDRAWN,
      "Anexa.pdf",
    ];
    await until(() => traces.every((trace) => !onPhone().includes(trace)));
    expect(onPhone()).toContain(STAYING);
  },
);

describe("the notifications switch", () => {
  async function turnOff(kind, prepare = (network) => network) {
    phone.notifications.permission = "granted";
    const email = newEmail();
    // Otherwise the app would set it, by the same call that the trouble is meant for.
    await (await server.otherDevice(email))("PATCH", "/me", { language: "en" });
    await signInAs(email);
    const app = await launch();
    await app.press("Settings");
    const state = () =>
      app.screen.getByRole("switch", { name: "Notifications" }).props;
    await until(() => state().value && !state().disabled);
    const network = prepare(trouble(kind, "PATCH /me"));
    app.fireEvent(
      app.screen.getByRole("switch", { name: "Notifications" }),
      "valueChange",
      false,
    );
    await network.struck;
    const settled = async () => {
      await until(() => !state().disabled);
      return [state().value, network.sent];
    };
    return { ...app, network, state, settled };
  }

  test.each(LOST_ANSWERS)("%s: unconfirmed, then off", async (kind) => {
    const { state, network, settled } = await turnOff(kind, (one) =>
      one.staysDown(),
    );
    await until(() => state().disabled);
    network.reconnect();
    setOnline(true);
    expect(await settled()).toEqual([false, 1]);
  });

  test("request lost: goes back on, and says so", async () => {
    const { see, network, settled } = await turnOff("request lost");
    network.outwait();
    await see(/Notifications were not changed/);
    expect(await settled()).toEqual([true, 1]);
  });

  test("slow answer: shows the choice at once", async () => {
    const { network, state, settled } = await turnOff("slow answer");
    await until(() => state().disabled && !state().value);
    network.release();
    expect(await settled()).toEqual([false, 1]);
  });
});

describe("Download my data", () => {
  const passOn = (forward) => forward();
  async function download(intercept, prepare) {
    const app = await start();
    await app.press("Settings");
    phone.intercept = (request, forward) =>
      request.url.endsWith("/export") ? intercept(forward) : forward();
    await prepare?.(app);
    await app.press(/^Download my data/);
    return app;
  }

  test("goes whole to the share sheet, outlasts a cancelled Mail, and is removed on the next screen", async () => {
    const app = await download(passOn);
    await until(() => phone.shared.length > 0 && phone.awake.size === 0);
    tapDestination();
    const [, { name, bytes }] = phone.shared;
    expect(name).toMatch(/^Bid Checker data .+\.zip$/);
    expect(bytes.includes(`${LEAVING}/files/Anexa.pdf`)).toBe(true);
    await app.press("Back");
    await until(() => storedFiles().length === 0);
  });

  test("names a tick that cannot be sent, and sends it first when it can", async () => {
    let stuck = true;
    const app = await download(passOn, async ({ check }) => {
      phone.intercept = (request, forward) =>
        stuck && request.url.endsWith("/tick")
          ? new Response("", { status: 502 })
          : forward();
      const { cachedReport } = require("@/services/reports/query");
      const [finding] = cachedReport(check.id).findings;
      require("@/services/ticks").setFixed(check.id, finding, true);
    });
    await app.see(/incomplete. It lacks 1 tick/);
    stuck = false;
    await app.press(/^Download my data/);
    await app.see(/^One ZIP with/);
    expect(
      phone.shared.map(({ bytes }) => bytes.includes('"fixed": true')),
    ).toEqual([false, true]);
  });

  test("a full phone is named as the cause", async () => {
    const { see } = await download(passOn, () => {
      require("expo-file-system").Paths.availableDiskSpace = 100;
    });
    await see(/not downloaded. This phone does not have enough free space/);
  });

  test("a failure clears the typed word, and is told beside the button until a download succeeds", async () => {
    let cut;
    let answer = () =>
      new Promise((_, reject) => {
        cut = reject;
      });
    const app = await download((forward) => answer(forward));
    await app.press(/^Delete my data/);
    await app.type();
    await until(() => cut);
    cut(new Error("Lost"));
    const warning = /could not finish the download. What you delete/;
    await app.see(warning);
    expect([app.typed(), app.canDelete()]).toEqual(["", false]);

    await app.press("Download again");
    await app.press("Cancel the download");
    await app.type();
    await app.see(warning);
    expect(app.canDelete()).toBe(true);

    answer = passOn;
    await app.press("Download again");
    await app.see(/^One ZIP with/);
    expect(app.screen.queryByText(warning)).toBeNull();
  });

  test.each([
    [
      "cut off cleanly",
      async (forward) =>
        new Response((await (await forward()).arrayBuffer()).slice(0, -200)),
    ],
    ["a Wi-Fi login page", async () => new Response("<html>Welcome</html>")],
    ["a 504", async () => new Response("", { status: 504 })],
    ["a lost connection", () => Promise.reject(new Error("Lost"))],
  ])("%s is never offered", async (_, intercept) => {
    const { see } = await download(intercept);
    await see(/not downloaded. The connection was lost/);
    expect([phone.shared, storedFiles()]).toEqual([[], []]);
  });

  test("holds back a deletion while it runs, keeps the phone awake, and can be cancelled", async () => {
    const app = await download(() => new Promise(() => {}));
    await app.press(/^Delete my data/);
    await app.type();
    await app.see("You can delete once your download has finished.");
    expect([app.canDelete(), phone.awake.size]).toEqual([false, 1]);
    await app.press("Cancel the download");
    await until(() => !app.screen.queryByText(/You can delete once/));
    await until(() => phone.awake.size === 0);
    expect([phone.shared, storedFiles()]).toEqual([[], []]);
  });
});
