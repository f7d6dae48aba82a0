export const notifications = {
  title: "Notifications",
  hint: "Reports, document requests, deadlines and refunds. Also applies to e-mails.",
  denied: "Notifications are off",
  deniedHint:
    "This phone won't alert you when a report is ready or documents are needed. Pull down to see the latest status.",
  deniedRow: "Turned off in the system settings",
  deniedRowHint: "This phone shows no alerts. Tap to allow them.",
  dismiss: "Dismiss notification",
  dismissAll: "Dismiss all",
  waiting: "{count} more waiting",
  openSettings: "Open system settings",
  browserSettings:
    "Open this site's settings from the icon beside the address, and allow it there.",
} as const;
