export const offline = {
  title: "Offline copy",
  save: "Save for offline",
  purpose:
    "Keep everything that this report cites on this device, to read it without a connection.",
  parts: { page: "Cited pages", excerpt: "Excerpts", pdf: "Report PDF" },
  estimate: "Estimated size: {size}",
  states: {
    saving: "Saving for offline",
    saved: "Saved for offline",
    incomplete: "Not fully saved for offline",
  },
  progress: "{percent}% · {size} so far",
  size: "{size} on this device",
  hints: {
    saving: "You can go on reading. Keep the app open until it is done.",
    saved:
      "If the reviewer corrects the report, this copy is updated the next time you use the app with a connection.",
    connection:
      "There is no connection. Saving continues by itself when you are back online.",
    storage:
      "This device could not store everything. Free some space, then try again.",
    server: "Some of it could not be loaded. Try again in a moment.",
    browser:
      "This browser did not store the app itself. Keep this tab open to read the report without a connection.",
  },
  leftOut: {
    one: "{count} item is left out, because it cannot be opened online either.",
    other:
      "{count} items are left out, because they cannot be opened online either.",
  },
  stop: "Stop and remove",
  remove: "Remove from this device",
} as const;
