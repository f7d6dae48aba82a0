import type { Words } from "@bidcheck/catalogue";
import type { Country } from "@bidcheck/contract";
import { format, parseISO } from "date-fns";

/** As the string spells it, whatever the browser's zone. */
export function formatTenderTime(
  { terms, dateLocale: locale }: Words,
  country: Country,
  time: string,
): string {
  const day = format(parseISO(time.slice(0, 10)), terms.dates.weekdayInYear, {
    locale,
  });
  return terms.tenderTime[country]({ when: `${day}, ${time.slice(11, 16)}` });
}
