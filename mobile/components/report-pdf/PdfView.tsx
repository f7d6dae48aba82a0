import type { ReactElement } from "react";
import { LocalFileView } from "@/components/common/LocalFileView";
import { useWords } from "@/hooks/useWords";
import type { SavedFile } from "@/services/savedFiles/types";

export function PdfView({ pdf }: { pdf: SavedFile }): ReactElement {
  const words = useWords();
  return (
    <LocalFileView
      // A fresh copy has the address of the one before.
      key={pdf.savedAt}
      label={words.reportPdf.title}
      uri={pdf.uri}
    />
  );
}
