export const dataExport = {
  title: "Download my data",
  hint: "One ZIP with your reports, findings, ticks and files",
  fileName: "Bid Checker data {date}.zip",
  downloading: "Downloading your data",
  preparing: "Preparing…",
  progress: "{received} so far",
  cancel: "Cancel the download",
  failed: "The download did not finish, so nothing was saved.",
  failedHint:
    "Not finished. Check your connection and free space, and tap to try again.",
} as const;
