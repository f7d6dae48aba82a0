import {
  deletionReceiptSchema,
  holdingsSchema,
  meSchema,
  ZIP_TYPE,
} from "@bidcheck/contract";
import * as z from "zod";
import { listDeletions } from "../check-record/deletionRecord";
import { sendDownload } from "../infra/http/download";
import {
  afterQuery,
  fileAnswer,
  idParams,
  type Routes,
} from "../infra/http/routes";
import { deletionListSchema } from "../provider-api/schemas";
import { deleteAccount, deleteCheck } from "./deletion";
import { exportAccount } from "./export";
import { readHoldings } from "./holdings";
import {
  changePreferences,
  preferencesSchema,
  presentAccount,
} from "./preferences";

const deletionSchema = {
  querystring: z.object({
    seen: z
      .string()
      .optional()
      .describe("The `version` of the holdings that the user confirmed"),
  }),
  response: { 200: deletionReceiptSchema },
};

export const accountRoutes: Routes = {
  bidder(router, context) {
    router.get(
      "/me",
      {
        schema: {
          summary: "The signed-in account",
          response: { 200: meSchema },
        },
      },
      ({ bidder }) => presentAccount(context, bidder),
    );

    router.patch(
      "/me",
      {
        schema: {
          summary: "Turn notifications on or off, or set their language",
          body: preferencesSchema,
          response: { 200: meSchema },
        },
      },
      ({ bidder, body }) => changePreferences(context, bidder, body),
    );

    router.get(
      "/me/holdings",
      {
        schema: {
          summary: "What a deletion would remove and keep",
          response: { 200: holdingsSchema },
        },
      },
      ({ bidder }) => readHoldings(context, bidder),
    );

    router.delete(
      "/me",
      {
        schema: {
          summary: "Delete the account and its data",
          ...deletionSchema,
        },
      },
      (request) => deleteAccount(context, request),
    );

    router.get(
      "/checks/:id/holdings",
      {
        schema: {
          summary: "What deleting one check would remove and keep",
          params: idParams,
          response: { 200: holdingsSchema },
        },
      },
      ({ bidder, params }) => readHoldings(context, bidder, params.id),
    );

    router.delete(
      "/checks/:id",
      {
        schema: {
          summary: "Delete one check",
          params: idParams,
          ...deletionSchema,
        },
      },
      (request) => deleteCheck(context, request, request.params.id),
    );

    router.get(
      "/me/export",
      {
        // A HEAD would make the whole archive for nobody.
        exposeHeadRoute: false,
        schema: {
          summary: "All of the account's data as a ZIP",
          response: { 200: fileAnswer(ZIP_TYPE) },
        },
      },
      async (request, reply) =>
        sendDownload(reply, await exportAccount(context, request)),
    );
  },

  provider(router, context) {
    router.get(
      "/deletions",
      {
        schema: {
          summary: "Checks and files that their owners deleted, oldest first",
          querystring: afterQuery,
          response: { 200: deletionListSchema },
        },
      },
      ({ query }) => listDeletions(context, query.after),
    );
  },
};
