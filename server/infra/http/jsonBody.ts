import { invalidField } from "../errors";
import type { Router } from "./routes";

// Fatal, so that text in another encoding is refused instead of stored with its letters lost.
const utf8 = new TextDecoder("utf-8", { fatal: true });

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const COMMA = 0x2c;
const OPEN_LIST = 0x5b;
const OPEN_OBJECT = 0x7b;

/** Parsing and checking take time by the value, and a few megabytes can hold millions. */
function holdsTooManyValues(json: Uint8Array, most: number): boolean {
  let values = 0;
  let inText = false;
  for (let at = 0; at < json.length && values <= most; at++) {
    const byte = json[at];
    if (byte === QUOTE) inText = !inText;
    else if (byte === BACKSLASH) at++;
    else if (
      !inText &&
      (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT)
    )
      values++;
  }
  return values > most;
}

/** `advice` ends the refusal of a body with more than `maxValues`. */
export function acceptJsonBodies(
  router: Router,
  { maxValues, advice }: { maxValues: number; advice: string },
): void {
  router.removeAllContentTypeParsers();
  router.addContentTypeParser<Buffer>(
    "application/json",
    { parseAs: "buffer" },
    (_request, body, done) => {
      if (holdsTooManyValues(body, maxValues))
        return done(
          invalidField(
            "body",
            `Holds more than ${maxValues} values. ${advice}`,
          ),
        );
      let parsed: unknown;
      try {
        parsed = body.length === 0 ? undefined : JSON.parse(utf8.decode(body));
      } catch {
        return done(invalidField("body", "Must be JSON in UTF-8"));
      }
      done(null, parsed);
    },
  );
}
