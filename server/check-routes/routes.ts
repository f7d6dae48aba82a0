import {
  checkDetailSchema,
  checkListSchema,
  checkStatusSchema,
  documentRequestSchema,
} from "@bidcheck/contract";
import { lockCheck } from "../check-record/access";
import { moveCheck } from "../check-status/moves";
import { closeRequest, requestDocument } from "../check-status/requests";
import { idField } from "../infra/fields";
import {
  afterQuery,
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
      {
        schema: {
          summary: "The checks of the signed-in address",
          response: { 200: checkListSchema },
        },
      },
      async ({ bidder }) => ({ checks: await readOwnChecks(bidder) }),
    );

    router.get(
      "/checks/:id",
      {
        schema: {
          summary: "A check with its requests, files and timeline",
          params: idParams,
          response: { 200: checkDetailSchema },
        },
      },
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
        return readCheck(context, "provider", id);
      },
    );

    router.get(
      "/checks",
      {
        schema: {
          summary: "All checks, oldest first, a page at a time",
          querystring: afterQuery.extend({
            status: checkStatusSchema.optional(),
            orderRef: newCheckSchema.shape.orderRef.optional(),
          }),
          response: { 200: providerCheckListSchema },
        },
      },
      ({ query }) => listAllChecks(context, query),
    );

    router.get(
      "/checks/:id",
      {
        schema: {
          summary: "A check in full",
          params: idParams,
          response: { 200: providerCheckDetailSchema },
        },
      },
      ({ params }) => readCheckDetail(context, "provider", params.id),
    );

    router.patch(
      "/checks/:id",
      {
        schema: {
          summary: "Correct a check",
          params: idParams,
          body: checkCorrectionSchema,
          response: { 200: providerCheckSchema },
        },
      },
      async ({ params, body }) => {
        await correctCheck(context, params.id, body);
        return readCheck(context, "provider", params.id);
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
            moveCheck(
              context,
              tx,
              await lockCheck(tx, "provider", params.id),
              to,
            ),
          );
          return readCheck(context, "provider", params.id);
        },
      );
    }
  },
};
