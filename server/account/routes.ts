import {
  deletionReceiptSchema,
  holdingsSchema,
  type Me,
  meSchema,
} from "@bidcheck/contract";
import { deletionListSchema } from "@bidcheck/contract/provider";
import { and, asc, eq, ne } from "drizzle-orm";
import { users } from "../auth/tables";
import { visibleTo } from "../checks/access";
import { listDeletions } from "../checks/deletionRecord";
import { checks } from "../checks/tables";
import { afterQuery, type Bidder, type Routes } from "../infra/http/routes";
import { deleteAccount } from "./deleteAccount";
import { countHoldings } from "./holdings";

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
      async ({ bidder }) =>
        countHoldings(
          db,
          await db
            .select()
            .from(checks)
            .where(visibleTo(bidder))
            .orderBy(asc(checks.id)),
          now(),
        ),
    );

    router.delete(
      "/me",
      {
        schema: {
          summary: "Delete the account and its data",
          response: { 200: deletionReceiptSchema },
        },
      },
      ({ bidder }) => deleteAccount(context, bidder),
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
