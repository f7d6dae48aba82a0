import type { Translation } from "../compile";
import type * as en from "../en/archive";

export const archive: Translation<typeof en.archive> = {
  fileName: "Date Bid Checker.zip",
  account: "cont.json",
  check: "verificare.json",
  findings: "constatări.json",
  report: "raport.pdf",
  files: "fișiere",
};
