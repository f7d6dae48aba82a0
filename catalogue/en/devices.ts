export const devices = {
  title: "Signed-in devices",
  rowHint: "Sign out a phone or computer from here",
  thisDevice: "This device",
  others: "Other devices",
  clients: { app: "iPhone app", web: "Web browser", unknown: "App or browser" },
  browserOn: "{browser} on {system}",
  since: "Signed in {when}",
  lastUsed: "Last used around {when}",
  signOut: "Sign out",
  signOutSpoken: "Sign out: {client}, signed in {since}",
  confirmTitle: "Sign out that device?",
  confirmHint:
    "It loses access at once, and needs a new code to sign in again. You stay signed in here.",
  unconfirmed: "Not confirmed yet",
  unconfirmedHint:
    "It may still be signed in. We keep trying while the app is open.",
  signedOut: "That device was signed out.",
  noOthers: "No other device is signed in",
  footnote:
    "A device loses access at once, and erases its offline copies when it next connects. Anyone who can read your mailbox can sign in again.",
} as const;
