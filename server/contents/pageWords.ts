import type { PageWords } from "@bidcheck/contract/desk/reading";
import { findCheck } from "../check-record/access";
import { recognisedPasses } from "../documents/recognisedWords";
import { keepSeenText } from "../documents/seenText";
import { workingCopyOf } from "../documents/storedFile";
import type { DocumentRow } from "../documents/tables";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import type { WhyUnreadable } from "../reading/reader";
import { readingIn } from "../reading/reading";

/** Every reading of the page in which a quote is looked for. The first is the one to select from. Check access first. */
export async function readingsOfPage(
  context: Context,
  file: DocumentRow,
  page: number,
): Promise<PageWords[] | WhyUnreadable> {
  const reading = readingIn(context.workers);
  const written = await reading.readWords(workingCopyOf(context, file), page);
  if (typeof written === "string") return written;
  if (!written.hidesText) {
    if (context.workers.caller.isAhead?.())
      await keepSeenText(context, file, page, written.seen);
    return [written.offered];
  }

  const { country } = await findCheck(context.db, SYSTEM, file.checkId);
  const passes = await recognisedPasses(context, file, page, country);
  if (typeof passes === "string") return passes;
  return [...(await reading.wordsAmong(passes)), written.offered];
}
