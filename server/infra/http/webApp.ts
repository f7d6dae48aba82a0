import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import { ApiError, notFound } from "../errors";
import type { Router } from "./routes";

const PACKAGE = fileURLToPath(new URL("../../..", import.meta.url));

/** The bidder's app and the reviewer's desk. A file with a hash in its name never changes. */
const WEB_APPS = [
  {
    base: "/app",
    root: join(PACKAGE, "mobile/dist/web"),
    hashed: /[.-][0-9a-f]{32}[.@]/,
  },
  { base: "/desk", root: join(PACKAGE, "desk/dist"), hashed: /^assets\// },
];

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", "blob:", "data:"],
  connectSrc: ["'self'", "blob:"],
  frameSrc: ["blob:"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export async function serveWebApp(router: Router): Promise<void> {
  await router.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // The proxy that ends TLS decides this, for the operator's whole domain.
    strictTransportSecurity: false,
  });
  await router.register(staticFiles, {
    serve: false,
    cacheControl: false,
    // The build leaves a Brotli copy beside each file that gains from one.
    preCompressed: true,
  });

  const unlisted = { schema: { hide: true } };
  router.get("/", unlisted, (_request, reply) => reply.redirect("/app/"));
  for (const { base, root, hashed } of WEB_APPS) {
    router.get(base, unlisted, (_request, reply) => reply.redirect(`${base}/`));
    router.get<{ Params: { "*": string } }>(
      `${base}/*`,
      unlisted,
      (request, reply) => {
        const path = request.params["*"];
        if (!existsSync(join(root, "index.html"))) {
          throw new ApiError(
            "not_found",
            "The web app is not built. Run: npm run build",
          );
        }
        if (path.includes("\0")) throw notFound();
        // A screen's address has no file behind it, and must survive a reload.
        const file = /\.\w+$/.test(path) ? path : "index.html";
        return reply
          .header(
            "cache-control",
            hashed.test(file)
              ? "public, max-age=31536000, immutable"
              : "no-cache",
          )
          .sendFile(file, root);
      },
    );
  }
}
