export const correction = {
  corrected: "Corrected by the reviewer on {when}",
  arrived: "The reviewer has corrected this report",
  correctedAgain: "There is a newer correction",
  readAll: "Read the whole note",
  readLess: "Show less",
  withdrawn: "Withdrawn by the reviewer",
  withdrawnHint: "It no longer applies. Stop any work on it.",
  withdrawnCount: {
    one: "{count} finding withdrawn",
    other: "{count} findings withdrawn",
  },
  changedHint: "The reviewer changed this finding after publishing the report.",
  justChanged: "Changed since you opened it",
  readChange: "Read it",
  readFirst: "Read the change first",
  wasUnder: "It was under “{tab}” before.",
  movedTo: "Moved to “{tab}”",
  before: "Before the change",
  noLongerCited: "No longer cited",
  newHint: "The reviewer added this finding after publishing the report.",
  ticksDropped: {
    one: "Your tick was not kept, because the reviewer changed or withdrew that finding.",
    other:
      "{count} of your ticks were not kept, because the reviewer changed or withdrew those findings.",
  },
} as const;
