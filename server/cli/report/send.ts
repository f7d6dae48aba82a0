import type { Check, Report } from "@bidcheck/contract";
import { ApiError, OperatorError } from "../../infra/errors";
import {
  newReportSchema,
  reportCorrectionSchema,
  type UnverifiedQuote,
} from "../../provider-api/schemas";
import { carryingOn } from "../../provider-client/carryingOn";
import type { CheckCall } from "../connection";
import { requireNewPath, saveNewFile } from "../files";
import { describeRefusal, oneLine, printAnswer, printNote } from "../terminal";
import {
  type Numbered,
  numberProblems,
  restoreWhatSheetsLose,
} from "./continuing";
import { type Draft, fieldProblems, type Problem } from "./draft";
import {
  type Changes,
  describeChanges,
  refusedFindings,
  unverifiedNote,
} from "./messages";
import { readDraft } from "./read";

export interface SendOptions {
  dryRun?: boolean;
  pdf?: string;
  json?: boolean;
  note?: string;
  summary?: string;
}

/** Of publishing, correcting or a dry run. */
interface Answer {
  revision?: number;
  unverified: UnverifiedQuote[];
  changes?: Changes;
  pdfDropped?: boolean;
  draftPdf?: string;
}

const NEW_SHEET =
  "Save the current report with `bidcheck report`, and make your changes there.";

const indexOf = ({ path: [, index] }: Problem): number =>
  typeof index === "number" ? index : -1;

function refusal(
  draft: Draft,
  problems: Problem[],
  ...more: string[]
): OperatorError {
  const lines = problems
    .toSorted((a, b) => indexOf(a) - indexOf(b))
    .map(draft.describe);
  return new OperatorError(
    [...lines, ...more, "Nothing was changed."].join("\n"),
  );
}

/** Findings with a faulty field are left out of a dry run, which finds what is wrong with the others' quotes. */
async function send(
  { client, path }: CheckCall,
  method: "POST" | "PUT",
  draft: Draft,
  problems: Problem[],
  options: SendOptions,
): Promise<Answer> {
  const faulty = new Set(problems.map(indexOf));
  if (faulty.has(-1)) throw refusal(draft, problems);
  const all = draft.body.findings;
  const indexes = [...all.keys()].filter((index) => !faulty.has(index));
  const body = { ...draft.body, findings: indexes.map((index) => all[index]) };
  const sound = problems.length === 0;
  const query = `dryRun=${Boolean(options.dryRun) || !sound}${options.pdf && sound ? "&pdf=true" : ""}`;

  const answer = await carryingOn(
    () => client.json<Answer>(method, `${path}/report?${query}`, body),
    ({ pagesRead, pagesToRead }) =>
      printNote(`Reading scans: ${pagesRead} of ${pagesToRead} pages`),
  ).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    const named = refusedFindings(error, indexes);
    if (named.length > 0) throw refusal(draft, [...problems, ...named]);
    const advice = error.body.code === "stale_revision" ? [NEW_SHEET] : [];
    throw new OperatorError(
      [...problems.map(draft.describe), describeRefusal(error), ...advice].join(
        "\n",
      ),
    );
  });
  if (!sound) throw refusal(draft, problems);
  return answer;
}

async function tell(
  draft: Draft,
  { draftPdf, ...answer }: Answer,
  options: SendOptions,
): Promise<void> {
  const { unverified, changes, revision } = answer;
  for (const quote of unverified)
    printNote(draft.describe(unverifiedNote(quote)));
  if (answer.pdfDropped)
    printNote(
      "A correction drops your own PDF. Send a new one with `bidcheck replace-pdf` afterwards.",
    );
  if (options.pdf && draftPdf)
    await saveNewFile(options.pdf, Buffer.from(draftPdf, "base64"));

  const counts = `Findings: ${draft.body.findings.length}. Unverified quotes: ${unverified.length}.`;
  const outcome = changes
    ? `The report is at revision ${revision}.`
    : "Published.";
  const lines = [
    `${options.dryRun ? "Checked, and not sent to the bidder." : outcome} ${counts}`,
    ...(changes ? describeChanges(changes) : []),
    ...(options.pdf ? [`The draft is in ${oneLine(options.pdf)}.`] : []),
  ];
  await printAnswer(answer, () => lines.join("\n"), options.json);
}

/** One bidder's sheet must never become another's report. */
async function openDraft(
  { client, path }: CheckCall,
  file: string,
  correcting: boolean,
  { pdf, summary }: SendOptions,
): Promise<Draft> {
  if (pdf) requireNewPath(pdf);
  const draft = await readDraft(file, correcting);
  if (summary !== undefined) draft.body.summary = summary;
  if (!draft.sheet?.orderRefs.length) return draft;
  const { orderRef } = await client.json<Check>("GET", path);
  // Excel saves the "0042" of a CSV as 42.
  const plain = (text: string): string => text.replace(/^0+/, "");
  const other = draft.sheet.orderRefs.find(
    (named) => plain(named) !== plain(orderRef),
  );
  if (other)
    throw new OperatorError(
      oneLine(`${file} is the sheet of order ${other}, not of ${orderRef}.`),
    );
  return draft;
}

export async function publish(
  call: CheckCall,
  file: string,
  options: SendOptions,
): Promise<void> {
  const draft = await openDraft(call, file, false, options);
  if (draft.sheet && draft.body.findings.length === 0)
    throw new OperatorError(`${file} has no findings under its header.`);
  const problems = [
    ...(draft.sheet?.problems ?? []),
    ...fieldProblems(newReportSchema, draft.body),
  ];
  await tell(
    draft,
    await send(call, "POST", draft, problems, options),
    options,
  );
}

export async function correct(
  call: CheckCall,
  file: string,
  options: SendOptions,
): Promise<void> {
  const draft = await openDraft(call, file, true, options);
  const { body, sheet } = draft;
  const findings = body.findings as Numbered[];
  const current = await call.client.json<Report>("GET", `${call.path}/report`);
  const isCurrent = body.revision === current.revision;
  if (sheet && !body.revision)
    throw new OperatorError(`${file} names no revision. ${NEW_SHEET}`);
  if (
    sheet &&
    isCurrent &&
    current.findings.length > 0 &&
    !findings.some((finding) => finding?.number)
  )
    throw new OperatorError(
      `${file} has no finding numbers, so it would withdraw every finding and its tick. ${NEW_SHEET}`,
    );

  if (sheet) restoreWhatSheetsLose(findings, current);
  if (options.note !== undefined) body.note = options.note;
  const problems = [
    ...(sheet?.problems ?? []),
    ...fieldProblems(reportCorrectionSchema, body),
    ...(isCurrent ? numberProblems(findings, current) : []),
  ];
  await tell(draft, await send(call, "PUT", draft, problems, options), options);
}
