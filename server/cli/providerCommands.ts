import { basename } from "node:path";
import {
  type CheckDetail,
  checkStatusSchema,
  type DocumentRequest,
  documentRoleSchema,
  foldText,
  MAX_ATTACHMENT_MB,
  type UploadedDocument,
} from "@bidcheck/contract";
import { Argument, type Command, Option } from "commander";
import { OperatorError } from "../infra/errors";
import type { Deletion, ProviderCheck } from "../provider-api/schemas";
import { checkLine, fileLine } from "./answerLines";
import { checkTable, deletionTable, listTable } from "./checkTables";
import {
  allPages,
  asId,
  type CheckCall,
  checkCommand,
  connect,
  reachCheck,
} from "./connection";
import {
  CONNECTION_HELP,
  ORDER_HELP,
  REQUEST_HELP,
  UPDATE_HELP,
} from "./examples";
import { openFile, readJsonFile, saveNewFile } from "./files";
import { recordName, sendEach } from "./records";
import { addReportCommands } from "./reportCommands";
import { JSON_OPTION, oneLine, printAnswer } from "./terminal";
import { addUndoCommands } from "./undoCommands";

async function show({ client, path }: CheckCall, json = false): Promise<void> {
  const check = await client.json<CheckDetail & ProviderCheck>("GET", path);
  await printAnswer(check, checkTable, json);
}

async function closeRequest(
  typedCheck: string,
  typed: string,
  { json }: { json?: boolean },
): Promise<void> {
  const call = await reachCheck(typedCheck);
  const { client, path } = call;
  const { documentRequests } = await client.json<CheckDetail>("GET", path);
  const plain = (text: string): string => oneLine(foldText(text));
  const named = documentRequests.filter(({ id, label }) =>
    [id, plain(label)].includes(plain(typed)),
  );
  const open = named.filter((request) => request.open);
  const request = open[0] ?? named[0];
  if (!request || open.length > 1)
    throw new OperatorError(
      `${request ? "Several open requests have" : "No request has"} the label "${oneLine(typed)}". Take its id from \`bidcheck show\`.`,
    );
  await client.remove(`${path}/requests/${request.id}`);
  await show(call, json);
}

function addOrderCommands(program: Command): void {
  program
    .command("create <orders.json>")
    .description("create a check for each order")
    .addHelpText("after", ORDER_HELP)
    .option(...JSON_OPTION)
    .action(async (file: string, { json }) => {
      const client = connect();
      await sendEach(await readJsonFile(file), {
        nameOf: (order, number) =>
          recordName("Order", number, order, "orderRef"),
        send: (order) => client.json<ProviderCheck>("POST", "/checks", order),
        lineOf: checkLine,
        json,
      });
    });

  program
    .command("list")
    .description("list the checks")
    .addOption(
      new Option("--status <status>", "only these").choices(
        checkStatusSchema.options,
      ),
    )
    .option("--all", "show every passed and refunded check in the table")
    .option(...JSON_OPTION)
    .action(async ({ json, all = false, ...filter }) => {
      const client = connect();
      const checks = await allPages<ProviderCheck>(client, "checks", filter);
      await printAnswer(checks, () => listTable(client, checks, all), json);
    });

  checkCommand(program, "show", "show a check with its requests and files")
    .option(...JSON_OPTION)
    .action(async (check: string, { json }) =>
      show(await reachCheck(check), json),
    );

  checkCommand(
    program,
    "update",
    "correct the address, tender, deadline or dates",
  )
    .argument("<fields.json>")
    .addHelpText("after", UPDATE_HELP)
    .option(...JSON_OPTION)
    .action(async (typed: string, file: string, { json }) => {
      const { client, path } = await reachCheck(typed);
      const fields = await readJsonFile(file);
      const check = await client.json<ProviderCheck>("PATCH", path, fields);
      await printAnswer(check, checkLine, json);
    });
}

function addDocumentCommands(program: Command): void {
  checkCommand(program, "attach", "attach the files that came with the order")
    .argument(
      "<files...>",
      `PDF, DOCX, XLSX, JPG or PNG, also signed as .p7s or .p7m, up to ${MAX_ATTACHMENT_MB} MB each`,
    )
    .addOption(
      new Option("--role <role>", "whose papers they are")
        .choices(documentRoleSchema.options)
        .default("bid"),
    )
    .option(...JSON_OPTION)
    .action(async (check: string, names: string[], { role, json }) => {
      const { client, path } = await reachCheck(check);
      const files = await Promise.all(
        names.map(async (name) => ({ name, blob: await openFile(name) })),
      );
      await sendEach(files, {
        nameOf: ({ name }) => name,
        send: ({ name, blob }) =>
          client.upload<UploadedDocument>(
            "POST",
            `${path}/documents`,
            blob,
            basename(name),
            role,
          ),
        lineOf: fileLine,
        json,
      });
    });

  program
    .command("role")
    .description("say whether a file is the bid's or the tender's")
    .argument("<document>", "the file's id, from `show`", asId)
    .addArgument(new Argument("<role>").choices(documentRoleSchema.options))
    .option(...JSON_OPTION)
    .action(async (id: string, role: string, { json }) =>
      printAnswer(
        await connect().json<UploadedDocument>("PATCH", `/documents/${id}`, {
          role,
        }),
        fileLine,
        json,
      ),
    );

  program
    .command("download")
    .description("save a check's file")
    .argument("<document>", "the file's id, from `show`", asId)
    .argument("<path>", "a path that does not exist yet")
    .action(async (id: string, path: string) =>
      saveNewFile(path, await connect().download(`/documents/${id}`)),
    );

  checkCommand(program, "request", "ask the bidder for documents")
    .argument("<requests.json>")
    .addHelpText("after", REQUEST_HELP)
    .option(...JSON_OPTION)
    .action(async (check: string, file: string, { json }) => {
      const { client, path } = await reachCheck(check);
      await sendEach(await readJsonFile(file), {
        nameOf: (request, number) =>
          recordName("Request", number, request, "label"),
        send: (request) =>
          client.json<DocumentRequest>("POST", `${path}/requests`, request),
        lineOf: ({ label }) => `Requested: ${oneLine(label, 60)}`,
        json,
      });
    });

  checkCommand(program, "close", "close a request that is no longer needed")
    .argument("<request>", "its label or id")
    .option(...JSON_OPTION)
    .action(closeRequest);
}

export function addProviderCommands(program: Command): void {
  program.commandsGroup("Provider:").addHelpText("after", CONNECTION_HELP);
  addOrderCommands(program);
  addDocumentCommands(program);
  checkCommand(program, "start", "start checking")
    .option(...JSON_OPTION)
    .action(async (typed: string, { json }) => {
      const { client, path } = await reachCheck(typed);
      const check = await client.json<ProviderCheck>("POST", `${path}/start`);
      await printAnswer(check, checkLine, json);
    });
  addReportCommands(program);
  addUndoCommands(program);

  program
    .command("deletions")
    .description("list the checks and files that were deleted")
    .option("--after <id>", "only those after this entry", asId)
    .option(...JSON_OPTION)
    .action(async ({ json, ...filter }) =>
      printAnswer(
        await allPages<Deletion>(connect(), "deletions", filter),
        deletionTable,
        json,
      ),
    );
}
