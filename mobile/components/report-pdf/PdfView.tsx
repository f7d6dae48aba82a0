import type { ReactElement } from "react";
import { LocalFileView } from "@/components/common/LocalFileView";
import { strings } from "@/constants/strings";
import type { SavedFile } from "@/services/savedFiles/types";

export function PdfView({ pdf }: { pdf: SavedFile }): ReactElement {
  return (
    <LocalFileView
      // A fresh copy has the address of the one before.
      key={pdf.savedAt}
      label={strings.reportPdf.title}
      uri={pdf.uri}
    />
  );
}
