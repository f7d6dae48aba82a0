// What recognition has read on a page. Each pass runs once, and is kept with the file.
import type { Country } from "@bidcheck/contract";
import type { Context } from "../infra/context";
import { shareWork } from "../infra/workers/callers";
import type { WhyUnreadable } from "../reading/reader";
import { readingIn } from "../reading/reading";
import {
  PASSES,
  type RecognisedPage,
  uprightTurns,
} from "../reading/recognition/passes";
import { READING_VERSION } from "../reading/version";
import { keepExtract, readExtract } from "./extracts";
import { workingCopyOf } from "./storedFile";
import type { DocumentRow } from "./tables";

function nameFor(page: number): string {
  return `words/${page}, version ${READING_VERSION}`;
}

export async function keptPasses(
  context: Context,
  file: DocumentRow,
  page: number,
): Promise<RecognisedPage[]> {
  const kept = await readExtract(context, file, nameFor(page));
  return kept ? JSON.parse(kept.toString()) : [];
}

/** Undefined for a page that is upright, or has not been recognised. */
export async function keptTurns(
  context: Context,
  file: DocumentRow,
  page: number,
): Promise<number | undefined> {
  return uprightTurns(await keptPasses(context, file, page)) || undefined;
}

/** Tenths of a pixel are enough, and halve what is kept. */
function rounded(_: string, value: unknown): unknown {
  return typeof value === "number" ? Math.round(value * 10) / 10 : value;
}

/** The first `count` passes at least. Those that are not kept are run. */
export async function recognisedPasses(
  context: Context,
  file: DocumentRow,
  page: number,
  country: Country,
  count = PASSES.length,
): Promise<RecognisedPage[] | WhyUnreadable> {
  let passes: RecognisedPage[] | WhyUnreadable = [];
  while (typeof passes !== "string" && passes.length < count) {
    const earlier: RecognisedPage[] = passes;
    // A request that is sent again while its first try still runs waits for the same work.
    passes = await shareWork(
      context,
      `${file.id}/words/${page}/${earlier.length}`,
      async ({ workers }): Promise<RecognisedPage[] | WhyUnreadable> => {
        const kept = await keptPasses(context, file, page);
        if (kept.length > earlier.length) return kept;
        const reading = readingIn(workers);
        const picture = await reading.drawPage(
          workingCopyOf(context, file),
          page,
          PASSES[earlier.length],
        );
        if (typeof picture === "string") return picture;
        const read = await reading.recognise(picture, country, earlier[0]);
        const json = JSON.stringify(read, rounded);
        await keepExtract(context, file, nameFor(page), json);
        return JSON.parse(json);
      },
    );
  }
  return passes;
}
