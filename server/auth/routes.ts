import {
  CODE_LIFETIME_MINUTES,
  signedInDeviceSchema,
  tokensSchema,
} from "@bidcheck/contract";
import * as z from "zod";
import { emailField } from "../infra/fields";
import {
  answering,
  idParams,
  noContent,
  type Routes,
} from "../infra/http/routes";
import { askedLanguage } from "../infra/language";
import { sendCode } from "./codes";
import { deviceKindOf } from "./deviceKind";
import { SIGN_IN_RULES } from "./rules";
import { refreshSession } from "./sessions";
import { listDevices, signOutDevice } from "./signedInDevices";
import { signOut } from "./signOut";
import { verifyCode } from "./verify";

const codeRequestSchema = z.object({
  email: emailField,
  as: z.enum(["bidder", "staff"]).default("bidder"),
});

const verifyRequestSchema = codeRequestSchema
  .extend({
    code: z.string().overwrite((typed) => typed.replace(/[\s-]/g, "")),
  })
  .superRefine(({ as, code }, context) => {
    const { codeLength } = SIGN_IN_RULES[as];
    if (code.length !== codeLength || /\D/.test(code))
      context.addIssue({
        code: "custom",
        path: ["code"],
        message: `Must be ${codeLength} digits`,
      });
  });

const refreshRequestSchema = z.object({ refreshToken: z.string() });

const signOutRequestSchema = z
  .object({
    refreshToken: z.string().optional(),
    signOutToken: z.string().optional(),
  })
  .refine((given) => (given.refreshToken ?? given.signOutToken) !== undefined, {
    path: ["refreshToken"],
    error: "Give this or signOutToken",
  });

export const authRoutes: Routes = {
  open(router, context) {
    router.post(
      "/auth/code",
      answering(
        z.object({ expiresInSeconds: z.int() }),
        "Mail a sign-in code",
        { body: codeRequestSchema },
      ),
      async ({ body, ip, headers }) => {
        await sendCode(context, { ...body, ip }, askedLanguage(headers));
        return { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };
      },
    );

    router.post(
      "/auth/verify",
      answering(tokensSchema, "Exchange a code for a session", {
        headers: z.object({
          "idempotency-key": z.string().max(255).optional(),
        }),
        body: verifyRequestSchema,
      }),
      ({ body, ip, headers, raw }) =>
        verifyCode(context, {
          ...body,
          ip,
          headers: raw.headers,
          idempotencyKey: headers["idempotency-key"],
        }),
    );

    router.post(
      "/auth/refresh",
      answering(tokensSchema, "Renew a session", {
        body: refreshRequestSchema,
      }),
      ({ body, headers }) =>
        refreshSession(
          context,
          body.refreshToken,
          deviceKindOf(headers["user-agent"]),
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
      answering(
        z.object({ sessions: z.array(signedInDeviceSchema) }),
        "The signed-in devices",
      ),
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
