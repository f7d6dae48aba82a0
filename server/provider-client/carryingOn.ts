import type { ErrorBody } from "@bidcheck/contract";
import { ApiError } from "../infra/errors";

const TRIES_WITHOUT_PROGRESS = 3;

/** Repeats a call that ran out of time while reading scans. The server keeps what it has read. */
export async function carryingOn<T>(
  call: () => Promise<T>,
  onProgress: (progress: NonNullable<ErrorBody["progress"]>) => void,
): Promise<T> {
  let furthest = -1;
  let stalls = 0;
  for (;;) {
    try {
      return await call();
    } catch (error) {
      const progress = error instanceof ApiError && error.body.progress;
      if (!progress) throw error;
      stalls = progress.pagesRead > furthest ? 0 : stalls + 1;
      if (stalls === TRIES_WITHOUT_PROGRESS) throw error;
      furthest = Math.max(furthest, progress.pagesRead);
      onProgress(progress);
    }
  }
}
