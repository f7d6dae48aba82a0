import { DISCLAIMER } from "@bidcheck/contract";
import { counted } from "@/utils/counted";

export const HOW_TO_UPDATE =
  process.env.EXPO_OS === "web"
    ? "Reload the page to get the latest version."
    : "Install the latest version from the App Store.";

export const common = {
  appName: "Bid Checker",
  disclaimer: DISCLAIMER,
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  retry: "Try again",
  show: "Show",
  loading: "Loading",
  updating: "Updating…",
  noConnection: "No connection",
  loadFailed: "Couldn't load, try again",
  loadFailedHint: "The fault is on our side. Try again in a moment.",
  offlineHint: "This will load as soon as you are back online.",
  appOutdated: "This app needs updating",
  appOutdatedHint: `${HOW_TO_UPDATE} Your ticks are kept.`,
  lastUpdated: (when: string): string => `Last updated ${when}`,
  deadlinePassed: "Deadline passed",
  dueToday: "Due today",
  daysLeft: (days: number): string => `${counted(days, "day")} left`,
  deadlineAt: (when: string, city: string): string => `${when} ${city} time`,
  deadlineTomorrow: (time: string, city: string): string =>
    `Tomorrow, ${time} ${city} time`,
  hoursLeft: (hours: number): string =>
    hours > 0 ? `${counted(hours, "hour")} left` : "Less than an hour left",
  viewerStopped: "This file could not be shown",
  viewerStoppedHint: "The phone may be short of memory. The file is not lost.",
  crashed: "Something went wrong",
  crashedHint: "Your ticks are safe. No details were sent anywhere.",
};
