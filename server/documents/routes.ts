import {
  documentRequestSchema,
  documentRoleSchema,
  documentSchema,
} from "@bidcheck/contract";
import * as z from "zod";
import { idField } from "../infra/fields";
import { sendDownload } from "../infra/http/download";
import {
  answering,
  fileAnswer,
  idParams,
  noContent,
  type Routes,
} from "../infra/http/routes";
import { inTurn, onBehalfOf } from "../infra/workers/callers";
import { deleteOwnDocument } from "./removal";
import { downloadDocument } from "./storedFile";
import { UPLOAD_DESCRIPTION } from "./uploadForm";
import { addDocument, changeRole, completeRequest } from "./uploads";

const requestParams = idParams.extend({ rid: idField });

const uploadSchema = {
  description: UPLOAD_DESCRIPTION,
  headers: z.looseObject({ "idempotency-key": z.string().max(255).optional() }),
  response: { 201: documentSchema },
};

const downloadSchema = {
  summary: "A file's bytes",
  params: idParams,
  querystring: z.object({
    content: z
      .enum(["original", "document"])
      .optional()
      .describe("Of a signed envelope, `document` gives what is inside"),
  }),
  response: { 200: fileAnswer("*/*") },
};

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
      (request, reply) => {
        reply.code(201);
        return addDocument(context, request, request.bidder, request.params);
      },
    );

    router.post(
      "/checks/:id/requests/:rid/complete",
      answering(documentRequestSchema, "Fulfil a request that holds a file", {
        params: requestParams,
      }),
      ({ bidder, params }) =>
        completeRequest(context, bidder, params.id, params.rid),
    );

    router.get(
      "/documents/:id",
      { schema: downloadSchema },
      async (request, reply) => {
        const { bidder, params, query } = request;
        const download = await inTurn(
          onBehalfOf(context, request),
          "download",
          () => downloadDocument(context, bidder, params.id, query.content),
        );
        return sendDownload(reply, download);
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
      (request, reply) => {
        reply.code(201);
        return addDocument(context, request, request.actor, request.params);
      },
    );

    router.get(
      "/documents/:id",
      { schema: downloadSchema },
      async ({ actor, params: { id }, query }, reply) =>
        sendDownload(
          reply,
          await downloadDocument(context, actor, id, query.content),
        ),
    );

    router.patch(
      "/documents/:id",
      answering(
        documentSchema,
        "Say whether a file is the bid's or the tender's",
        {
          params: idParams,
          body: z.strictObject({ role: documentRoleSchema }),
        },
      ),
      ({ actor, params, body }) =>
        changeRole(context, actor, params.id, body.role),
    );
  },
};
