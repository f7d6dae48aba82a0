import { postFile } from "./postFile";
import type { FilePost, PostAnswer } from "./postFileTypes";

const STALL_MS = 30_000;
/** "Sent" means handed to the system. The last bytes must still travel, and the server reads the file. */
const ANSWER_MS = 60_000;

/** Posts a file for however long it takes, and rejects once no bytes move. */
export async function postWhileMoving(post: FilePost): Promise<PostAnswer> {
  const transfer = new AbortController();
  const stop = (): void => transfer.abort();
  let timer = setTimeout(stop, STALL_MS);
  if (post.signal.aborted) stop();
  post.signal.addEventListener("abort", stop);
  try {
    return await postFile({
      ...post,
      signal: transfer.signal,
      onProgress(fraction) {
        clearTimeout(timer);
        timer = setTimeout(stop, fraction < 1 ? STALL_MS : ANSWER_MS);
        post.onProgress(fraction);
      },
    });
  } finally {
    clearTimeout(timer);
    post.signal.removeEventListener("abort", stop);
  }
}
