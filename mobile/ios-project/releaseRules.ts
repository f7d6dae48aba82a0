/** A module of the bundle. Its path has forward slashes. */
export interface Source {
  path: string;
  text: string;
}

const TRACKER =
  /analytics|telemetry|crashlytics|firebase|sentry|bugsnag|rollbar|raygun|instabug|embrace-io|datadog|newrelic|appcenter|amplitude|mixpanel|posthog|aptabase|countly|matomo|logrocket|fullstory|smartlook|uxcam|appsflyer|onesignal|admob|applovin|fbsdk|fbads|mobile-ads|advertising|tracking-transparency|^@segment\/|^react-native-(adjust|branch|idfa)|^expo-(insights|observe|app-metrics|updates)$/;

/** The server's job queue imports it. It is an interface, idle without an SDK, and those are refused. */
const IDLE = "@opentelemetry/api";

const NOT_FOR_RELEASE =
  /^\/?(server|e2e|bench)\/|\/(stand-in|testing|__tests__|__mocks__)\/|\.test\.|node_modules\/(jest|vitest|@testing-library|react-test-renderer|fast-check)/;

const FORBIDDEN_TEXT = /\/stand-in\/|exp\.host\/--\/api|u\.expo\.dev/;

/** Missing from Hermes or from React Native's globals. Syntax is checked by compiling. */
const NOT_IN_HERMES =
  /\.(toSorted|throwIfAborted)\(|\b(Object|Map)\.groupBy\b|\bArray\.fromAsync\b|\bIntl\.(PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|Segmenter|Locale|DurationFormat)\b|\bTemporal\.[A-Z]|\bcrypto\.(randomUUID|subtle|getRandomValues)\b/g;

/** Uses that were read, and cannot run on a phone. */
const HARMLESS: [path: RegExp, use: string][] = [
  // Only between retries, which the client turns off.
  [/\/ky\/distribution\/utils\/delay\.js$/, ".throwIfAborted("],
  // Behind a check that it exists.
  [/\/react-hook-form\//, "crypto.randomUUID"],
];

const COMMENT = /^\s*(\/\/|\/?\*).*$/gm;

/** Analytics, advertising and crash reporting among the lock file's `packages`. */
export function trackersIn(installPaths: string[]): string[] {
  return installPaths
    .map((path) => path.split("node_modules/").at(-1) ?? "")
    .filter((name) => TRACKER.test(name) && name !== IDLE);
}

/** One sentence for each thing that must not be in a release. */
export function faultsIn({ path, text }: Source): string[] {
  const code = text.replace(COMMENT, "");
  const faults = [...new Set(code.match(NOT_IN_HERMES))]
    .filter(
      (use) => !HARMLESS.some(([at, known]) => at.test(path) && use === known),
    )
    .map((use) => `${path} uses ${use}, which a phone lacks`);
  if (NOT_FOR_RELEASE.test(path)) {
    faults.push(`${path} is server, stand-in or test code`);
  }
  const address = FORBIDDEN_TEXT.exec(code)?.[0];
  if (address) faults.push(`${path} names ${address}`);
  return faults;
}
