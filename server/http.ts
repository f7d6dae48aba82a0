import { constants as zlib } from "node:zlib";
import {
  errorBodySchema,
  MAX_JSON_BYTES,
  SERVER_TIME_HEADER,
  serviceSchema,
} from "@bidcheck/contract";
import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import { sql } from "drizzle-orm";
import Fastify from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import * as z from "zod";
import { accountRoutes } from "./account/routes";
import { bidderGuard, providerGuard } from "./auth/guards";
import { authRoutes } from "./auth/routes";
import { staffRoutes } from "./auth/staffRoutes";
import { orderRoutes } from "./check-routes/routes";
import { teamRoutes } from "./check-routes/teamRoutes";
import { contentRoutes } from "./contents/routes";
import { officeTextRoutes } from "./documents/officeText";
import { documentRoutes } from "./documents/routes";
import { draftRoutes } from "./drafts/routes";
import type { Context } from "./infra/context";
import { notFound } from "./infra/errors";
import { assertInTime } from "./infra/http/actBefore";
import { appLinkRoutes } from "./infra/http/appLinks";
import { createErrorHandler } from "./infra/http/errorHandler";
import { acceptJsonBodies } from "./infra/http/jsonBody";
import { answering, type Router, type Routes } from "./infra/http/routes";
import { serveWebApp } from "./infra/http/webApp";
import { proxyTest } from "./infra/network";
import { MINUTE_MS } from "./infra/time";
import { VERSION } from "./infra/version";
import { notificationRoutes } from "./notifications/routes";
import { reportRoutes } from "./reports/routes";

const serviceRoutes: Routes = {
  open(router, { db, settings, push }) {
    router.get(
      "/health",
      answering(
        z.object({ ready: z.boolean() }),
        "200 while the database answers",
      ),
      async () => {
        await db.execute(sql`select 1`);
        return { ready: true };
      },
    );
    router.get(
      "/service",
      answering(serviceSchema, "Facts about this installation"),
      () => ({
        version: VERSION,
        storageCountry: settings.storageCountry ?? null,
        providerName: settings.providerName ?? null,
        supportEmail: settings.supportEmail ?? null,
        push: push ? ("apns" as const) : ("local" as const),
      }),
    );
    router.get("/openapi.json", { schema: { hide: true } }, () =>
      router.swagger(),
    );
  },
};

const FEATURES = [
  serviceRoutes,
  appLinkRoutes,
  authRoutes,
  staffRoutes,
  accountRoutes,
  orderRoutes,
  teamRoutes,
  documentRoutes,
  contentRoutes,
  officeTextRoutes,
  reportRoutes,
  draftRoutes,
  notificationRoutes,
];

function mountFeatures(root: Router, context: Context): void {
  const guards = {
    open: null,
    bidder: bidderGuard(context),
    provider: providerGuard(context),
  };
  for (const audience of ["open", "bidder", "provider"] as const) {
    const guard = guards[audience];
    root.register(
      async (router: Router) => {
        // Before the body is read, so that a stranger's upload costs nothing.
        if (guard)
          router.addHook("onRequest", async (request) => {
            request.recheckSession = await guard(request);
          });
        router.addHook("onRoute", (route) => {
          route.schema = {
            tags: [audience],
            security: guard ? [{ [audience]: [] }] : [],
            ...route.schema,
            response: {
              ...(route.schema?.response as object),
              "4xx": errorBodySchema,
              "5xx": errorBodySchema,
            },
          };
        });
        for (const feature of FEATURES) feature[audience]?.(router, context);
      },
      { prefix: audience === "provider" ? "/provider" : "" },
    );
  }
}

export async function buildRouter(
  context: Context,
  extend?: (router: Router) => void,
): Promise<Router> {
  const handleError = createErrorHandler(context.log);
  const router = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    // Long enough for 25 MB on a poor signal.
    requestTimeout: 30 * MINUTE_MS,
    trustProxy: proxyTest(context.settings.trustProxy),
    // A call that arrives on an open connection during shutdown is still answered.
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  router.setValidatorCompiler(validatorCompiler);
  router.setSerializerCompiler(serializerCompiler);
  router.setErrorHandler(handleError);
  router.setNotFoundHandler(() => {
    throw notFound();
  });
  for (const name of ["actor", "bidder", "recheckSession"])
    router.decorateRequest(name);
  router.addHook("onRequest", (_request, reply, done) => {
    reply.headers({
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
      [SERVER_TIME_HEADER]: context.now().getTime(),
    });
    done();
  });
  router.addHook("preHandler", (request, _reply, done) => {
    assertInTime(request, context.now());
    done();
  });
  acceptJsonBodies(router);

  await router.register(multipart, { throwFileSizeLimit: false });
  await router.register(compress, {
    globalDecompression: false,
    encodings: ["br", "gzip"],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 2 } },
    threshold: 4096,
  });
  const bearer = { type: "http", scheme: "bearer" } as const;
  await router.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Bid Checker", version: VERSION },
      components: { securitySchemes: { bidder: bearer, provider: bearer } },
    },
    transform: jsonSchemaTransform,
  });
  extend?.(router);
  mountFeatures(router, context);
  router.register(serveWebApp);
  return router;
}
