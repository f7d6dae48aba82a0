import type { Page, Route } from "playwright-core";
import { isApi } from "./page";

/** Trouble after which the server has made the change, and the app has not heard so. */
export const LOST_ANSWERS = [
  "reply lost",
  "504 after commit",
  "503 after commit",
] as const;

type Kind = (typeof LOST_ANSWERS)[number] | "request lost" | "slow answer";

/** Moving the server's clock by this much makes it refuse a change that is still on its way. */
export const OUTWAIT_MS = 20_000;

/**
 * Strikes the next call that matches `call`, like "DELETE /me" or /^PUT .*tick$/. A slow answer is
 * done at once and answered on `release()`. With `staysDown`, no later call gets through until then.
 */
export async function trouble(
  page: Page,
  kind: Kind,
  call: string | RegExp,
  { staysDown = false } = {},
) {
  let strike: () => void;
  let release: () => void;
  let down = staysDown;
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  const state = {
    /** Resolves once the trouble has happened. */
    struck: new Promise<void>((resolve) => {
      strike = resolve;
    }),
    /** How many matching calls the app has made. */
    sent: 0,
    release() {
      down = false;
      release();
    },
  };

  async function suffer(route: Route) {
    const response = kind === "request lost" ? undefined : await route.fetch();
    strike();
    if (kind === "slow answer") {
      await released;
      return route.fulfill({ response });
    }
    if (kind === "504 after commit") {
      return route.fulfill({ status: 504, body: "<h1>Gateway Time-out</h1>" });
    }
    if (kind !== "503 after commit") return route.abort("connectionreset");
    return route.fulfill({
      status: 503,
      headers: { "x-server-time": response.headers()["x-server-time"] },
      json: { code: "unavailable", message: "" },
    });
  }

  await page.context().route(isApi, (route) => {
    const request = route.request();
    const line = `${request.method()} ${new URL(request.url()).pathname}`;
    const matches = typeof call === "string" ? line === call : call.test(line);
    if (matches && ++state.sent === 1) return suffer(route);
    if (down && state.sent) return route.abort("internetdisconnected");
    return route.fallback();
  });
  return state;
}
