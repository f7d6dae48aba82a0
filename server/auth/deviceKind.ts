import type { SessionClient } from "@bidcheck/contract";
import Bowser from "bowser";

export interface DeviceKind {
  client: SessionClient;
  browser: string | null;
  system: string | null;
}

// Only these words are ever stored: of a browser that it does not know, Bowser gives the header's own text.
const BROWSERS =
  /\b(Brave|Chrome|Chromium|DuckDuckGo|Edge|Firefox|Opera|Safari|Samsung Internet|Vivaldi)\b/;
const SYSTEMS = /\b(Android|Chrome OS|iOS|Linux|macOS|Windows)\b/;

/** A longer header would only cost time. */
const LONGEST_NAME = 400;

export function deviceKindOf(userAgent = ""): DeviceKind {
  // Every browser's name starts so, and the iPhone app's does not.
  if (!userAgent.startsWith("Mozilla/"))
    return { client: "app", browser: null, system: null };
  const parser = Bowser.getParser(userAgent.slice(0, LONGEST_NAME), true);
  return {
    client: "web",
    browser: BROWSERS.exec(parser.getBrowserName())?.[0] ?? null,
    system: SYSTEMS.exec(parser.getOSName())?.[0] ?? null,
  };
}
