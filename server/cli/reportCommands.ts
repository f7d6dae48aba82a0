import { basename } from "node:path";
import { type Command, Option } from "commander";
import { OperatorError } from "../infra/errors";
import { checkCommand, connect, findOrder, reachCheck } from "./connection";
import { CORRECTION_HELP, REPORT_HELP } from "./examples";
import { openFile } from "./files";
import type { SendOptions } from "./report/send";
import { JSON_OPTION, printAnswer } from "./terminal";

async function replacePdf(
  typed: string,
  path: string,
  { json }: { json?: boolean },
): Promise<void> {
  const client = connect();
  const { order, id } = await findOrder(client, typed);
  if (order && !order.report)
    throw new OperatorError("This order has no report.");
  await printAnswer(
    await client.upload(
      "PUT",
      `/reports/${order?.report?.id ?? id}/pdf`,
      await openFile(path),
      basename(path),
    ),
    () => "The bidder now gets this PDF, until a correction.",
    json,
  );
}

// The readers and writers load only for these, so that the other commands start quickly.
export function addReportCommands(program: Command): void {
  const sending = (name: "publish" | "correct", description: string): Command =>
    checkCommand(program, name, description)
      .argument("<file>", "the findings, as XLSX, CSV or JSON")
      .option("--summary <text>", "your overall word, which opens the report")
      .option("--dry-run", "only check")
      .addOption(
        new Option(
          "--pdf <path>",
          "only check, and save the draft PDF",
        ).implies({ dryRun: true }),
      )
      .option(...JSON_OPTION)
      .action(async (check: string, file: string, options: SendOptions) =>
        (await import("./report/send"))[name](
          await reachCheck(check),
          file,
          options,
        ),
      );

  checkCommand(
    program,
    "report",
    "save the report, or an empty template, to edit",
  )
    .argument("<path>", "a new file ending in .xlsx, .csv or .json")
    .action(async (check: string, path: string) =>
      (await import("./report/save")).saveReport(await reachCheck(check), path),
    );

  sending("publish", "check the quotes and publish the report").addHelpText(
    "after",
    REPORT_HELP,
  );

  sending("correct", "replace a published report with a new revision")
    .option("--note <text>", "tell the bidder what was corrected")
    .addHelpText("after", CORRECTION_HELP);

  program
    .command("replace-pdf")
    .description("replace a report's generated PDF with your own")
    .argument("<report>", "the order reference, or the report's id")
    .argument("<file.pdf>")
    .option(...JSON_OPTION)
    .action(replacePdf);
}
