import { checkListSchema, reportSchema } from "@bidcheck/contract";
import { expect, test } from "vitest";
import { writeBidPdf } from "./samples/bidPdf";
import { fileForm, newEmail, ok } from "./testing/harness";
import { serverSuite } from "./testing/suite";

const server = serverSuite({ smtp: true });

test("an order goes from request to report, tick and deletion", async () => {
  const email = newEmail();
  const check = await server.createCheck({ email });
  const request = await server.requestDocument(check.id);
  const bidder = await server.signIn(email);
  const bid = await writeBidPdf([
    "Garanția este valabilă 60 de zile de la depunere.",
  ]);
  const document = await ok(
    bidder.call(
      "POST",
      `/checks/${check.id}/requests/${request.id}/documents`,
      fileForm(bid, "Oferta.pdf"),
    ),
  );
  const finding = {
    category: "rejection_risk",
    title: "Garanție",
    documentName: "oferta.PDF",
    page: 1,
    quote: "valabila 60 de zile",
    recommendation: "Prelungiți.",
  };
  const { id } = await ok(
    server.provider("POST", `/provider/checks/${check.id}/report`, {
      findings: [finding],
    }),
  );

  const { findings } = reportSchema.parse(
    await ok(bidder.call("GET", `/reports/${id}`)),
  );
  expect(findings).toMatchObject([
    {
      ...finding,
      tick: null,
      evidence: { documentId: document.id, verified: true },
    },
  ]);
  await ok(
    bidder.call("PUT", `/findings/${findings[0].id}/tick`, {
      fixed: true,
      updatedAt: new Date().toISOString(),
    }),
  );
  const { checks } = checkListSchema.parse(
    await ok(bidder.call("GET", "/checks")),
  );
  expect(checks).toMatchObject([
    { status: "report_ready", report: { countRejection: 1, openRejection: 0 } },
  ]);

  expect(await ok(bidder.call("DELETE", "/me"))).toEqual({
    deleted: { checks: 1, documents: 1, ticks: 1, devices: 0 },
    retained: [],
  });
  expect(server.logs).toEqual([]);
});

test("the OpenAPI document is generated from the routes", async () => {
  const { paths } = await ok(server.call("GET", "/openapi.json"));
  expect(
    paths["/auth/verify"].post.requestBody.content["application/json"].schema
      .required,
  ).toEqual(["email", "code"]);
  expect(paths["/provider/checks"].post.security).toEqual([{ provider: [] }]);
});
