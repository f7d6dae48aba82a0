import { RETENTION_DAYS } from "@bidcheck/contract";

export const settings = {
  title: "Settings",
  account: "Account",
  signedInAs: "Signed in as",
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutHint:
    "Reports and files saved on this device are removed. Your checks stay, and a new code signs you back in.",
  unsentTicks: {
    one: "{count} tick has not been sent yet",
    other: "{count} ticks have not been sent yet",
  },
  unsentTicksHint:
    "Unsent ticks are lost when you sign out. Go online first and they will be sent.",
  unsentFiles: {
    one: "{count} file has not been sent yet",
    other: "{count} files have not been sent yet",
  },
  unsentFilesHint:
    "Unsent files are discarded when you sign out, and the reviewer will not get them. Send them from their check first.",
  signOutAnyway: "Sign out anyway",
  staySignedIn: "Stay signed in",

  pushUnconfirmed: "Not confirmed yet. We keep asking the server.",
  pushNotChanged:
    "Notifications were not changed. Check your connection and try again.",

  yourData: "Your data",
  retention: `Files are kept for ${RETENTION_DAYS} days`,
  retentionHint: `Documents are stored encrypted and deleted ${RETENTION_DAYS} days after upload, or earlier if you ask.`,
  retentionHintIn: `Documents are stored encrypted in {country} (EU) and deleted ${RETENTION_DAYS} days after upload, or earlier if you ask.`,
  // Hermes has no Intl.DisplayNames.
  euCountries: {
    AT: "Austria",
    BE: "Belgium",
    BG: "Bulgaria",
    CY: "Cyprus",
    CZ: "Czechia",
    DE: "Germany",
    DK: "Denmark",
    EE: "Estonia",
    ES: "Spain",
    FI: "Finland",
    FR: "France",
    GR: "Greece",
    HR: "Croatia",
    HU: "Hungary",
    IE: "Ireland",
    IT: "Italy",
    LT: "Lithuania",
    LU: "Luxembourg",
    LV: "Latvia",
    MT: "Malta",
    NL: "the Netherlands",
    PL: "Poland",
    PT: "Portugal",
    RO: "Romania",
    SE: "Sweden",
    SI: "Slovenia",
    SK: "Slovakia",
  },
  deleteCheck: "Delete one check",
  deleteCheckHint: "With its report, files and ticks",
  deleteData: "Delete my data",
  deleteDataHint: "Checks, reports, files and ticks",

  about: "About",
  version: "Bid Checker {version}",
} as const;
