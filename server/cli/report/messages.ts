import type { CitationRemark, QuoteProblem } from "@bidcheck/contract";
import type * as z from "zod";
import type { ApiError } from "../../infra/errors";
import type {
  correctionAnswerSchema,
  UnverifiedQuote,
} from "../../provider-api/schemas";
import { oneLine } from "../terminal";
import type { Problem } from "./draft";

const QUOTE_PROBLEMS: Record<
  QuoteProblem["reason"],
  [field: string, message: string]
> = {
  unknown_document: [
    "documentName",
    "matches none of the check's files, which `bidcheck show` lists",
  ],
  ambiguous_document: [
    "documentName",
    "several files have this name, so add the document's id from `bidcheck show`",
  ],
  page_missing: ["page", "a quote from a PDF needs its page"],
  page_out_of_range: ["page", "lies past the end of the document"],
  wrong_page: ["page", "the quote is not on this page"],
  not_found: ["quote", "is nowhere in the document"],
  no_page_to_mark: [
    "area",
    "needs the page of a PDF or a picture that is on the check",
  ],
};

const UNVERIFIED: Record<UnverifiedQuote["reason"], string> = {
  marked_unverified: "it is marked as unverified",
  no_document: "the check has no such file",
  file_removed: "its file was removed",
  locked: "its file has a password",
  damaged: "its file is damaged",
  dynamic_form: "its file is a dynamic form, which cannot be read",
  page_missing: "it names no page",
  carried_over: "it was unverified before, and has not changed",
  no_longer_found:
    "it was checked again, and is not among the words that the document shows",
  incomplete: "it cuts a compound in half, or parts a tick box from its label",
  not_recognised:
    "character recognition did not find it, so compare it with the page yourself",
};

const UNREADABLE_PAGE =
  "reading this scan keeps failing. Try again later, or mark the findings on this page as unverified";

function pathTo(
  index: number,
  reference: number | null,
  field: string,
): Problem["path"] {
  const within = reference === null ? [] : ["references", reference];
  return ["findings", index, ...within, field];
}

function suggestion({ closest }: CitationRemark): string {
  if (!closest) return "";
  const where = closest.page === null ? "" : `, on page ${closest.page},`;
  return `. The closest text${where} is: ${oneLine(closest.text)}`;
}

export function unverifiedNote(quote: UnverifiedQuote): Problem {
  const { index, reference, reason } = quote;
  return {
    path: pathTo(index, reference, "quote"),
    message: `Not verified: ${UNVERIFIED[reason] ?? reason}${suggestion(quote)}`,
  };
}

/** The findings that a refusal names. `indexes` are the places in the file of those that were sent. */
export function refusedFindings(
  { body }: ApiError,
  indexes: number[],
): Problem[] {
  const inFile = (index: number): number => indexes[index] ?? index;
  const [, index, field] =
    /^findings\.(\d+)\.(\w+)$/.exec(body.field ?? "") ?? [];
  if (field)
    return [
      {
        path: pathTo(inFile(Number(index)), null, field),
        message: body.progress
          ? UNREADABLE_PAGE
          : body.message.replace(`${body.field}: `, ""),
      },
    ];
  return (body.problems ?? []).map((problem) => {
    const { index, reference, reason, foundOnPages } = problem;
    const [field, message] = QUOTE_PROBLEMS[reason];
    const elsewhere =
      foundOnPages.length > 0
        ? `; found on page ${foundOnPages.join(", ")}`
        : "";
    return {
      path: pathTo(inFile(index), reference, field),
      message: message + elsewhere + suggestion(problem),
    };
  });
}

export type Changes = z.infer<typeof correctionAnswerSchema>["changes"];

export function describeChanges(changes: Changes): string[] {
  const lines = Object.entries({
    New: changes.added,
    Changed: changes.changed,
    "Tick cleared": changes.ticksCleared,
    Withdrawn: changes.withdrawn,
  });
  return lines
    .filter(([, numbers]) => numbers.length > 0)
    .map(([name, numbers]) => `${name}: number ${numbers.join(", ")}`);
}
