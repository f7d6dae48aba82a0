export const dataExport = {
  title: "Download my data",
  hint: "One ZIP with your reports, findings, ticks and files",
  fileName: "Bid Checker data {date}.zip",
  downloading: "Downloading your data",
  preparing: "Preparing…",
  progress: "{received} so far",
  cancel: "Cancel the download",
  outcomes: {
    failed: "Your data was not downloaded",
    incomplete: "Your download is incomplete",
  },
  faults: {
    interrupted:
      "The connection was lost, or our server could not finish the download.",
    noRoom: "This phone does not have enough free space.",
    notOffered: "The ZIP could not be offered for saving.",
  },
  lacksFiles:
    "Our server could not find some of your files. A note in the ZIP names them.",
  lacksTicks: {
    one: "It lacks {count} tick that this device could not send.",
    other: "It lacks {count} ticks that this device could not send.",
  },
  problem: "{outcome}. {cause} Tap to try again.",
  again: "Download again",
} as const;
