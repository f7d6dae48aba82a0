import { Directory, File, Paths } from "expo-file-system";
import { entriesOf, moveIntoStore } from "./fileStore";
import { placeOfOldPage, sourceOfOldPdf } from "./oldNames";

// Where release 1.0 kept its files.
const pages = (): Directory => new Directory(Paths.document, "pages");
const reports = (): Directory => new Directory(Paths.document, "reports");

/** Any other name is of a download that was cut short. */
const filesIn = (folder: Directory, extension: string): File[] =>
  entriesOf(folder).filter(
    (entry): entry is File =>
      entry instanceof File && entry.name.endsWith(extension),
  );

export async function removeOldFiles(): Promise<void> {
  for (const folder of [pages(), reports()]) {
    if (folder.exists) folder.delete();
  }
}

export async function moveOldFiles(): Promise<void> {
  for (const page of filesIn(pages(), ".jpg")) {
    moveIntoStore(page, ...placeOfOldPage(page.name));
  }
  for (const { name: checkId } of entriesOf(reports())) {
    const source = sourceOfOldPdf(checkId);
    const [pdf] = filesIn(new Directory(reports(), checkId), ".pdf");
    if (source && pdf) moveIntoStore(pdf, source, pdf.name);
  }
  await removeOldFiles();
}
