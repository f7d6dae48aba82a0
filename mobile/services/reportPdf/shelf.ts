import { PDF_TYPE } from "@bidcheck/contract";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { authorized } from "@/api/authorized";
import { callPublic, nothing, serverUrl } from "@/api/client";
import { ApiError, errorFromAnswer } from "@/api/errors";
import { isWholePdf, PDF_EDGE_BYTES } from "@/utils/pdfFile";
import { uniqueName } from "@/utils/uniqueName";
import type { PdfShelf, SavedPdf } from "./types";

// Looked up each time, because the app's folder moves with an update.
const reports = (): Directory => new Directory(Paths.document, "reports");
const folderOf = (checkId: string): Directory =>
  new Directory(reports(), checkId);

function describe(file: File): SavedPdf {
  return { uri: file.uri, name: file.name, savedAt: file.lastModified ?? 0 };
}

function holdsWholePdf(file: File): boolean {
  const handle = file.open();
  try {
    const head = handle.readBytes(PDF_EDGE_BYTES);
    handle.offset = Math.max(0, file.size - PDF_EDGE_BYTES);
    return isWholePdf(head, handle.readBytes(PDF_EDGE_BYTES));
  } finally {
    handle.close();
  }
}

function transfer(path: string, file: File): Promise<void> {
  return authorized(async (headers) => {
    try {
      await File.downloadFileAsync(serverUrl(path), file, { headers });
    } catch (error) {
      // The library drops a refusal's body, and gives its status only in the error's text.
      const status = Number(/has status (\d+)/.exec(String(error))?.[1]);
      if (status === 401) throw new ApiError("unauthorized");
      if (status < 500) await callPublic(path, nothing, { headers });
      throw errorFromAnswer(status, "");
    }
  });
}

function savedFiles(checkId: string): File[] {
  const folder = folderOf(checkId);
  return (folder.exists ? folder.list() : []).filter(
    (entry): entry is File =>
      entry instanceof File && entry.name.endsWith(".pdf"),
  );
}

export const shelf: PdfShelf = {
  async find(checkId) {
    const [file] = savedFiles(checkId);
    return file ? describe(file) : null;
  },

  async download(checkId, path, name) {
    // In the check's own folder: once that is removed, a download under way has nowhere to land.
    const folder = folderOf(checkId);
    folder.create({ intermediates: true, idempotent: true });
    const incoming = new File(folder, uniqueName());
    try {
      await transfer(path, incoming);
      if (!holdsWholePdf(incoming)) throw new ApiError("unreachable");
    } catch (error) {
      if (incoming.exists) incoming.delete();
      throw error;
    }
    for (const older of savedFiles(checkId)) older.delete();
    incoming.moveSync(new File(folder, name));
    return describe(incoming);
  },

  share: ({ uri }) =>
    shareAsync(uri, { mimeType: PDF_TYPE, UTI: "com.adobe.pdf" }),

  async remove(which) {
    const root = reports();
    for (const folder of root.exists ? root.list() : []) {
      if (which(folder.name)) folder.delete();
    }
  },
};
