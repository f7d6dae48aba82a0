export const queue = {
  searchHint: "Search by tender, order, bidder or reviewer",
  groups: {
    being_checked: "To review",
    waiting_for_documents: "Waiting for documents",
    report_ready: "Published",
    over: "Past the deadline, or refunded",
  },
  empty: "There are no orders yet",
  emptyHint:
    "Orders from your site appear here. You can also add one yourself.",
  more: "Show more",
  onlyRecord: "Deleted: only the record is kept",
  addressNeeded:
    "Hidden after a restore: an admin must enter the address again",
  untaken: "Nobody has taken it",
  take: "Take it",
  release: "Give it up",
  mailFailing: "E-mail is not going out",
  mailFailingHint:
    "Bidders and staff may get no sign-in codes or notices. Tell whoever runs the server.",
} as const;
