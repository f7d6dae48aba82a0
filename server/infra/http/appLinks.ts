import type { Routes } from "./routes";

/** The first match counts. The legal texts are public pages, and stay in the browser. */
const PATHS = [{ "/": "/app/legal/*", exclude: true }, { "/": "/app/*" }];

/** Tells iOS which of this server's addresses open the app. */
export const appLinkRoutes: Routes = {
  open(router, { settings: { iosAppId } }) {
    if (!iosAppId) return;
    router.get(
      "/.well-known/apple-app-site-association",
      { schema: { hide: true } },
      () => ({
        applinks: { details: [{ appIDs: [iosAppId], components: PATHS }] },
      }),
    );
  },
};
