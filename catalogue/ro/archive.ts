import type { Topic } from "../words";

export const archive: Topic<"archive"> = {
  fileName: "Date Bid Checker.zip",
  account: "cont.json",
  check: "verificare.json",
  findings: "constatări.json",
  report: "raport.pdf",
  files: "fișiere",
  missing: "fișiere lipsă.txt",
  missingNote:
    "Serverul nostru nu a găsit aceste fișiere, așa că ele lipsesc din arhivă:",
};
