const { signInAs, startApp } = require("@/testing/app");
const { newEmail, standInSuite } = require("@/testing/standIn");
const { LOST_ANSWERS, trouble } = require("@/testing/trouble");

const server = standInSuite();

async function openDevices(email) {
  await signInAs(email);
  const { screen, fireEvent } = await startApp();
  for (const name of ["Settings", /^Signed-in devices/])
    fireEvent.press(await screen.findByRole("button", { name }));
  return { screen, fireEvent };
}

test.each([...LOST_ANSWERS, "request lost", "slow answer"])(
  "with %s, another device stays listed until its sign-out is confirmed",
  async (kind) => {
    const email = newEmail();
    const other = await server.otherDevice(email);
    const { screen, fireEvent } = await openDevices(email);
    const buttons = () =>
      screen.findAllByRole("button", { name: /^Sign out: / });
    const network = trouble(kind, /^DELETE \/me\/sessions/).staysDown();
    fireEvent.press((await buttons())[1]);
    expect(network.sent).toBe(0);
    fireEvent.press(await screen.findByLabelText("Sign out"));
    await network.struck;
    if (kind !== "slow answer") await screen.findByText("Not confirmed yet");
    expect(await buttons()).toHaveLength(2);

    network.reconnect();
    network.release();
    await screen.findByText("No other device is signed in");
    expect((await other("GET", "/me")).status).toBe(401);
  },
);
