import type { QuoteProblem } from "@bidcheck/contract";
import { ApiError } from "../infra/errors";
import { describeRefusal, printJson, printProblem } from "./terminal";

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
  return `${kind} ${number}${typeof title === "string" ? ` (${title.slice(0, 60)})` : ""}`;
}

const QUOTE_PROBLEMS: Record<QuoteProblem["reason"], string> = {
  unknown_document:
    "documentName or documentId: matches none of the check's files",
  ambiguous_document:
    "documentName: several files have this name, so add documentId",
  page_missing: "page: a quote from a PDF needs its page",
  page_out_of_range: "page: lies past the end of the document",
  wrong_page: "page: the quote is not on this page",
  not_found: "quote: is nowhere in the document",
};

/** A refused report, with each finding named as a person counts them. */
export function describeReportRefusal(
  error: ApiError,
  findings: unknown[],
): string {
  const nameOf = (index: number): string =>
    recordName("Finding", index + 1, findings[index], "title");
  const lines = (error.body.problems ?? []).map(
    ({ index, reason, foundOnPages }) => {
      const elsewhere =
        foundOnPages.length > 0
          ? `; found on page ${foundOnPages.join(", ")}`
          : "";
      return `${nameOf(index)}: ${QUOTE_PROBLEMS[reason]}${elsewhere}`;
    },
  );
  const summary = describeRefusal(error).replace(
    /^findings\.(\d+)\.?/,
    (_, index: string) => `${nameOf(Number(index))}: `,
  );
  return [summary, ...lines].join("\n");
}
