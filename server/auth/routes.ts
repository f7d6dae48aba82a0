import {
  CODE_LIFETIME_MINUTES,
  type SessionClient,
  signedInDeviceSchema,
  tokensSchema,
} from "@bidcheck/contract";
import * as z from "zod";
import { idParams, noContent, type Routes } from "../infra/http/routes";
import { askedLanguage } from "../infra/language";
import { sendCode } from "./codes";
import {
  codeRequestSchema,
  refreshRequestSchema,
  signOutRequestSchema,
  verifyRequestSchema,
} from "./requestSchemas";
import { refreshSession } from "./sessions";
import { listDevices, signOutDevice } from "./signedInDevices";
import { signOut } from "./signOut";
import { verifyCode } from "./verify";

/** Every browser's name starts so, and the iPhone app's does not. Nothing else of it is kept. */
function clientOf(userAgent = ""): SessionClient {
  return userAgent.startsWith("Mozilla/") ? "web" : "app";
}

export const authRoutes: Routes = {
  open(router, context) {
    router.post(
      "/auth/code",
      {
        schema: {
          summary: "Mail a sign-in code",
          body: codeRequestSchema,
          response: { 200: z.object({ expiresInSeconds: z.int() }) },
        },
      },
      async ({ body, ip, headers }) => {
        await sendCode(context, body.email, ip, askedLanguage(headers));
        return { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };
      },
    );

    router.post(
      "/auth/verify",
      {
        schema: {
          summary: "Exchange a code for a session",
          headers: z.object({
            "idempotency-key": z.string().max(255).optional(),
          }),
          body: verifyRequestSchema,
          response: { 200: tokensSchema },
        },
      },
      ({ body, ip, headers, raw }) =>
        verifyCode(context, {
          ...body,
          ip,
          client: clientOf(raw.headers["user-agent"]),
          idempotencyKey: headers["idempotency-key"],
        }),
    );

    router.post(
      "/auth/refresh",
      {
        schema: {
          summary: "Renew a session",
          body: refreshRequestSchema,
          response: { 200: tokensSchema },
        },
      },
      ({ body, headers }) =>
        refreshSession(
          context,
          body.refreshToken,
          clientOf(headers["user-agent"]),
        ),
    );

    router.post(
      "/auth/sign-out",
      {
        schema: {
          summary: "End a session",
          body: signOutRequestSchema,
          response: { 204: noContent },
        },
      },
      async ({ body }, reply) => {
        await signOut(context, body);
        reply.code(204);
      },
    );
  },

  bidder(router, context) {
    router.get(
      "/me/sessions",
      {
        schema: {
          summary: "The signed-in devices",
          response: {
            200: z.object({ sessions: z.array(signedInDeviceSchema) }),
          },
        },
      },
      async ({ bidder }) => ({ sessions: await listDevices(context, bidder) }),
    );

    router.delete(
      "/me/sessions/:id",
      {
        schema: {
          summary: "Sign one device out",
          params: idParams,
          response: { 204: noContent },
        },
      },
      async ({ bidder, params }, reply) => {
        await signOutDevice(context, bidder, params.id);
        reply.code(204);
      },
    );
  },
};
