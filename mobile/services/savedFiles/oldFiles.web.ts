import { clear, createStore, del, entries } from "idb-keyval";
import { type FileRecord, putRecord } from "./fileStore.web";
import { placeOfOldPage, sourceOfOldPdf } from "./oldNames";

type OldPdf = FileRecord & { name: string };

// Where release 1.0 kept its files.
const pages = createStore("pages", "pictures");
const reports = createStore("reports", "pdf");

export async function removeOldFiles(): Promise<void> {
  await Promise.all([clear(pages), clear(reports)]);
}

/** Each file is removed once it is copied, so that the move needs room for only one. */
export async function moveOldFiles(): Promise<void> {
  for (const [oldName, bytes] of await entries<string, ArrayBuffer>(pages)) {
    const record = { bytes: new Uint8Array(bytes), savedAt: Date.now() };
    await putRecord(...placeOfOldPage(oldName), record);
    await del(oldName, pages);
  }
  for (const [checkId, pdf] of await entries<string, OldPdf>(reports)) {
    const { name, ...record } = pdf;
    const source = sourceOfOldPdf(checkId);
    if (source) await putRecord(source, name, record);
    await del(checkId, reports);
  }
}
