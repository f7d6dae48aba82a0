import { expect, test } from "vitest";
import { commandSuite } from "../testing/command";
import { SIGNER, signedEnvelope } from "../testing/envelopes";
import { ok } from "../testing/harness";
import { aPicture } from "../testing/installation";
import { serverSuite } from "../testing/suite";

const server = serverSuite();
const { answerOf, atTerminal, file, typing } = commandSuite(server);
const read = ({ id }) => server.provider("GET", `/provider/checks/${id}`);

test("a signed tender file is attached, shown, given another role and removed after a question", async () => {
  const check = await server.createCheck();
  const path = file("Caiet.jpg.p7s", signedEnvelope(aPicture()));
  const [{ id, role }] = await answerOf(
    "attach",
    check.orderRef,
    path,
    "--role",
    "tender",
  );
  expect([role, (await answerOf("role", id, "bid")).role]).toEqual([
    "tender",
    "bid",
  ]);
  expect(await atTerminal("show", check.orderRef)).toMatch(
    new RegExp(
      `${SIGNER} +Unchanged\\s+The certificates themselves are not checked`,
    ),
  );

  await server.publish(check.id, [
    { quote: null },
    { documentName: "Caiet.jpg.p7s", quote: null },
  ]);
  const { code, output } = await typing("y\n", "remove", id);
  expect(output).toContain(`Remove "Caiet.jpg.p7s" from ${check.orderRef}`);
  expect(output).toMatch(
    /Go on\?.*Removed.*quotes: 2\..*not known to have opened/s,
  );
  expect([code, (await ok(read(check))).documents]).toEqual([0, []]);
}, 120_000);

test("without a yes at a terminal nothing happens, and --yes or a pipe asks nothing", async () => {
  const check = await server.createCheck();
  for (const [keys, command] of [
    ["\n", "erase"],
    ["\x04", "refund"],
  ]) {
    const { code, output } = await typing(keys, command, check.orderRef);
    expect(output).toMatch(
      new RegExp(`${check.email}.*Nothing was changed`, "s"),
    );
    expect([code, (await ok(read(check))).status]).toEqual([1, check.status]);
  }
  expect(await atTerminal("refund", check.orderRef, "--yes")).toMatch(
    /^ORD-\w+: Refunded, .*\s+$/,
  );
  expect(await answerOf("erase", check.orderRef)).toMatchObject({
    deleted: { checks: 1 },
  });
}, 120_000);
