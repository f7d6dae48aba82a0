// Quotes on pages that only character recognition can read.
import type { Country } from "@bidcheck/contract";
import pLimit from "p-limit";
import { keptPasses, recognisedPasses } from "../documents/recognisedWords";
import type { DocumentRow } from "../documents/tables";
import type { Context } from "../infra/context";
import { ApiError } from "../infra/errors";
import type { CitedQuote, QuoteLocation } from "../reading/reader";
import { readingIn } from "../reading/reading";
import {
  PASSES,
  type RecognisedPage,
  uprightTurns,
} from "../reading/recognition/passes";

/** `location` is what its file's text gave, and is replaced by what the picture gives. */
export interface LocatedQuote extends CitedQuote {
  index: number;
  file: DocumentRow;
  location: QuoteLocation;
  /** Quarter turns clockwise that make its page upright, where recognition had to turn it. */
  turns?: number;
}

interface CitedPage {
  file: DocumentRow;
  page: number;
  quotes: LocatedQuote[];
}

function isUnrecognised({ file, location }: LocatedQuote): boolean {
  return (
    file.pageCount > 0 &&
    location.outcome === "unreadable" &&
    location.reason === "not_recognised"
  );
}

function pagesOf(quotes: LocatedQuote[]): CitedPage[] {
  const pages = new Map<string, CitedPage>();
  for (const quote of quotes) {
    const { file } = quote;
    const page = quote.page ?? 1;
    const cited = pages.get(`${file.id}/${page}`) ?? { file, page, quotes: [] };
    cited.quotes.push(quote);
    pages.set(`${file.id}/${page}`, cited);
  }
  return [...pages.values()];
}

/** Tells whether another pass could add nothing. */
async function lookAmong(
  { workers }: Context,
  cited: CitedPage,
  passes: RecognisedPage[],
): Promise<boolean> {
  if (passes.length === 0) return false;
  const quotes = cited.quotes.filter(isUnrecognised);
  const locations = await readingIn(workers).locateAmong(
    passes,
    quotes.map(({ quote, at }) => ({ quote, at })),
  );
  quotes.forEach((quote, place) => {
    quote.location = locations[place] ?? quote.location;
  });
  for (const quote of cited.quotes)
    quote.turns = uprightTurns(passes) || undefined;
  return passes.length === PASSES.length || !quotes.some(isUnrecognised);
}

async function recogniseUntilFound(
  context: Context,
  cited: CitedPage,
  country: Country,
): Promise<true> {
  const { file, page, quotes } = cited;
  for (let count = 1; ; count++) {
    const passes = await recognisedPasses(context, file, page, country, count);
    if (typeof passes === "string") {
      for (const quote of quotes.filter(isUnrecognised))
        quote.location = { outcome: "unreadable", reason: passes };
      return true;
    }
    if (await lookAmong(context, cited, passes)) return true;
  }
}

/** Looks on the page's picture for each quote that is `not_recognised`. Throws `unavailable` with its progress when time runs out. */
export async function lookAtPictures(
  context: Context,
  country: Country,
  quotes: LocatedQuote[],
): Promise<void> {
  const pages = pagesOf(quotes.filter(isUnrecognised));
  const { workers } = context;
  const until = performance.now() + workers.limits.recognitionRequestMs;
  // A report may cite more pages than the queue holds, so it offers only as many as can be read at once.
  const turn = pLimit(Math.max(1, workers.limits.workers - 1));
  const isRead = await turn.map(pages, async (cited) =>
    lookAmong(
      context,
      cited,
      await keptPasses(context, cited.file, cited.page),
    ),
  );
  const unread = pages.filter((_, place) => !isRead[place]);
  // The first is started however late it is, so that every request gets further.
  const outcomes = await Promise.allSettled(
    unread.map((page, place) =>
      turn(
        () =>
          (place === 0 || performance.now() < until) &&
          recogniseUntilFound(context, page, country),
      ),
    ),
  );

  const failures = outcomes.flatMap((outcome, place) =>
    outcome.status === "rejected"
      ? { cause: outcome.reason, index: unread[place]?.quotes[0]?.index }
      : [],
  );
  for (const { cause } of failures) {
    if (!(cause instanceof ApiError && cause.body.code === "unavailable"))
      throw cause;
  }
  const left = outcomes.filter(
    (outcome) => outcome.status === "rejected" || !outcome.value,
  );
  if (left.length === 0) return;
  const pagesRead = pages.length - left.length;
  const [failure] = failures;
  const advice = failure
    ? ` If the page of the finding with index ${failure.index} keeps failing, mark that page's findings unverified.`
    : "";
  throw new ApiError(
    "unavailable",
    `${pagesRead} of ${pages.length} scanned pages are read. Send the request again to carry on.${advice}`,
    {
      progress: { pagesRead, pagesToRead: pages.length },
      field: failure && `findings.${failure.index}.page`,
    },
    failure?.cause,
  );
}
