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
};
