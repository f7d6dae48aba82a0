import {
  MAX_FILES_PER_REQUEST,
  MAX_UPLOAD_MB,
  RETENTION_DAYS,
} from "@bidcheck/contract";

export const errors = {
  other: "Something went wrong on our side. Try again.",
  codes: {
    unreachable:
      "Couldn't reach the server. Check your connection and try again.",
    address_refused: "This e-mail address does not exist. Check its spelling.",
    code_incorrect: "Code incorrect",
    code_expired: "Code expired, send a new one",
    too_many_failures: "Too many wrong tries. A new code is required.",
    rate_limited: "Too many attempts. Try again later.",
    mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
    unavailable: "The service is unavailable right now. Try again in a moment.",
    not_found: "This is no longer available for your e-mail.",
    refunded: "This order was refunded, so its report was withdrawn.",
    empty_file: "This file is empty.",
    file_too_large: `This file is larger than ${MAX_UPLOAD_MB} MB.`,
    too_many_files: `You can send at most ${MAX_FILES_PER_REQUEST} files for one request.`,
    not_waiting: "This check is no longer waiting for documents.",
    too_late: "This did not reach the server in time. Try again.",
    no_files: "Add a file first.",
  },
  removed: {
    retention: `Removed after ${RETENTION_DAYS} days`,
    request: "Removed at your request",
    provider: "Removed by the provider",
    other: "Removed",
  },
  codeIncorrect: {
    one: "Code incorrect. {count} try left.",
    other: "Code incorrect. {count} tries left.",
  },
  waitMinutes: {
    one: "Too many attempts. Try again in {count} minute.",
    other: "Too many attempts. Try again in {count} minutes.",
  },
  waitHours: {
    one: "Too many attempts. Try again in {count} hour.",
    other: "Too many attempts. Try again in {count} hours.",
  },
  appOutdated: {
    web: "This app needs updating. Reload the page to get the latest version.",
    app: "This app needs updating. Install the latest version from the App Store.",
  },
} as const;
