import { MAX_ATTACHMENT_MB } from "@bidcheck/contract";

export const attaching = {
  title: "Files",
  drop: {
    bid: "Drop the bid here",
    tender: "Drop the tender documents here",
  },
  chooseFiles: "Choose files",
  chooseFolder: "Choose a folder",
  seenAtOnce: "What you attach is shown to {email} at once.",
  dismiss: "Dismiss {name}",
  role: "Role of {name}",
  download: "Download {name}",
  removeNamed: "Remove {name}",
  remove: "Remove file",
  removeHint:
    "It goes for good, from the bidder's app too. Its quotes are taken out of the report and the draft.",
  citedBy:
    "Published findings that cite it: {numbers}. Read them again afterwards.",
  opened: "The bidder has already opened it.",
  notOpened: "The bidder is not known to have opened it.",
  refusals: {
    too_many_bytes: `This file is larger than ${MAX_ATTACHMENT_MB} MB.`,
    no_document:
      "This is a signature with no document inside. Attach the document itself.",
    archive:
      "This is an archive, or holds one. Unpack it and drop the folder here.",
    encrypted:
      "This file is encrypted or locked with a password. Attach a copy that opens freely.",
    too_many_layers:
      "This file is signed in too many layers. Attach the document inside.",
    too_many_parts:
      "This signed file has too many parts. Attach the document inside.",
  },
} as const;
