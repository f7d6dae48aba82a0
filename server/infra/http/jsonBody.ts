import { invalidField } from "../errors";
import type { Router } from "./routes";

// Fatal, so that text in another encoding is refused instead of stored with its letters lost.
const utf8 = new TextDecoder("utf-8", { fatal: true });

export function parseJson(bytes: Uint8Array): unknown {
  return JSON.parse(utf8.decode(bytes));
}

export function acceptJsonBodies(router: Router): void {
  router.removeAllContentTypeParsers();
  router.addContentTypeParser<Buffer>(
    "application/json",
    { parseAs: "buffer" },
    (_request, body, done) => {
      let parsed: unknown;
      try {
        parsed = body.length === 0 ? undefined : parseJson(body);
      } catch {
        return done(invalidField("body", "Must be JSON in UTF-8"));
      }
      done(null, parsed);
    },
  );
}
