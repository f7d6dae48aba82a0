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

/** For users' text inside a line of ours, where a line break could pass for our next line. */
export function oneLine(
  text: string,
  longest = Number.POSITIVE_INFINITY,
): string {
  const signs = [...text.normalize().replace(/\s+/g, " ").trim()];
  return asText(
    signs.length > longest
      ? `${signs.slice(0, longest - 1).join("")}…`
      : signs.join(""),
  );
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function table(rows: string[][]): string {
  const lines = rows.map((row) => row.map((cell) => oneLine(cell)));
  const widths = (lines[0] ?? []).map((_, column) =>
    lines.reduce((most, line) => Math.max(most, line[column]?.length ?? 0), 0),
  );
  return lines
    .map((line) =>
      line
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join("  ")
        .trimEnd(),
    )
    .join("\n");
}

export function printText(text: string): void {
  console.log(asText(text));
}

export function printJson(value: unknown): void {
  printText(JSON.stringify(value, null, 2));
}

export const JSON_OPTION = ["--json", "print JSON also at a terminal"] as const;

/** A person at a terminal gets the summary, and a program the JSON. */
export async function printAnswer<Answer>(
  answer: Answer,
  summary: (answer: Answer) => string | Promise<string>,
  json = false,
): Promise<void> {
  if (process.stdout.isTTY && !json) printText(await summary(answer));
  else printJson(answer);
}

/** Beside the answer, so that a program which reads that is not disturbed. */
export function printNote(message: string): void {
  console.error(asText(message));
}

export function printProblem(message: string): void {
  printNote(message);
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
