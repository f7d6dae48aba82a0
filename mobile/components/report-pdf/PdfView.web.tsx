import type { ReactElement } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { useWords } from "@/hooks/useWords";
import type { SavedFile } from "@/services/savedFiles/types";

export function PdfView({ pdf }: { pdf: SavedFile }): ReactElement {
  const text = useWords().reportPdf;
  if (!navigator.pdfViewerEnabled) {
    return (
      <EmptyState
        icon="check"
        tone="done"
        title={text.noViewer}
        message={text.noViewerHint}
      />
    );
  }
  return (
    <iframe
      // A new address in the same frame would add a step to the browser's Back.
      key={pdf.uri}
      title={text.title}
      src={`${pdf.uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  );
}
