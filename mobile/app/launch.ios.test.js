const { startApp } = require("@/testing/app");
const { phone } = require("@/testing/phone");

test("a fresh install opens at Sign-in without asking the network", async () => {
  const { screen } = await startApp();
  await screen.findByRole("button", { name: "Send code" });
  expect(phone.requests).toEqual([]);
});
