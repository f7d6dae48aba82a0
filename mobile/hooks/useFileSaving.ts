import type { UploadedDocument } from "@bidcheck/contract";
import { useEffect, useRef, useState } from "react";
import { originalOf } from "@/services/sentFiles";

export interface FileSaving {
  /** How much has arrived, while it is being downloaded. */
  bytes?: number;
  error?: unknown;
  start(): void;
  cancel(): void;
}

/** Hands a sent file's original to the share sheet or the browser. Leaving the screen cancels it. */
export function useFileSaving(
  checkId: string,
  file: UploadedDocument,
): FileSaving {
  const [state, setState] = useState<Pick<FileSaving, "bytes" | "error">>({});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function start(): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    setState({ bytes: 0 });
    try {
      const copy = await originalOf(checkId, file, {
        signal,
        onProgress: (bytes) => setState({ bytes }),
      });
      setState({});
      await copy.handOver().finally(copy.discard);
    } catch (error) {
      if (!signal.aborted) setState({ error });
    }
  }

  return {
    ...state,
    start,
    cancel() {
      running.current?.abort();
      setState({});
    },
  };
}
