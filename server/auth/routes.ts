import {
  CODE_LIFETIME_MINUTES,
  codeRequestSchema,
  refreshRequestSchema,
  tokensSchema,
  verifyRequestSchema,
} from "@bidcheck/contract";
import * as z from "zod";
import { noContent, type Routes } from "../infra/http/routes";
import { sendCode } from "./codes";
import { endSession, refreshSession } from "./sessions";
import { verifyCode } from "./verify";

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
      async ({ body, ip }) => {
        await sendCode(context, body.email, ip);
        return { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };
      },
    );

    router.post(
      "/auth/verify",
      {
        schema: {
          summary: "Exchange a code for a session",
          body: verifyRequestSchema,
          response: { 200: tokensSchema },
        },
      },
      ({ body, ip }) => verifyCode(context, body.email, body.code, ip),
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
      ({ body }) => refreshSession(context, body.refreshToken),
    );

    router.post(
      "/auth/sign-out",
      {
        schema: {
          summary: "End a session",
          body: refreshRequestSchema,
          response: { 204: noContent },
        },
      },
      async ({ body }, reply) => {
        await endSession(context, body.refreshToken);
        reply.code(204);
      },
    );
  },
};
