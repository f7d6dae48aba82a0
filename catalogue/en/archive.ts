/** The names of the export and of what it holds. */
export const archive = {
  fileName: "Bid Checker data.zip",
  account: "account.json",
  check: "check.json",
  findings: "findings.json",
  report: "report.pdf",
  files: "files",
  missing: "missing files.txt",
  missingNote:
    "Our server could not find these files, so they are not in this archive:",
} as const;
