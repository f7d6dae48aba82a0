import {
  checkDetailSchema,
  checkListSchema,
  checkStatusSchema,
  documentRequestSchema,
} from "@bidcheck/contract";
import { lockAndMove } from "../check-status/moves";
import { closeRequest, requestDocument } from "../check-status/requests";
import { SYSTEM } from "../infra/actor";
import { idField } from "../infra/fields";
import {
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
  { action: "start", to: "being_checked", summary: "Start checking" },
  {
    action: "refund",
    to: "refunded",
    summary: "Refund the order and withdraw its report",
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
      async ({ body }, reply) => {
        const { id, created } = await createCheck(context, body);
        reply.code(created ? 201 : 200);
        return readCheck(context, SYSTEM, id);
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
      ({ params }) => readCheckDetail(context, SYSTEM, params.id),
    );

    router.patch(
      "/checks/:id",
      answering(providerCheckSchema, "Correct a check", {
        params: idParams,
        body: checkCorrectionSchema,
      }),
      async ({ params, body }) => {
        await correctCheck(context, params.id, body);
        return readCheck(context, SYSTEM, params.id);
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
      async ({ params, body }, reply) =>
        reply.code(201).send(await requestDocument(context, params.id, body)),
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
      async ({ params }, reply) => {
        await closeRequest(context, params.id, params.rid);
        reply.code(204);
      },
    );

    for (const { action, to, summary } of PLAIN_MOVES) {
      router.post(
        `/checks/:id/${action}`,
        {
          schema: {
            summary,
            params: idParams,
            response: { 200: providerCheckSchema },
          },
        },
        async ({ params }) => {
          await context.database.transaction(async (tx) =>
            lockAndMove(context, tx, params.id, to),
          );
          return readCheck(context, SYSTEM, params.id);
        },
      );
    }
  },
};
