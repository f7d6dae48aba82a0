import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type DeletionReceipt,
} from "@bidcheck/contract";
import { counted } from "@/utils/counted";
import { formatDate } from "@/utils/dates";

export const signIn = {
  title: "Sign in",
  tagline: "Follow your bid check and fix each finding before the deadline.",
  emailLabel: "E-mail",
  emailHint: "Use the address on your order.",
  emailPlaceholder: "name@company.com",
  suggestion: (email: string): string => `Did you mean ${email}?`,
  sendCode: "Send code",
  haveCode: "I already have a code",
  offlineHint: "You can sign in once you are back online.",

  codeTitle: "Check your e-mail",
  codeSentTo: `Enter the ${CODE_LENGTH}-digit code sent to`,
  codeLabel: `${CODE_LENGTH}-digit code`,
  changeEmail: "Change e-mail",
  paste: "Paste code",
  nothingToPaste: `There is no ${CODE_LENGTH}-digit code to paste. Copy it from the e-mail first.`,
  verifying: "Checking the code…",
  codeHint: `A code works for ${CODE_LIFETIME_MINUTES} minutes. If it hasn't arrived, look in your spam folder.`,
  useNewest: "Use the code in the newest e-mail.",
  resend: "Resend code",
  resendIn: (seconds: number): string => `Resend code in ${seconds} s`,
  sendNew: "Send a new code",
  resent: "New code sent. Earlier ones no longer work.",

  expired: "Your session has ended",
  expiredHint:
    "Sign in again with the same e-mail. Unsent ticks will be sent then.",
  deleted: "Your data was deleted",
  deletedUnseen: "It was removed from our server and from this device.",
  deletedSummary: ({ deleted, retained }: DeletionReceipt): string =>
    [
      `${counted(deleted.checks, "check")}, ${counted(deleted.documents, "file")} and ${counted(deleted.ticks, "tick")} are gone from our server and this device.`,
      ...retained.map(
        ({ orderRef, until }) =>
          `The record of order ${orderRef} is kept by law until ${formatDate(until)}, without your e-mail.`,
      ),
    ].join("\n"),

  lockedTitle: "Unlock your phone to continue",
  lockedHint:
    "Your sign-in is kept in secure storage, which can't be read right now.",
};
