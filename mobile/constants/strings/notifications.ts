export const notifications = {
  title: "Notifications",
  hint: "Report ready, documents needed, refunds",
  denied: "Notifications are off",
  deniedHint:
    "You won't hear when a report is ready or documents are needed. Pull down to see the latest status.",
  deniedRowHint: "Turned off in the system settings",
  dismiss: "Dismiss notification",
  openSettings: "Open system settings",
  browserSettings:
    "Open this site's settings from the icon beside the address, and allow it there.",
};
