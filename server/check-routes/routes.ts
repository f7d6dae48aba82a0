import {
  checkDetailSchema,
  checkListSchema,
  checkStatusSchema,
  documentRequestSchema,
} from "@bidcheck/contract";
import { timeReadingSchema } from "@bidcheck/contract/desk/staff";
import * as z from "zod";
import { readTenderTime, writeDeadline } from "../check-record/tenderTime";
import { startOrRefund } from "../check-status/moves";
import { closeRequest, requestDocument } from "../check-status/requests";
import { idField } from "../infra/fields";
import {
  ADMIN_ONLY,
  afterQuery,
  answering,
  idParams,
  noContent,
  type Routes,
} from "../infra/http/routes";
import {
  checkCorrectionSchema,
  newCheckSchema,
  newRequestSchema,
  providerCheckDetailSchema,
  providerCheckListSchema,
  providerCheckSchema,
} from "../provider-api/schemas";
import { correctCheck, createCheck } from "./editing";
import {
  listAllChecks,
  ownChecksReader,
  readCheck,
  readCheckDetail,
} from "./views";

const PLAIN_MOVES = [
  {
    action: "start",
    to: "being_checked",
    schema: { summary: "Start checking" },
  },
  {
    action: "refund",
    to: "refunded",
    schema: {
      ...ADMIN_ONLY,
      summary: "Refund the order and withdraw its report",
    },
  },
] as const;

export const orderRoutes: Routes = {
  bidder(router, context) {
    const readOwnChecks = ownChecksReader(context);
    router.get(
      "/checks",
      answering(checkListSchema, "The checks of the signed-in address"),
      async ({ bidder }) => ({ checks: await readOwnChecks(bidder) }),
    );

    router.get(
      "/checks/:id",
      answering(
        checkDetailSchema,
        "A check with its requests, files and timeline",
        { params: idParams },
      ),
      ({ bidder, params }) => readCheckDetail(context, bidder, params.id),
    );
  },

  provider(router, context) {
    router.post(
      "/checks",
      {
        schema: {
          summary: "Create the check for an order",
          body: newCheckSchema,
          response: { 200: providerCheckSchema, 201: providerCheckSchema },
        },
      },
      async ({ actor, body }, reply) => {
        const { id, created } = await createCheck(context, actor, body);
        reply.code(created ? 201 : 200);
        return readCheck(context, actor, id);
      },
    );

    router.get(
      "/checks",
      answering(
        providerCheckListSchema,
        "All checks, oldest first, a page at a time",
        {
          querystring: afterQuery.extend({
            status: checkStatusSchema.optional(),
            orderRef: newCheckSchema.shape.orderRef.optional(),
          }),
        },
      ),
      ({ query }) => listAllChecks(context, query),
    );

    router.get(
      "/checks/:id",
      answering(providerCheckDetailSchema, "A check in full", {
        params: idParams,
      }),
      ({ actor, params }) => readCheckDetail(context, actor, params.id),
    );

    router.patch(
      "/checks/:id",
      answering(
        providerCheckSchema,
        "Correct a check. A new address needs an admin",
        {
          params: idParams,
          body: checkCorrectionSchema,
        },
      ),
      async ({ actor, params, body }) => {
        await correctCheck(context, actor, params.id, body);
        return readCheck(context, actor, params.id);
      },
    );

    router.get(
      "/time",
      answering(
        timeReadingSchema,
        "How a typed time would be read, without saving it",
        {
          querystring: z.object({
            country: newCheckSchema.shape.country,
            text: newCheckSchema.shape.submissionDeadline,
            field: z
              .enum(["submissionDeadline", "estimatedReadyAt", "retainUntil"])
              .default("submissionDeadline"),
          }),
        },
      ),
      ({ query: { field, text, country } }) => {
        const time = readTenderTime(
          field,
          text,
          country,
          field === "retainUntil",
        );
        return { time: writeDeadline(time, country).submissionDeadline };
      },
    );

    router.post(
      "/checks/:id/requests",
      {
        schema: {
          summary: "Ask the bidder for a document",
          params: idParams,
          body: newRequestSchema,
          response: { 201: documentRequestSchema },
        },
      },
      async ({ actor, params, body }, reply) =>
        reply
          .code(201)
          .send(await requestDocument(context, actor, params.id, body)),
    );

    router.delete(
      "/checks/:id/requests/:rid",
      {
        schema: {
          summary: "Close a request that is no longer needed",
          params: idParams.extend({ rid: idField }),
          response: { 204: noContent },
        },
      },
      async ({ actor, params }, reply) => {
        await closeRequest(context, actor, params.id, params.rid);
        reply.code(204);
      },
    );

    for (const { action, to, schema } of PLAIN_MOVES) {
      router.post(
        `/checks/:id/${action}`,
        {
          schema: {
            ...schema,
            params: idParams,
            response: { 200: providerCheckSchema },
          },
        },
        async ({ actor, params }) => {
          await startOrRefund(context, actor, params.id, to);
          return readCheck(context, actor, params.id);
        },
      );
    }
  },
};
