import { basename } from "node:path";
import { checkStatusSchema, idSchema } from "@bidcheck/contract";
import { type Command, InvalidArgumentError, Option } from "commander";
import { readSecret } from "../infra/dataFolder";
import { ApiError, OperatorError } from "../infra/errors";
import { readSettings } from "../infra/settings";
import {
  createProviderClient,
  type ProviderClient,
} from "../provider-client/providerClient";
import {
  CONNECTION_HELP,
  CORRECTION_HELP,
  ORDER_HELP,
  REPORT_HELP,
  REQUEST_HELP,
} from "./examples";
import { openFile, readJsonFile, saveNewFile } from "./files";
import { describeReportRefusal, recordName, sendEach } from "./records";
import { printJson } from "./terminal";

function connect(): ProviderClient {
  const settings = readSettings(process.env);
  const token = readSecret(settings, "providerToken");
  if (!token)
    throw new OperatorError(
      `Set PROVIDER_TOKEN, or start the server once so that it makes one in ${settings.dataDir}.`,
    );
  const host = settings.host.includes(":")
    ? `[${settings.host}]`
    : settings.host;
  return createProviderClient(
    process.env.BIDCHECK_URL || `http://${host}:${settings.port}`,
    token,
  );
}

function asId(typed: string): string {
  const { data } = idSchema.safeParse(typed.trim());
  if (!data)
    throw new InvalidArgumentError(
      'It must be an "id" from an earlier answer or from `bidcheck list`.',
    );
  return data;
}

async function printAllPages<Key extends string>(
  path: string,
  key: Key,
  filter: Record<string, string>,
): Promise<void> {
  const client = connect();
  const entries: unknown[] = [];
  const query = new URLSearchParams(filter);
  for (;;) {
    const page = await client.json<
      Record<Key, unknown[]> & { next: string | null }
    >("GET", `${path}?${query}`);
    entries.push(...page[key]);
    if (!page.next) return printJson(entries);
    query.set("after", page.next);
  }
}

async function publish(
  id: string,
  file: string,
  { dryRun = false }: { dryRun?: boolean },
): Promise<void> {
  const content = await readJsonFile(file);
  const report = (Array.isArray(content) ? { findings: content } : content) as {
    findings?: unknown[];
  } | null;
  try {
    printJson(
      await connect().json(
        "POST",
        `/checks/${id}/report?dryRun=${dryRun}`,
        report,
      ),
    );
  } catch (error) {
    throw error instanceof ApiError
      ? new OperatorError(describeReportRefusal(error, report?.findings ?? []))
      : error;
  }
}

export function addProviderCommands(program: Command): void {
  program.commandsGroup("Provider:").addHelpText("after", CONNECTION_HELP);
  const onCheck = (name: string, description: string): Command =>
    program
      .command(name)
      .description(description)
      .argument("<check>", "the check's id", asId);

  program
    .command("create <orders.json>")
    .description("create a check for each order")
    .addHelpText("after", ORDER_HELP)
    .action(async (file: string) => {
      const client = connect();
      await sendEach(
        await readJsonFile(file),
        (order, number) => recordName("Order", number, order, "orderRef"),
        (order) => client.json("POST", "/checks", order),
      );
    });

  program
    .command("list")
    .description("list all checks")
    .addOption(
      new Option("--status <status>", "only these").choices(
        checkStatusSchema.options,
      ),
    )
    .action((filter: Record<string, string>) =>
      printAllPages("/checks", "checks", filter),
    );

  onCheck("show", "show a check with its requests and files").action(
    async (id: string) =>
      printJson(await connect().json("GET", `/checks/${id}`)),
  );

  onCheck("update", "correct the address, tender, deadline or dates")
    .argument("<fields.json>")
    .addHelpText("after", CORRECTION_HELP)
    .action(async (id: string, file: string) =>
      printJson(
        await connect().json(
          "PATCH",
          `/checks/${id}`,
          await readJsonFile(file),
        ),
      ),
    );

  onCheck("attach", "attach the files that came with the order")
    .argument("<files...>", "PDF, DOCX, XLSX, JPG or PNG, up to 100 MB each")
    .action(async (id: string, paths: string[]) => {
      const client = connect();
      const files = await Promise.all(
        paths.map(async (path) => ({ path, blob: await openFile(path) })),
      );
      await sendEach(
        files,
        ({ path }) => path,
        ({ path, blob }) =>
          client.upload(
            "POST",
            `/checks/${id}/documents`,
            blob,
            basename(path),
          ),
      );
    });

  program
    .command("download")
    .description("save a check's file")
    .argument("<document>", "the file's id, from `show`", asId)
    .argument("<path>", "a path that does not exist yet")
    .action(async (id: string, path: string) =>
      saveNewFile(path, await connect().download(`/documents/${id}`)),
    );

  onCheck("request", "ask the bidder for documents")
    .argument("<requests.json>")
    .addHelpText("after", REQUEST_HELP)
    .action(async (id: string, file: string) => {
      const client = connect();
      await sendEach(
        await readJsonFile(file),
        (request, number) => recordName("Request", number, request, "label"),
        (request) => client.json("POST", `/checks/${id}/requests`, request),
      );
    });

  onCheck("start", "start checking").action(async (id: string) =>
    printJson(await connect().json("POST", `/checks/${id}/start`)),
  );

  onCheck("publish", "check the quotes and publish the report")
    .argument("<report.json>")
    .option("--dry-run", "only check")
    .addHelpText("after", REPORT_HELP)
    .action(publish);

  program
    .command("replace-pdf")
    .description("replace a report's generated PDF with your own")
    .argument("<report>", "the report's id", asId)
    .argument("<file.pdf>")
    .action(async (id: string, path: string) => {
      printJson(
        await connect().upload(
          "PUT",
          `/reports/${id}/pdf`,
          await openFile(path),
          basename(path),
        ),
      );
    });

  onCheck("refund", "refund the order and withdraw its report").action(
    async (id: string) =>
      printJson(await connect().json("POST", `/checks/${id}/refund`)),
  );

  program
    .command("deletions")
    .description("list the checks and files that their owners deleted")
    .option("--after <id>", "only those after this entry", asId)
    .action((filter: Record<string, string>) =>
      printAllPages("/deletions", "deletions", filter),
    );
}
