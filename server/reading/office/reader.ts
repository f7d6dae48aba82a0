import type { Country } from "@bidcheck/contract";
import type { OfficeText } from "@bidcheck/contract/desk/office";
import type { FileInPieces } from "../../infra/workers/scratchFile";
import { type PlacedQuote, type Reader, unreadable } from "../reader";
import type { Passages } from "./passages";
import { findInPassages, locateInPassages } from "./search";

type File = Uint8Array | FileInPieces;

/** Both throw for a file that is damaged or too large. */
interface OfficeFormat {
  passagesIn(file: File, country: Country, quotes: PlacedQuote[]): Passages;
  textOf(file: File, country: Country): Promise<OfficeText>;
}

/** Such a file has no pages, so a finding's page is neither needed nor checked. */
export function officeReader({ passagesIn, textOf }: OfficeFormat): Reader {
  return async (file) => ({
    pageCount: 0,
    problem: null,
    drawPage: async () => null,
    locateQuotes: (quotes, country) =>
      locateInPassages(passagesIn(file, country, quotes), quotes).catch(() =>
        unreadable().locateQuotes(quotes, country),
      ),
    makeExcerpts: (quotes, country) =>
      findInPassages(passagesIn(file, country, quotes), quotes).then(
        (searches) => searches.map(({ place }) => place?.excerpt() ?? null),
        () => quotes.map(() => null),
      ),
    readOfficeText: (country) => textOf(file, country).catch(() => null),
  });
}
