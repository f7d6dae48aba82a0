import { Command } from "commander";
import type { RestoreOptions } from "../backup/restore";
import { VERSION } from "../infra/version";
import { addProviderCommands } from "./providerCommands";
import { addStaffCommands } from "./staffCommands";
import { runCommand } from "./terminal";

const program = new Command("bidcheck")
  .description(
    "Runs the Bid Checker server, and makes the provider's calls to it.",
  )
  .version(VERSION)
  .showHelpAfterError("Add --help for the usage.");

// The server's modules load only for these, so that the provider's calls start quickly.
program.commandsGroup("Server:");
program
  .command("serve")
  .description("run the server and the web app")
  .action(async () => {
    const { runUntilStopped, startRealServer } = await import("./serve");
    await runUntilStopped(await startRealServer());
  });
program
  .command("demo")
  .description("the same, with sample checks in a new data folder")
  .action(async () => (await import("./demo")).runDemo());
program
  .command("backup <file>")
  .description(
    "write the database and all stored objects to a new encrypted file",
  )
  .addHelpText(
    "after",
    "\nIt takes the server's settings. The master key is not in the file: keep it apart.",
  )
  .action(async (file: string) => (await import("./backup")).runBackup(file));
program
  .command("restore <file>")
  .description(
    "put a backup into the database and object store that the settings name",
  )
  .option(
    "--overwrite",
    "give up the checks and changes that are newer than the backup",
  )
  .option("--storage-lost", "copy back the objects that the store has lost")
  .addHelpText(
    "after",
    "\nStop every server first. What was deleted in this installation stays deleted.",
  )
  .action(async (file: string, options: RestoreOptions) =>
    (await import("./backup")).runRestore(file, options),
  );

addProviderCommands(program);
addStaffCommands(program);

program
  .command("example <folder>")
  .description("save a short bid to try these commands on")
  .action(async (folder: string) =>
    (await import("./exampleBid")).saveExampleBid(folder),
  );

program
  .command("samples <email>")
  .description("add the sample checks for an address, as App Review needs")
  .action(async (email: string) =>
    (await import("./samples")).runSamples(email),
  );

await runCommand(() => program.parseAsync());
