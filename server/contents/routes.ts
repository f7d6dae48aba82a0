import {
  MAX_QUERY_LENGTH,
  pageWordsSchema,
  searchAnswerSchema,
} from "@bidcheck/contract/desk/reading";
import * as z from "zod";
import { findCheck, found } from "../check-record/access";
import { recordReading } from "../check-record/history";
import { pictureOfPage, requirePage, unreadablePage } from "../documents/pages";
import { findDocumentToRead } from "../documents/records";
import type { Context } from "../infra/context";
import {
  answering,
  fileAnswer,
  idParams,
  type Router,
  type Routes,
} from "../infra/http/routes";
import { onBehalfOf } from "../infra/workers/callers";
import { readingsOfPage } from "./pageWords";
import { searchCheck } from "./search";

const pageParams = idParams.extend({ n: z.coerce.number().int().min(1) });

function addPictureRoute(router: Router, context: Context): void {
  router.get(
    "/documents/:id/pages/:n",
    answering(fileAnswer("image/*"), "A picture of one page", {
      params: pageParams,
      querystring: z.object({
        size: z.enum(["normal", "large"]).default("normal"),
      }),
    }),
    async (request, reply) => {
      const { actor, params, query } = request;
      const asReader = onBehalfOf(context, request, { isWaiting: true });
      const file = await findDocumentToRead(context, actor, params.id);
      return reply
        .type("image/jpeg")
        .send(await pictureOfPage(asReader, file, params.n, query.size));
    },
  );
}

export const contentRoutes: Routes = {
  bidder: addPictureRoute,

  provider(router, context) {
    addPictureRoute(router, context);

    router.get(
      "/documents/:id/pages/:n/words",
      answering(pageWordsSchema, "The words of one page", {
        params: pageParams,
      }),
      async (request) => {
        const { actor, params } = request;
        const asReader = onBehalfOf(context, request, { isWaiting: true });
        const file = await findDocumentToRead(context, actor, params.id);
        requirePage(file, params.n);
        const readings = await readingsOfPage(asReader, file, params.n);
        if (typeof readings === "string") throw unreadablePage(readings);
        return found(readings);
      },
    );

    router.get(
      "/checks/:id/search",
      answering(searchAnswerSchema, "Search all of a check's files", {
        params: idParams,
        querystring: z.object({
          q: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
        }),
      }),
      async ({ actor, params, query }) => {
        const check = await findCheck(context.db, actor, params.id);
        const checkId = check.id;
        await recordReading(context, { actor, checkId, action: "searched" });
        return searchCheck(context, check, query.q);
      },
    );
  },
};
