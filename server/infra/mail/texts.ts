import type { DeletionReceipt } from "@bidcheck/contract";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

type Deleted = DeletionReceipt["deleted"];

/** Every sentence of every mail. */
export const mailTexts = {
  frame: {
    product: "Bid Checker",
    providedBy: (name: string): string => `Bid Checker is provided by ${name}.`,
    writeTo: (address: string): string => `Questions? Write to ${address}`,
  },
  code: {
    // The digits come first in every language, where a locked screen shows them.
    subject: (code: string): string =>
      `${code} is your Bid Checker sign-in code`,
    title: "Your sign-in code",
    enterWithin: (minutes: number): string =>
      `Enter this code in Bid Checker within ${minutes} minutes.`,
    keepSecret:
      "Tell it to nobody. If you did not ask for it, ignore this mail.",
  },
  /** The news itself is the sentence of its notification. */
  news: {
    open: "Open the check",
    signIn: "To see it, sign in to Bid Checker with this e-mail address.",
    turnOff:
      "To stop these mails, turn off Notifications in Bid Checker's Settings.",
  },
  deletion: {
    accountSubject: "Your Bid Checker data was deleted",
    accountDeleted: ({ checks, documents, ticks }: Deleted): string =>
      `As you asked, we deleted your account and its reports. Checks deleted: ${checks}. Files: ${documents}. Ticks: ${ticks}.`,
    checkSubject: "One of your checks was deleted",
    checkDeleted: (orderRef: string, { documents, ticks }: Deleted): string =>
      `As you asked, we deleted the check of order ${orderRef}, with any report. Files: ${documents}. Ticks: ${ticks}. The rest of your account stays.`,
    keptByLaw:
      "The law makes us keep these order records, without your address, files or findings:",
    keptUntil: (orderRef: string, day: string): string =>
      `Order ${orderRef}, until ${format(parseISO(day), "d MMM yyyy")}.`,
    final: "This cannot be undone.",
  },
};
