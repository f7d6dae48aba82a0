import type { ReactElement } from "react";
import { Text } from "@/components/common/Text";
import { useUploadState } from "@/hooks/useOutbox";
import { useWords } from "@/hooks/useWords";

/** Shares a line with other text, so that the card keeps its height when it appears. */
export function UploadMark({
  checkId,
}: {
  checkId: string;
}): ReactElement | null {
  const words = useWords();
  const state = useUploadState(checkId);
  if (!state) return null;
  return (
    <Text
      variant="captionStrong"
      tone={state === "sending" ? "progress" : "waiting"}
      className="max-w-full"
    >
      {words.checks.uploadState[state]}
    </Text>
  );
}
