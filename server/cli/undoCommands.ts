// The commands that cannot be taken back. At a terminal each asks first.
import { createInterface } from "node:readline";
import type { DeletionReceipt } from "@bidcheck/contract";
import type { ProviderCheck } from "@bidcheck/contract/desk/checks";
import type { FileRemoval } from "@bidcheck/contract/desk/fileRemoval";
import type { Command } from "commander";
import { OperatorError } from "../infra/errors";
import { checkLine, erasureLine } from "./answerLines";
import { asId, checkCommand, connect, reachCheck } from "./connection";
import { JSON_OPTION, oneLine, printAnswer, printText } from "./terminal";

interface Options {
  yes?: boolean;
  json?: boolean;
}

const YES_OPTION = ["-y, --yes", "do not ask first at a terminal"] as const;

async function confirm(
  { yes }: Options,
  question: () => Promise<string>,
): Promise<void> {
  const { stdin, stdout } = process;
  if (yes || !stdin.isTTY || !stdout.isTTY) return;
  printText(await question());
  stdout.write("This cannot be undone. Go on? [y/N] ");
  const lines = createInterface({ input: stdin });
  const { value = "" } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (!/^y(es)?$/i.test(value.trim()))
    throw new OperatorError("Nothing was changed.");
}

function orderInWords({ orderRef, tenderTitle, email }: ProviderCheck): string {
  return oneLine(
    `${orderRef} (${oneLine(tenderTitle, 60)})${email ? ` of ${email}` : ""}`,
  );
}

function removalInWords({ citedBy, openedByBidder }: FileRemoval): string {
  return [
    citedBy.length > 0
      ? `These findings lose its name and quotes: ${citedBy.join(", ")}. Read their titles and recommendations for what else tells of it.`
      : "No published finding cites it.",
    openedByBidder
      ? "The bidder has opened it, or their app has fetched it."
      : "The bidder is not known to have opened it.",
  ].join("\n");
}

async function remove(id: string, options: Options): Promise<void> {
  const send = (query = ""): Promise<FileRemoval> =>
    connect().json("DELETE", `/documents/${id}${query}`);
  const named = ({ fileName, orderRef }: FileRemoval): string =>
    orderRef ? oneLine(`"${fileName}" from ${orderRef}`) : "it again";
  await confirm(options, async () => {
    const planned = await send("?dryRun=true");
    return `Remove ${named(planned)}.\n${removalInWords(planned)}`;
  });
  const done = await send();
  await printAnswer(
    done,
    () => `Removed.\n${removalInWords(done)}`,
    options.json,
  );
}

async function erase(typed: string, options: Options): Promise<void> {
  const { client, path } = await reachCheck(typed);
  await confirm(options, async () => {
    const check = await client.json<ProviderCheck>("GET", path);
    return `Erase ${orderInWords(check)}, with its files and report.`;
  });
  const receipt = await client.json<DeletionReceipt>("DELETE", path);
  await printAnswer(receipt, erasureLine, options.json);
}

async function refund(typed: string, options: Options): Promise<void> {
  const { client, path } = await reachCheck(typed);
  await confirm(options, async () => {
    const check = await client.json<ProviderCheck>("GET", path);
    return `Refund ${orderInWords(check)}${check.report ? ", and withdraw its report" : ""}.`;
  });
  const refunded = await client.json<ProviderCheck>("POST", `${path}/refund`);
  await printAnswer(refunded, checkLine, options.json);
}

export function addUndoCommands(program: Command): void {
  checkCommand(program, "refund", "refund the order and withdraw its report")
    .option(...YES_OPTION)
    .option(...JSON_OPTION)
    .action(refund);
  program
    .command("remove")
    .description("take a file away, with its name and quotes")
    .argument("<document>", "the file's id, from `show`", asId)
    .option(...YES_OPTION)
    .option(...JSON_OPTION)
    .action(remove);
  checkCommand(program, "erase", "delete a check for a customer who asks")
    .option(...YES_OPTION)
    .option(...JSON_OPTION)
    .action(erase);
}
