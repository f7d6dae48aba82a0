import type { FilePost, PostAnswer } from "./postFileTypes";

/** Only XMLHttpRequest reports upload progress in every browser. */
export async function postFile({
  url,
  uri,
  headers,
  fields,
  onProgress,
  signal,
}: FilePost): Promise<PostAnswer> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set("file", await (await fetch(uri)).blob(), "upload");
  signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / total);
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        hasHeader: (name) => request.getResponseHeader(name) !== null,
      });
    request.onerror = reject;
    request.onabort = reject;
    signal.addEventListener("abort", () => request.abort());
    request.send(form);
  });
}
