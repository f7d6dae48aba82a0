import { ApiError } from "../infra/errors";
import { describeRefusal, oneLine, printJson, printProblem } from "./terminal";

/** Sends each record and names those refused, going on with the rest. Prints a list for a list. */
export async function sendEach<Input>(
  input: Input | Input[],
  nameOf: (record: Input, number: number) => string,
  send: (record: Input) => Promise<unknown>,
): Promise<void> {
  const answers: unknown[] = [];
  try {
    for (const [index, record] of (Array.isArray(input)
      ? input
      : [input]
    ).entries()) {
      try {
        answers.push(await send(record));
      } catch (error) {
        if (!(error instanceof ApiError) || error.body.code === "unauthorized")
          throw error;
        printProblem(`${nameOf(record, index + 1)}: ${describeRefusal(error)}`);
      }
    }
  } finally {
    if (answers.length > 0)
      printJson(Array.isArray(input) ? answers : answers[0]);
  }
}

export function recordName(
  kind: string,
  number: number,
  record: unknown,
  titleField: string,
): string {
  const title = (record as Record<string, unknown> | null | undefined)?.[
    titleField
  ];
  return `${kind} ${number}${typeof title === "string" ? ` (${oneLine(title, 60)})` : ""}`;
}
