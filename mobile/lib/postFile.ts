import { File, UploadType } from "expo-file-system";
import type { FilePost, PostAnswer } from "./postFileTypes";

/** The global fetch takes no file from disk and reports no progress. */
export async function postFile({
  url,
  uri,
  headers,
  fields,
  onProgress,
  signal,
}: FilePost): Promise<PostAnswer> {
  const {
    status,
    body,
    headers: received,
  } = await new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    parameters: fields,
    headers,
    // A background session waits for days in silence when the server cannot be reached.
    sessionType: "foreground",
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(bytesSent / totalBytes),
    signal,
  });
  return { status, body, hasHeader: (name) => new Headers(received).has(name) };
}
