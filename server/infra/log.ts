import { type DestinationStream, destination, type Logger, pino } from "pino";

export type { Logger };

/** To standard error, apart from printed mail. */
export function createLogger(
  stream: DestinationStream = destination(2),
): Logger {
  return pino({ base: null, timestamp: pino.stdTimeFunctions.isoTime }, stream);
}

// Never the message: a driver's or parser's message quotes the query's parameters or the input.
function describe(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const {
    name,
    message,
    stack = "",
    cause,
    code,
  } = error as NodeJS.ErrnoException;
  const frames = stack
    .slice(stack.indexOf(message) + message.length)
    .match(/^ {4}at .*/gm);
  return {
    type: name,
    code,
    frames: frames?.map((frame) => frame.trim()),
    cause: cause ? describe(cause) : undefined,
  };
}

export function logError(
  log: Logger,
  what: string,
  error: unknown,
  ids: Record<string, string | undefined> = {},
): void {
  log.error({ ...ids, error: describe(error) }, what);
}
