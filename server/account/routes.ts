import {
  deletionReceiptSchema,
  holdingsSchema,
  meSchema,
  ZIP_TYPE,
} from "@bidcheck/contract";
import { fileRemovalSchema } from "@bidcheck/contract/desk/fileRemoval";
import * as z from "zod";
import { listDeletions } from "../check-record/deletionRecord";
import { sendDownload } from "../infra/http/download";
import {
  ADMIN_ONLY,
  afterQuery,
  answering,
  fileAnswer,
  idParams,
  type Routes,
} from "../infra/http/routes";
import { deletionListSchema } from "../provider-api/schemas";
import { deleteAccount, deleteCheck } from "./deletion";
import { exportAccount } from "./export";
import { removeFile } from "./fileRemoval";
import { readHoldings } from "./holdings";
import {
  changePreferences,
  preferencesSchema,
  presentAccount,
} from "./preferences";

const seenQuery = z.object({
  seen: z
    .string()
    .optional()
    .describe("The `version` of the holdings that the user confirmed"),
});

export const accountRoutes: Routes = {
  bidder(router, context) {
    router.get(
      "/me",
      answering(meSchema, "The signed-in account"),
      ({ bidder }) => presentAccount(context, bidder),
    );

    router.patch(
      "/me",
      answering(
        meSchema,
        "Turn notifications on or off, or set their language",
        { body: preferencesSchema },
      ),
      ({ bidder, body }) => changePreferences(context, bidder, body),
    );

    router.get(
      "/me/holdings",
      answering(holdingsSchema, "What a deletion would remove and keep"),
      ({ bidder }) => readHoldings(context, bidder),
    );

    router.delete(
      "/me",
      answering(deletionReceiptSchema, "Delete the account and its data", {
        querystring: seenQuery,
      }),
      (request) => deleteAccount(context, request),
    );

    router.get(
      "/checks/:id/holdings",
      answering(
        holdingsSchema,
        "What deleting one check would remove and keep",
        { params: idParams },
      ),
      ({ bidder, params }) => readHoldings(context, bidder, params.id),
    );

    router.delete(
      "/checks/:id",
      answering(deletionReceiptSchema, "Delete one check", {
        params: idParams,
        querystring: seenQuery,
      }),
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
    router.delete(
      "/documents/:id",
      answering(
        fileRemovalSchema,
        "Take a file away, with its name and quotes",
        {
          params: idParams,
          querystring: z.strictObject({ dryRun: z.stringbool().optional() }),
        },
      ),
      ({ actor, params, query }) =>
        removeFile(context, actor, params.id, query),
    );

    router.delete(
      "/checks/:id",
      answering(deletionReceiptSchema, "Delete a check for its owner", {
        ...ADMIN_ONLY,
        params: idParams,
      }),
      ({ actor, headers, params }) =>
        deleteCheck(context, { actor, headers, query: {} }, params.id),
    );

    router.get(
      "/deletions",
      answering(
        deletionListSchema,
        "Checks and files that were deleted, oldest first",
        { querystring: afterQuery },
      ),
      ({ query }) => listDeletions(context, query.after),
    );
  },
};
