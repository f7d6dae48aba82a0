import { MAX_FINDINGS } from "@bidcheck/contract";
import { invalidField } from "../errors";
import type { Router } from "./routes";

// Fatal, so that text in another encoding is refused instead of stored with its letters lost.
const utf8 = new TextDecoder("utf-8", { fatal: true });

/** The largest body is a correction. This is room for every finding to have four references. */
const MAX_VALUES = MAX_FINDINGS * 50;

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const COMMA = 0x2c;
const OPEN_LIST = 0x5b;
const OPEN_OBJECT = 0x7b;

/** Parsing and checking take time by the value, and a few megabytes can hold millions. */
function holdsTooManyValues(json: Uint8Array): boolean {
  let values = 0;
  let inText = false;
  for (let at = 0; at < json.length && values <= MAX_VALUES; at++) {
    const byte = json[at];
    if (byte === QUOTE) inText = !inText;
    else if (byte === BACKSLASH) at++;
    else if (
      !inText &&
      (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT)
    )
      values++;
  }
  return values > MAX_VALUES;
}

async function parseBody(_request: unknown, body: Buffer): Promise<unknown> {
  if (holdsTooManyValues(body))
    throw invalidField(
      "body",
      `Holds more than ${MAX_VALUES} values. A report holds at most ${MAX_FINDINGS} findings`,
    );
  try {
    return body.length === 0 ? undefined : JSON.parse(utf8.decode(body));
  } catch {
    throw invalidField("body", "Must be JSON in UTF-8");
  }
}

export function acceptJsonBodies(router: Router): void {
  router.removeAllContentTypeParsers();
  router.addContentTypeParser(
    "application/json",
    { parseAs: "buffer" },
    parseBody,
  );
}
