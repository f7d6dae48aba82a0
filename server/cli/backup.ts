import { backUp } from "../backup/backup";
import { type RestoreOptions, restore } from "../backup/restore";
import { readSettings } from "../infra/settings";
import { explainingStorageFaults } from "./storageFaults";
import { printJson, printNote, printProblem } from "./terminal";

export async function runBackup(file: string): Promise<void> {
  const summary = await explainingStorageFaults(() =>
    backUp(readSettings(process.env), file),
  );
  printJson(summary);
  if (summary.missingObjects > 0) {
    printProblem(
      `The object store has lost ${summary.missingObjects} objects, and this backup lacks them. Keep your earlier backups.`,
    );
  }
}

export async function runRestore(
  file: string,
  options: RestoreOptions,
): Promise<void> {
  const summary = await explainingStorageFaults(() =>
    restore(readSettings(process.env), file, options),
  );
  printJson(summary);
  if (summary.hidden.length > 0)
    printNote(
      'The orders under "hidden" got another address after the backup. No bidder sees them until you give it again with `bidcheck update`.',
    );
  if (summary.undone.length > 0)
    printNote(
      'The changes under "undone" were newer than the backup. Make them again.',
    );
}
