import type { Topic } from "../words";

export const archive: Topic<"archive"> = {
  fileName: "Bid Checker подаци.zip",
  account: "налог.json",
  check: "провера.json",
  findings: "налази.json",
  report: "извештај.pdf",
  files: "датотеке",
  missing: "датотеке које недостају.txt",
  missingNote: "Наш сервер није пронашао ове датотеке, па их нема у архиви:",
};
