import {
  MAX_REPORT_JSON_BYTES,
  PDF_TYPE,
  reportSchema,
  tickAnswerSchema,
  tickRequestSchema,
} from "@bidcheck/contract";
import {
  dryRunAnswerSchema,
  newReportSchema,
  publishedReportSchema,
} from "@bidcheck/contract/provider";
import type { FastifyReply } from "fastify";
import * as z from "zod";
import { sendDownload } from "../documents/storedFile";
import { UPLOAD_DESCRIPTION } from "../documents/uploadForm";
import { fileAnswer, idParams, type Routes } from "../infra/http/routes";
import { readReportPdf, replaceReportPdf } from "./pdf";
import { checkFindings, publishReport } from "./publish";
import { readReport } from "./read";
import { putTick } from "./ticks";

function versionIn(ifNoneMatch = ""): number | undefined {
  const digits = /"(\d{1,15})"/.exec(ifNoneMatch)?.[1];
  return digits ? Number(digits) : undefined;
}

export const reportRoutes: Routes = {
  bidder(router, context) {
    router.get(
      "/reports/:id",
      {
        schema: {
          summary: "A report with its findings. Honours If-None-Match",
          params: idParams,
          response: { 200: reportSchema },
        },
      },
      async ({ bidder, params, headers }, typedReply) => {
        // The JSON is ready-made, so it goes past the serializer and its types.
        const reply = typedReply as FastifyReply;
        const { version, json } = await readReport(
          context,
          bidder.emailHash,
          params.id,
          versionIn(headers["if-none-match"]),
        );
        reply.header("etag", `W/"${version}"`);
        return json
          ? reply.type("application/json; charset=utf-8").send(json)
          : reply.code(304).send();
      },
    );

    router.get(
      "/reports/:id/pdf",
      {
        schema: {
          summary: "The report as a PDF",
          params: idParams,
          response: { 200: fileAnswer(PDF_TYPE) },
        },
      },
      async ({ bidder, params }, reply) => {
        const { body, fileName } = await readReportPdf(
          context,
          bidder,
          params.id,
        );
        return sendDownload(reply, body, PDF_TYPE, fileName);
      },
    );

    router.put(
      "/findings/:id/tick",
      {
        schema: {
          summary: "Tick or untick a finding. Answers with the winning value",
          params: idParams,
          body: tickRequestSchema,
          response: { 200: tickAnswerSchema },
        },
      },
      ({ bidder, params, body }) => putTick(context, bidder, params.id, body),
    );
  },

  provider(router, context) {
    router.post(
      "/checks/:id/report",
      {
        bodyLimit: MAX_REPORT_JSON_BYTES,
        schema: {
          summary: "Check the quotes and publish the report",
          params: idParams,
          // Strict, so that a misspelt dryRun does not publish.
          querystring: z.strictObject({ dryRun: z.stringbool().optional() }),
          body: newReportSchema,
          response: { 200: dryRunAnswerSchema, 201: publishedReportSchema },
        },
      },
      async ({ params, query, body }, reply) => {
        const { findings, unverified } = await checkFindings(
          context,
          params.id,
          body.findings,
        );
        if (query.dryRun) {
          return {
            findings: findings.length,
            verified: findings.filter(({ evidence }) => evidence?.verified)
              .length,
            unverified,
          };
        }
        const report = await publishReport(context, params.id, findings);
        return reply.code(201).send({ ...report, unverified });
      },
    );

    router.put(
      "/reports/:id/pdf",
      {
        schema: {
          summary: "Replace the generated PDF with the provider's own",
          description: UPLOAD_DESCRIPTION,
          params: idParams,
          response: { 200: z.object({ sizeBytes: z.int() }) },
        },
      },
      (request) => replaceReportPdf(context, request, request.params.id),
    );
  },
};
