import type { Translation } from "../compile";
import type * as en from "../en/archive";

export const archive: Translation<typeof en.archive> = {
  fileName: "Bid Checker подаци.zip",
  account: "налог.json",
  check: "провера.json",
  findings: "налази.json",
  report: "извештај.pdf",
  files: "датотеке",
};
