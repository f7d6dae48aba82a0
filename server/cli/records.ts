import { ApiError } from "../infra/errors";
import {
  describeRefusal,
  oneLine,
  printAnswer,
  printProblem,
} from "./terminal";

interface Sending<Input, Answer> {
  nameOf(record: Input, number: number): string;
  send(record: Input): Promise<Answer>;
  lineOf(answer: Answer): string;
  json?: boolean;
}

/** Sends each record and names those refused, going on with the rest. Prints a list for a list. */
export async function sendEach<Input, Answer>(
  input: Input | Input[],
  { nameOf, send, lineOf, json }: Sending<Input, Answer>,
): Promise<void> {
  const answers: Answer[] = [];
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
      await printAnswer(
        Array.isArray(input) ? answers : answers[0],
        () => answers.map(lineOf).join("\n"),
        json,
      );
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
