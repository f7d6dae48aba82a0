import type { Topic } from "../words";

export const archive: Topic<"archive"> = {
  fileName: "Date Bid Checker.zip",
  account: "cont.json",
  check: "verificare.json",
  findings: "constatări.json",
  report: "raport.pdf",
  files: "fișiere",
};
