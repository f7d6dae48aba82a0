import type { CheckDetail } from "@bidcheck/contract";
import type { HistoryEntry } from "@bidcheck/contract/desk/history";
import {
  type StaffMember,
  staffRoleSchema,
} from "@bidcheck/contract/desk/staff";
import { type Command, Option } from "commander";
import { cityOf, writeDeadline } from "../check-record/tenderTime";
import { OperatorError } from "../infra/errors";
import { emailField } from "../infra/fields";
import { memberLine } from "./answerLines";
import { actorName, wallTime } from "./checkTables";
import { allPages, checkCommand, connect, reachCheck } from "./connection";
import { JSON_OPTION, oneLine, printAnswer, table } from "./terminal";

async function allStaff(): Promise<StaffMember[]> {
  return (await connect().json<{ staff: StaffMember[] }>("GET", "/staff"))
    .staff;
}

function staffTable(members: StaffMember[]): string {
  if (members.length === 0)
    return "No staff. Add someone with `bidcheck staff add`.";
  return table([
    ["NAME", "ADDRESS", "ROLE"],
    ...members.map(({ name, email, role }) => [name, email, role]),
  ]);
}

async function removeMember(
  typed: string,
  { json }: { json?: boolean },
): Promise<void> {
  const address = emailField.safeParse(typed).data;
  const member = (await allStaff()).find(
    ({ id, email }) => email === address || id === typed.trim(),
  );
  if (!member)
    throw new OperatorError(
      `No staff member has the address or id "${oneLine(typed)}". See \`bidcheck staff list\`.`,
    );
  await connect().remove(`/staff/${member.id}`);
  await printAnswer(
    member,
    () => `${oneLine(member.name)} is removed and signed out.`,
    json,
  );
}

/** The history holds no file names, so they come from the check, which no longer knows that of a removed file. */
function historyTable(
  entries: HistoryEntry[],
  { country, documents }: CheckDetail,
): string {
  const names = new Map(documents.map(({ id, fileName }) => [id, fileName]));
  return table([
    [`${cityOf(country).toUpperCase()} TIME`, "WHO", "WHAT", "FILE"],
    ...entries.map(({ at, actor, action, documentId }) => [
      wallTime(writeDeadline(new Date(at), country).submissionDeadline),
      actorName(actor),
      action.replaceAll("_", " "),
      documentId ? names.get(documentId) || documentId : "",
    ]),
  ]);
}

export function addStaffCommands(program: Command): void {
  checkCommand(
    program,
    "history",
    "show who changed a check and opened its files",
  )
    .option(...JSON_OPTION)
    .action(async (check: string, { json }) => {
      const { client, path } = await reachCheck(check);
      const entries = await allPages<HistoryEntry>(
        client,
        "entries",
        {},
        `${path}/history`,
      );
      await printAnswer(
        entries,
        async () => historyTable(entries, await client.json("GET", path)),
        json,
      );
    });

  const staff = program
    .command("staff")
    .description("add, list or remove those who may sign in to the desk");
  staff
    .command("add <email> <name...>")
    .description("add a member, or change the name and role of one")
    .addOption(
      new Option(
        "--role <role>",
        "an admin also manages staff, changes addresses, refunds and erases",
      )
        .choices(staffRoleSchema.options)
        .default("reviewer"),
    )
    .option(...JSON_OPTION)
    .action(async (email: string, name: string[], { role, json }) =>
      printAnswer(
        await connect().json<StaffMember>("POST", "/staff", {
          email,
          name: name.join(" "),
          role,
        }),
        memberLine,
        json,
      ),
    );
  staff
    .command("list")
    .description("list the staff")
    .option(...JSON_OPTION)
    .action(async ({ json }) => {
      const members = await allStaff();
      await printAnswer(members, staffTable, json);
    });
  staff
    .command("remove")
    .description("remove a member, whose access ends at once")
    .argument("<member>", "their address or id")
    .option(...JSON_OPTION)
    .action(removeMember);
}
