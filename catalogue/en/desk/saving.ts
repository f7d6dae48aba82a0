export const saving = {
  savesItself: "The draft saves itself",
  underWay: "Saving…",
  saved: "Saved. The bidder cannot see it yet.",
  asPublished: "Revision {revision}, as the bidder sees it",
  notConfirmed: "Your last changes may not be saved",
  willRetry:
    "Keep this tab open and carry on. They are saved as soon as the server answers.",
  news: {
    discarded: "The draft was discarded elsewhere. The history says by whom.",
    published: "Published. The bidder can read the report now.",
    reportChanged:
      "The report was published or corrected elsewhere meanwhile. You now see it, with any changes of yours on top.",
    draftChanged:
      "This draft is also being changed elsewhere. You see those changes too.",
  },
  changedBy: "Changed by {name}.",
  understood: "OK",
  leaveTitle: "Leave with unsaved text?",
  leaveHint:
    "The server has not confirmed your last changes. If you leave, they may be lost.",
  leave: "Leave",
  stay: "Stay",
} as const;
