import type { Words } from "@bidcheck/catalogue";
import type { RetainedOrder } from "@bidcheck/contract";
import { formatDate } from "./dates";

/** The date that the confirmation mail gives too, wherever the phone is. */
export function formatRetention(
  words: Words,
  { untilDay }: RetainedOrder,
): string {
  // Without an offset it is read in the phone's zone, and so keeps its date.
  return formatDate(words, `${untilDay}T12:00:00`);
}
