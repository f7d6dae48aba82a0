import { providerCheckSchema } from "@bidcheck/contract/desk/checks";
import { historyPageSchema } from "@bidcheck/contract/desk/history";
import { mailHealthSchema } from "@bidcheck/contract/desk/staff";
import { findCheck } from "../check-record/access";
import { releaseCheck, takeCheck } from "../check-record/assignments";
import { listHistory } from "../check-record/history";
import {
  afterQuery,
  answering,
  idParams,
  type Routes,
} from "../infra/http/routes";
import { isRetrying } from "../infra/jobs";
import { readCheck } from "./views";

const HANDOVERS = [
  {
    path: "take",
    change: takeCheck,
    summary: "Take a check, to be the one who is mailed about it",
  },
  {
    path: "release",
    change: releaseCheck,
    summary: "Give a check back to all staff",
  },
];

/** What staff need to share the work: who has a check, and what has happened to it. */
export const teamRoutes: Routes = {
  provider(router, context) {
    const { db, mailer } = context;
    for (const { path, change, summary } of HANDOVERS)
      router.post(
        `/checks/:id/${path}`,
        answering(providerCheckSchema, summary, { params: idParams }),
        async ({ actor, params }) => {
          await change(context, actor, params.id);
          return readCheck(context, actor, params.id);
        },
      );

    router.get(
      "/checks/:id/history",
      answering(
        historyPageSchema,
        "Who did what, oldest first, a page at a time",
        {
          params: idParams,
          querystring: afterQuery,
        },
      ),
      async ({ actor, params, query }) => {
        await findCheck(db, actor, params.id);
        return listHistory(db, params.id, query.after);
      },
    );

    router.get(
      "/mail",
      answering(mailHealthSchema, "Whether mail is failing"),
      async () => ({
        failing: mailer.hasJustFailed?.() || (await isRetrying(db, "mail")),
      }),
    );
  },
};
