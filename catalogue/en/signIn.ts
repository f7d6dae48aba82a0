import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@bidcheck/contract";

export const signIn = {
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
  },
  suggestion: "Did you mean {email}?",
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
  resendIn: "Resend code in {seconds} s",
  sendNew: "Send a new code",
  resent: "New code sent. Earlier ones no longer work.",

  notForAddress: "Not available for this address",
  notForAddressHint:
    "You are signed in as {email}. This may belong to an order with another address, or it may have been deleted.",
  switchAddress: "Use another address",
  switching: "Sign in with the address on the order",
  switchingHint: "You will then return to where you were.",

  expired: "Your session has ended",
  signInAgain: "Sign in again to go on.",
  ticksWaiting: {
    one: "{count} tick is waiting to be sent.",
    other: "{count} ticks are waiting to be sent.",
  },
  filesWaiting: {
    one: "{count} file is waiting to be sent, as long as the app stays open.",
    other:
      "{count} files are waiting to be sent, as long as the app stays open.",
  },
  signInAs:
    "Sign in as {email} to keep this work. It is lost if you sign in with another address.",
  filesLost: {
    one: "{count} file was not sent, and must be added again.",
    other: "{count} files were not sent, and must be added again.",
  },
  deleted: "Your data was deleted",
  deletedUnseen: "It was removed from our server and from this device.",
  deletedCounts: "{checks}, {files} and {ticks} are gone.",
  retained: {
    one: "The law makes us keep the record of {count} order, without your address, files or findings: {orders}.",
    other:
      "The law makes us keep the records of {count} orders, without your address, files or findings: {orders}.",
  },
  retainedSome: {
    one: "The law makes us keep the record of {count} order, without your address, files or findings: {orders} and {more} more.",
    other:
      "The law makes us keep the records of {count} orders, without your address, files or findings: {orders} and {more} more.",
  },
  orderUntil: "{orderRef} until {date}",

  lockedTitle: "Unlock your phone to continue",
  lockedHint:
    "Your sign-in is kept in secure storage, which can't be read right now.",
} as const;
