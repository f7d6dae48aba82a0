import { ApiError, OperatorError } from "../infra/errors";

// Everything a terminal would obey, except the line break.
const CONTROL = /(?!\n)[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** The escapes are JSON's own, so printed JSON stays valid. */
function asText(text: string): string {
  return text.replace(
    CONTROL,
    (sign) => `\\u${sign.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

export function printJson(value: unknown): void {
  console.log(asText(JSON.stringify(value, null, 2)));
}

export function printProblem(message: string): void {
  console.error(asText(message));
  process.exitCode = 1;
}

export function describeRefusal({ body }: ApiError): string {
  return `${body.message} (${body.code})`;
}

/** A fault that the user can mend is one message. Anything else keeps its stack. */
export async function runCommand(
  command: () => Promise<unknown>,
): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (error instanceof ApiError) printProblem(describeRefusal(error));
    else if (error instanceof OperatorError) printProblem(error.message);
    else throw error;
  }
}
