import {
  excerptSchema,
  MAX_REPORT_JSON_BYTES,
  PDF_TYPE,
  reportSchema,
  tickAnswerSchema,
  tickSchema,
  tickSourceSchema,
} from "@bidcheck/contract";
import type { FastifyReply } from "fastify";
import * as z from "zod";
import { findCheck } from "../check-record/access";
import { recordReading } from "../check-record/history";
import { UPLOAD_DESCRIPTION } from "../documents/uploadForm";
import { idField, instantField } from "../infra/fields";
import { sendDownload } from "../infra/http/download";
import {
  answering,
  fileAnswer,
  idParams,
  type Routes,
} from "../infra/http/routes";
import { askedLanguage } from "../infra/language";
import { inTurn, onBehalfOf } from "../infra/workers/callers";
import {
  correctionAnswerSchema,
  correctionDryRunSchema,
  dryRunAnswerSchema,
  newReportSchema,
  publishedReportSchema,
  reportCorrectionSchema,
} from "../provider-api/schemas";
import { correctReport } from "./correct";
import { tryCorrecting, tryPublishing } from "./dryRuns";
import { readExcerpt } from "./excerpts";
import { readReportPdf, replaceReportPdf } from "./pdf";
import { publishReport } from "./publish";
import { readReport, readReportOf } from "./read";
import { putTick } from "./ticks";

// Strict, so that a misspelt or forgotten dryRun does not publish.
const dryRunQuery = z
  .strictObject({
    dryRun: z.stringbool().default(false),
    pdf: z.stringbool().default(false),
  })
  .refine(({ dryRun, pdf }) => dryRun || !pdf, {
    path: ["pdf"],
    error: "Needs dryRun=true",
  });

function versionIn(ifNoneMatch = ""): number | undefined {
  const digits = /"(\d{1,15})"/.exec(ifNoneMatch)?.[1];
  return digits ? Number(digits) : undefined;
}

const tickRequestSchema = tickSchema.extend({
  updatedAt: instantField,
  source: tickSourceSchema.default("app"),
});

export const reportRoutes: Routes = {
  bidder(router, context) {
    router.get(
      "/reports/:id",
      answering(
        reportSchema,
        "A report with its findings. Honours If-None-Match",
        { params: idParams },
      ),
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
      answering(fileAnswer(PDF_TYPE), "The report as a PDF", {
        params: idParams,
      }),
      async (request, reply) => {
        const { bidder, params, headers } = request;
        const asBidder = onBehalfOf(context, request);
        const pdf = await inTurn(asBidder, `pdf ${params.id}`, () =>
          readReportPdf(asBidder, bidder, params.id, askedLanguage(headers)),
        );
        return sendDownload(reply, pdf);
      },
    );

    router.get(
      "/reports/:id/findings/:findingId/excerpt",
      answering(
        excerptSchema,
        "What stands around a quote that was found in a DOCX or XLSX",
        {
          params: idParams.extend({ findingId: idField }),
          querystring: z.object({
            revision: z.coerce
              .number()
              .int()
              .optional()
              .describe("The finding's. 404 if it has changed since"),
            reference: z.coerce
              .number()
              .int()
              .min(0)
              .optional()
              .describe(
                "Its position, from 0. Without it, the finding's own quote",
              ),
          }),
        },
      ),
      (request) =>
        readExcerpt(onBehalfOf(context, request), request.bidder, {
          ...request.params,
          ...request.query,
        }),
    );

    router.put(
      "/findings/:id/tick",
      answering(
        tickAnswerSchema,
        "Tick or untick a finding. Answers with the winning value",
        { params: idParams, body: tickRequestSchema },
      ),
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
          querystring: dryRunQuery,
          body: newReportSchema,
          response: { 200: dryRunAnswerSchema, 201: publishedReportSchema },
        },
      },
      async (request, reply) => {
        const { actor, params, query, body, headers } = request;
        const asCaller = onBehalfOf(context, request);
        const pdfIn = query.pdf ? askedLanguage(headers) : null;
        if (query.dryRun)
          return tryPublishing(asCaller, actor, params.id, body, pdfIn);
        const report = await publishReport(asCaller, actor, params.id, body);
        return reply.code(201).send(report);
      },
    );

    router.get(
      "/checks/:id/report",
      answering(reportSchema, "The current report, as its bidder gets it", {
        params: idParams,
      }),
      async ({ actor, params: { id: checkId } }) => {
        const report = await readReportOf(
          context,
          await findCheck(context.db, actor, checkId),
        );
        await recordReading(context, { actor, checkId, action: "report_read" });
        return report;
      },
    );

    router.put(
      "/checks/:id/report",
      {
        bodyLimit: MAX_REPORT_JSON_BYTES,
        schema: {
          summary: "Replace the report with its next revision",
          params: idParams,
          querystring: dryRunQuery,
          body: reportCorrectionSchema,
          response: {
            200: z.union([correctionAnswerSchema, correctionDryRunSchema]),
          },
        },
      },
      (request) => {
        const { actor, params, query, body, headers } = request;
        const asCaller = onBehalfOf(context, request);
        const pdfIn = query.pdf ? askedLanguage(headers) : null;
        return query.dryRun
          ? tryCorrecting(asCaller, actor, params.id, body, pdfIn)
          : correctReport(asCaller, actor, params.id, body);
      },
    );

    router.put(
      "/reports/:id/pdf",
      answering(
        z.object({ sizeBytes: z.int() }),
        "Replace the generated PDF with the provider's own",
        { description: UPLOAD_DESCRIPTION, params: idParams },
      ),
      (request) => replaceReportPdf(context, request, request.params.id),
    );
  },
};
