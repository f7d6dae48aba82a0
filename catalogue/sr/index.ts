import type { Locale } from "date-fns";
import { sr } from "date-fns/locale/sr";
import { srLatn } from "date-fns/locale/sr-Latn";
import { appWords } from "../words";
import * as topics from "./appTopics";

/** May, June and July, which are too short to be abbreviated, and so show their case. */
const WHOLE_MONTHS = [4, 5, 6];

/** date-fns has only the nominative. Here `MMM` is the genitive, as in „до 31. маја“, and `LLL` stays. */
function withGenitive(locale: Locale, ending: string): Locale {
  const month: Locale["localize"]["month"] = (index, options) => {
    const inflected =
      options?.context === "formatting" && WHOLE_MONTHS.includes(index);
    return locale.localize.month(index, options) + (inflected ? ending : "");
  };
  return { ...locale, localize: { ...locale.localize, month } };
}

export const serbianCyrillic = appWords(
  "sr-Cyrl",
  topics,
  withGenitive(sr, "а"),
);
export const serbianLatin = appWords(
  "sr-Latn",
  topics,
  withGenitive(srLatn, "a"),
);
