export const mail = {
  writeTo: "Questions? Write to {address}",
  code: {
    // The digits come first in every language, where a locked screen shows them.
    subject: "{code} is your Bid Checker sign-in code",
    title: "Your sign-in code",
    enterWithin: {
      one: "Enter this code in Bid Checker within {count} minute.",
      other: "Enter this code in Bid Checker within {count} minutes.",
    },
    keepSecret:
      "Do not share it with anyone. If you did not ask for it, ignore this e-mail.",
  },
  /** The news itself is in `terms`. */
  news: {
    open: "Open the check",
    signIn: "To see it, sign in to Bid Checker with this e-mail address.",
    turnOff:
      "To stop these e-mails, turn off Notifications in Bid Checker's Settings.",
  },
  deletion: {
    accountSubject: "Your Bid Checker data was deleted",
    accountDeleted:
      "As you asked, we deleted your account and its reports. Checks deleted: {checks}. Files: {documents}. Ticks: {ticks}.",
    checkSubject: "One of your checks was deleted",
    checkDeleted:
      "As you asked, we deleted the check of order {orderRef}, with any report. Files: {documents}. Ticks: {ticks}. The rest of your account stays.",
    keptByLaw:
      "The law makes us keep these order records, without your address, files or findings:",
    keptUntil: "Order {orderRef}, until {day}.",
    final: "This cannot be undone.",
  },
} as const;
