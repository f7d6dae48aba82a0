import {
  deletionReceiptSchema,
  holdingsSchema,
  type Me,
  meSchema,
  ZIP_TYPE,
} from "@bidcheck/contract";
import { deletionListSchema } from "@bidcheck/contract/provider";
import { and, eq, ne } from "drizzle-orm";
import * as z from "zod";
import { users } from "../auth/tables";
import { listDeletions } from "../checks/deletionRecord";
import { sendDownload } from "../documents/storedFile";
import {
  afterQuery,
  type Bidder,
  fileAnswer,
  idParams,
  type Routes,
} from "../infra/http/routes";
import { deleteAccount, deleteCheck } from "./deletion";
import { exportAccount } from "./export";
import { readHoldings } from "./holdings";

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
    const { db, keyring, now } = context;
    const present = ({ sealedEmail, pushEnabled }: Bidder): Me => ({
      email: keyring.unseal("address", sealedEmail).toString(),
      pushEnabled,
    });

    router.get(
      "/me",
      {
        schema: {
          summary: "The signed-in account",
          response: { 200: meSchema },
        },
      },
      ({ bidder }) => present(bidder),
    );

    router.patch(
      "/me",
      {
        schema: {
          summary: "Turn notifications on or off",
          body: meSchema.pick({ pushEnabled: true }),
          response: { 200: meSchema },
        },
      },
      async ({ bidder, body: { pushEnabled } }) => {
        await db
          .update(users)
          .set({ pushEnabled, pushResumedAt: pushEnabled ? now() : null })
          .where(
            and(
              eq(users.id, bidder.userId),
              ne(users.pushEnabled, pushEnabled),
            ),
          );
        return present({ ...bidder, pushEnabled });
      },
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
      ({ bidder }, reply) =>
        sendDownload(
          reply,
          exportAccount(context, bidder),
          ZIP_TYPE,
          "Bid Checker data.zip",
        ),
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
