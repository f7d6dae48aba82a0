import type { ReactElement } from "react";
import { describeError, isTransient } from "@/api/errors";
import { Notice } from "@/components/common/Notice";
import { type Query, SLOW_MS } from "@/components/common/QueryState";
import type { ReportPdf } from "@/hooks/queries/useReportPdf";
import { useLasting } from "@/hooks/useLasting";
import { useOnline } from "@/hooks/useOnline";
import { useWords } from "@/hooks/useWords";
import { formatMoment } from "@/utils/dates";

/** Above the Share button, for as long as the copy on screen may not be the current one. */
export function PdfNotice({
  pdf,
  outdated,
  updating,
  error,
  retry,
  detail,
}: ReportPdf & { detail: Query }): ReactElement | null {
  const words = useWords();
  const text = words.reportPdf;
  const cutOff = !useOnline() || detail.error !== null;
  const slow = useLasting(detail.isFetching, SLOW_MS);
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
  if (error || cutOff) {
    const refused = error && !isTransient(error);
    const title = refused ? describeError(words, error) : text.savedCopy;
    return <Notice icon="download" title={title} message={savedAt} />;
  }
  return updating || slow ? (
    <Notice icon="refresh-cw" title={text.checking} message={savedAt} />
  ) : null;
}
