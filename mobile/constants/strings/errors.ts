import {
  MAX_FILES_PER_REQUEST,
  MAX_UPLOAD_BYTES,
  RETENTION_DAYS,
} from "@bidcheck/contract";
import { counted } from "@/utils/counted";
import { common, HOW_TO_UPDATE } from "./common";
import { fileRefusals } from "./fileRefusals";

export const errors = {
  fileRefusals,
  other: "Something went wrong on our side. Try again.",
  codes: {
    unreachable:
      "Couldn't reach the server. Check your connection and try again.",
    app_outdated: `${common.appOutdated}. ${HOW_TO_UPDATE}`,
    address_refused: "No mailbox has this name. Check the address.",
    code_incorrect: "Code incorrect",
    code_expired: "Code expired, send a new one",
    too_many_failures: "Too many wrong tries. A new code is required.",
    rate_limited: "Too many attempts. Try again later.",
    mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
    unavailable: "The service is unavailable right now. Try again in a moment.",
    not_found: "This is no longer available for your e-mail.",
    refunded: "This order was refunded, so its report was withdrawn.",
    empty_file: "This file is empty.",
    file_too_large: `This file is larger than ${MAX_UPLOAD_BYTES / 1024 / 1024} MB.`,
    unsupported_type: fileRefusals.other_type,
    too_many_files: `A request takes at most ${MAX_FILES_PER_REQUEST} files.`,
    not_waiting: "This check is no longer waiting for documents.",
    too_late: "This did not reach the server in time. Try again.",
    no_files: "Add a file first.",
  },
  removed: {
    retention: `Removed after ${RETENTION_DAYS} days`,
    request: "Removed at your request",
    other: "Removed",
  },
  codeIncorrect: (triesLeft: number): string =>
    `Code incorrect. ${counted(triesLeft, "try", "tries")} left.`,
  rateLimited: (seconds: number): string => {
    const minutes = Math.max(1, Math.ceil(seconds / 60));
    const wait =
      minutes > 90
        ? counted(Math.ceil(minutes / 60), "hour")
        : counted(minutes, "minute");
    return `Too many attempts. Try again in ${wait}.`;
  },
};
