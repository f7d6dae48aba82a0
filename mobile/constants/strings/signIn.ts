import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type DeletionReceipt,
  type EmailProblem,
} from "@bidcheck/contract";
import { counted } from "@/utils/counted";
import { formatRetention } from "@/utils/formatRetention";

const ORDERS_NAMED = 3;

export const signIn = {
  title: "Sign in",
  tagline: "Follow your bid check and fix each finding before the deadline.",
  emailLabel: "E-mail",
  emailHint: "Use the address on your order.",
  emailPlaceholder: "name@company.com",
  emailProblems: {
    empty: "Enter an e-mail address",
    tooLong: "This e-mail address is too long",
    space: "An e-mail address has no spaces",
    lettersBeforeAt: "Before the @, use Latin letters without diacritics",
    mixedAlphabets: "After the @, Latin and Cyrillic letters are mixed",
    malformed: "Enter an address like name@company.com",
  } satisfies Record<EmailProblem, string>,
  suggestion: (email: string): string => `Did you mean ${email}?`,
  sendCode: "Send code",
  haveCode: "I already have a code",
  offlineHint: "You can sign in once you are back online.",

  codeTitle: "Check your inbox",
  codeSentTo: `Enter the ${CODE_LENGTH}-digit code sent to`,
  codeLabel: `${CODE_LENGTH}-digit code`,
  changeEmail: "Change e-mail",
  paste: "Paste code",
  nothingToPaste: `There is no ${CODE_LENGTH}-digit code to paste. Copy it from the e-mail first.`,
  verifying: "Checking the code…",
  codeHint: `A code works for ${CODE_LIFETIME_MINUTES} minutes. If it hasn't arrived, look in your spam folder.`,
  sendUnknown: "We couldn't confirm that the e-mail was sent",
  sendUnknownHint: "If it arrives, enter its code here. If not, send another.",
  verifyUnknown: "We couldn't confirm the code",
  verifyAgain: "Check the code again",
  useNewest: "Use the code in the newest e-mail.",
  resend: "Resend code",
  resendIn: (seconds: number): string => `Resend code in ${seconds} s`,
  sendNew: "Send a new code",
  resent: "New code sent. Earlier ones no longer work.",

  expired: "Your session has ended",
  signInAgain: "Sign in again to go on.",
  ticksWaiting: (count: number): string =>
    `${counted(count, "tick is", "ticks are")} waiting to be sent.`,
  filesWaiting: (count: number): string =>
    `${counted(count, "file waits", "files wait")} while the app stays open.`,
  signInAs: (email: string): string =>
    `Sign in as ${email} to keep this work. Another address discards it.`,
  filesLost: (count: number): string =>
    `${counted(count, "file was", "files were")} not sent, and must be added again.`,
  deleted: "Your data was deleted",
  deletedUnseen: "It was removed from our server and from this device.",
  deletedSummary: ({ deleted, retained }: DeletionReceipt): string => {
    const gone = `${counted(deleted.checks, "check")}, ${counted(deleted.documents, "file")} and ${counted(deleted.ticks, "tick")} are gone.`;
    if (retained.length === 0) return gone;
    const named = retained
      .slice(0, ORDERS_NAMED)
      .map((order) => `${order.orderRef} until ${formatRetention(order)}`);
    const rest = retained.length - named.length;
    return `${gone} Of ${counted(retained.length, "other check")} only the order record remains, kept by law without your address: ${named.join(", ")}${rest > 0 ? ` and ${rest} more` : ""}.`;
  },

  lockedTitle: "Unlock your phone to continue",
  lockedHint:
    "Your sign-in is kept in secure storage, which can't be read right now.",
};
