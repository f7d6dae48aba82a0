import { Command } from "commander";
import { VERSION } from "../infra/version";
import { addProviderCommands } from "./providerCommands";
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
    runUntilStopped(await startRealServer());
  });
program
  .command("demo")
  .description("the same, with sample checks in a new data folder")
  .action(async () => (await import("./demo")).runDemo());

addProviderCommands(program);

await runCommand(() => program.parseAsync());
