import type { ReactElement } from "react";
import { describeError, isTransient } from "@/api/errors";
import { Notice } from "@/components/common/Notice";
import type { ReportPdf } from "@/hooks/queries/useReportPdf";
import { useWords } from "@/hooks/useWords";
import { formatMoment } from "@/utils/dates";

/** Above the Share button, for as long as the copy on screen may not be the current one. */
export function PdfNotice({
  pdf,
  outdated,
  updating,
  error,
  retry,
}: ReportPdf): ReactElement | null {
  const words = useWords();
  const text = words.reportPdf;
  if (!pdf) return null;
  if (outdated) {
    return (
      <Notice
        icon="alert-triangle"
        tone="waiting"
        title={updating ? text.replacing : text.outdated}
        message={text.lags[outdated]}
        action={updating ? undefined : { label: text.update, onPress: retry }}
      />
    );
  }
  const savedAt = words.common.lastUpdated({
    when: formatMoment(words, pdf.savedAt),
  });
  if (error) {
    const title = isTransient(error)
      ? text.savedCopy
      : describeError(words, error);
    return <Notice icon="download" title={title} message={savedAt} />;
  }
  return updating ? (
    <Notice icon="refresh-cw" title={text.checking} message={savedAt} />
  ) : null;
}
