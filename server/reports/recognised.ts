// Quotes on pages that only character recognition can read. Each page is read once, and its words are kept with its file.
import type { Country } from "@bidcheck/contract";
import pLimit from "p-limit";
import { keepExtract, readExtract } from "../documents/extracts";
import { workingCopyOf } from "../documents/storedFile";
import type { DocumentRow } from "../documents/tables";
import type { Context } from "../infra/context";
import { ApiError } from "../infra/errors";
import { shareWork } from "../infra/workers/callers";
import type { PageText } from "../reading/quotes/page";
import type { QuoteLocation, WhyUnreadable } from "../reading/reader";
import { readingIn } from "../reading/reading";
import { PASSES, type Pass } from "../reading/recognition/passes";

/** `location` is what its file's text gave, and is replaced by what the picture gives. */
export interface LocatedQuote {
  index: number;
  file: DocumentRow;
  page: number | null;
  quote: string;
  location: QuoteLocation;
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

/** Null if they are not kept and there is no `country` to recognise them for. */
async function wordsOf(
  context: Context,
  { file, page }: CitedPage,
  pass: Pass,
  country?: Country,
): Promise<PageText | WhyUnreadable | null> {
  const name = `words/${page}/${pass.name}`;
  const kept = await readExtract(context, file, name);
  if (kept) return JSON.parse(kept.toString());
  if (!country) return null;
  // A request that is sent again while its first try still runs waits for the same work.
  return shareWork(context, `${file.id}/${name}`, async ({ workers }) => {
    const reading = readingIn(workers);
    const picture = await reading.drawPage(
      workingCopyOf(context, file),
      page,
      pass.size,
    );
    if (typeof picture === "string") return picture;
    const text = await reading.recognise(picture, country, pass);
    await keepExtract(context, file, name, JSON.stringify(text));
    return text;
  });
}

/** Without `country` it recognises nothing, and answers false if the kept words are not enough. */
async function lookAtPage(
  context: Context,
  cited: CitedPage,
  country?: Country,
): Promise<boolean> {
  for (const pass of PASSES) {
    const quotes = cited.quotes.filter(isUnrecognised);
    if (quotes.length === 0) break;
    const text = await wordsOf(context, cited, pass, country);
    if (!text) return false;
    if (typeof text === "string") {
      for (const quote of quotes)
        quote.location = { outcome: "unreadable", reason: text };
      break;
    }
    const locations = await readingIn(context.workers).locateAmong(
      text,
      quotes.map(({ quote }) => quote),
    );
    quotes.forEach((quote, place) => {
      quote.location = locations[place] ?? quote.location;
    });
  }
  return true;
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
  const isRead = await turn.map(pages, (page) => lookAtPage(context, page));
  const unread = pages.filter((_, place) => !isRead[place]);
  // The first is started however late it is, so that every request gets further.
  const outcomes = await Promise.allSettled(
    unread.map((page, place) =>
      turn(
        () =>
          (place === 0 || performance.now() < until) &&
          lookAtPage(context, page, country),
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
