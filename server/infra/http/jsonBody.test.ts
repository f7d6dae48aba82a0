import { randomUUID } from "node:crypto";
import { MAX_FINDINGS } from "@bidcheck/contract";
import { expect, test } from "vitest";
import { aFinding, ok } from "../../testing/harness";
import { serverSuite } from "../../testing/suite";

const server = serverSuite();

async function send(method, body) {
  const response = await fetch(
    `${server.url}/provider/checks/${randomUUID()}/report`,
    {
      method,
      body,
      headers: {
        authorization: `Bearer ${server.providerToken}`,
        "content-type": "application/json",
      },
    },
  );
  return { status: response.status, ...(await response.json()) };
}

test.each([
  ["empty findings", `{"findings":[${"{},".repeat(3e6)}{}]}`],
  ["numbers", `{"findings":[${"0,".repeat(3e6)}0]}`],
  ["nested lists", "[".repeat(3e6) + "]".repeat(3e6)],
  ["fields", `{${'"a":1,'.repeat(3e6)}"b":1}`],
  ["values behind a backslash", `["\\\\",${"0,".repeat(3e6)}0]`],
])("millions of %s are refused unparsed", async (_name, body) => {
  for (const method of ["POST", "PUT"]) {
    expect(await send(method, body)).toMatchObject({
      status: 400,
      field: "body",
      message: expect.stringContaining("at most 5000 findings"),
    });
  }
});

test("a huge unknown field's name is not echoed whole", async () => {
  const body = JSON.stringify({ findings: [], ["x".repeat(1e6)]: 1 });
  expect((await send("POST", body)).field).toBe("x".repeat(100));
});

test("the fullest correction is taken, whatever its texts hold", async () => {
  const { id } = await server.createCheck();
  await server.publish(id);
  const finding = aFinding({
    recommendation: '\\", [{'.repeat(20),
    documentId: null,
    unverified: true,
    number: null,
    keepTick: false,
    references: Array(4).fill({
      kind: "also",
      documentName: "Anexa",
      page: 1,
      quote: "a",
      at: { x: 0, y: 0 },
    }),
  });
  const { findings } = await ok(
    server.provider("PUT", `/provider/checks/${id}/report?dryRun=true`, {
      revision: 1,
      note: "Corectat",
      findings: Array(MAX_FINDINGS).fill(finding),
    }),
  );
  expect(findings).toBe(MAX_FINDINGS);
});
