import type { ReactElement } from "react";
import { describeError } from "@/api/errors";
import { Notice } from "@/components/common/Notice";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { FileSaving } from "@/hooks/useFileSaving";
import { useWords } from "@/hooks/useWords";
import { formatSize } from "@/utils/formatSize";

interface Props {
  saving: FileSaving;
  sizeBytes: number;
}

export function SavingNotice({
  saving: { bytes, error, cancel },
  sizeBytes,
}: Props): ReactElement | null {
  const words = useWords();
  const { upload: text, common } = words;
  useAnnouncement(error ? text.notDownloaded : undefined);
  if (error) {
    return (
      <Notice
        icon="alert-triangle"
        tone="waiting"
        title={text.notDownloaded}
        message={describeError(words, error)}
      />
    );
  }
  if (bytes === undefined) return null;
  return (
    <Notice
      icon="download"
      tone="progress"
      title={text.downloading}
      message={text.percentOf({
        percent: Math.floor((100 * bytes) / sizeBytes),
        size: formatSize(words, sizeBytes),
      })}
      action={{ label: common.cancel, onPress: cancel }}
    />
  );
}
