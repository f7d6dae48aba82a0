import { documentRequestSchema, documentSchema } from "@bidcheck/contract";
import type { FastifyReply } from "fastify";
import * as z from "zod";
import type { Actor } from "../check-record/access";
import type { Context } from "../infra/context";
import { idField } from "../infra/fields";
import {
  fileAnswer,
  idParams,
  noContent,
  type Routes,
} from "../infra/http/routes";
import { onBehalfOf } from "../infra/workers/callers";
import { pictureOfPage } from "./pages";
import { findDocument, nameOf, requirePresent } from "./records";
import { deleteOwnDocument } from "./removal";
import { openDocument, sendDownload } from "./storedFile";
import { UPLOAD_DESCRIPTION } from "./uploadForm";
import { addDocument, completeRequest } from "./uploads";

const requestParams = idParams.extend({ rid: idField });

const uploadSchema = {
  description: UPLOAD_DESCRIPTION,
  headers: z.looseObject({ "idempotency-key": z.string().max(255).optional() }),
  response: { 201: documentSchema },
};

const downloadSchema = {
  summary: "A file's bytes",
  params: idParams,
  response: { 200: fileAnswer("*/*") },
};

async function download(
  context: Context,
  actor: Actor,
  id: string,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const row = requirePresent(
    await findDocument(context.db, actor, id),
    context.now(),
  );
  const fileName = nameOf(await context.checkKeys.get(row.checkId), row);
  return sendDownload(
    reply,
    await openDocument(context, row),
    row.mimeType,
    fileName,
  );
}

export const documentRoutes: Routes = {
  bidder(router, context) {
    router.post(
      "/checks/:id/requests/:rid/documents",
      {
        schema: {
          ...uploadSchema,
          summary: "Send a requested file",
          params: requestParams,
        },
      },
      async (request, reply) => {
        const { bidder, params } = request;
        const destination = {
          actor: bidder,
          checkId: params.id,
          requestId: params.rid,
        };
        return reply
          .code(201)
          .send(await addDocument(context, request, destination));
      },
    );

    router.post(
      "/checks/:id/requests/:rid/complete",
      {
        schema: {
          summary: "Fulfil a request that holds a file",
          params: requestParams,
          response: { 200: documentRequestSchema },
        },
      },
      ({ bidder, params }) =>
        completeRequest(context, bidder, params.id, params.rid),
    );

    router.get(
      "/documents/:id",
      { schema: downloadSchema },
      ({ bidder, params }, reply) =>
        download(context, bidder, params.id, reply),
    );

    router.get(
      "/documents/:id/pages/:n",
      {
        schema: {
          summary: "A picture of one page",
          params: idParams.extend({ n: z.coerce.number().int().min(1) }),
          querystring: z.object({
            size: z.enum(["normal", "large"]).default("normal"),
          }),
          response: { 200: fileAnswer("image/*") },
        },
      },
      async (request, reply) => {
        const { bidder, params, query } = request;
        const asBidder = onBehalfOf(context, request);
        const row = requirePresent(
          await findDocument(context.db, bidder, params.id),
          context.now(),
        );
        return reply
          .type("image/jpeg")
          .send(await pictureOfPage(asBidder, row, params.n, query.size));
      },
    );

    router.delete(
      "/documents/:id",
      {
        schema: {
          summary: "Delete one file",
          params: idParams,
          response: { 204: noContent },
        },
      },
      async (request, reply) => {
        await deleteOwnDocument(context, request, request.params.id);
        reply.code(204);
      },
    );
  },

  provider(router, context) {
    router.post(
      "/checks/:id/documents",
      {
        schema: {
          ...uploadSchema,
          summary: "Attach a file that came with the order",
          params: idParams,
        },
      },
      async (request, reply) => {
        const { params } = request;
        const destination = {
          actor: "provider" as const,
          checkId: params.id,
          requestId: null,
        };
        return reply
          .code(201)
          .send(await addDocument(context, request, destination));
      },
    );

    router.get(
      "/documents/:id",
      { schema: downloadSchema },
      ({ params }, reply) => download(context, "provider", params.id, reply),
    );
  },
};
