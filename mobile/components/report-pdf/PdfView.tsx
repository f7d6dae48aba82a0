import type { ReactElement } from "react";
import { WebView } from "react-native-webview";
import { strings } from "@/constants/strings";
import { colors } from "@/constants/theme";
import type { SavedFile } from "@/services/savedFiles/types";

export function PdfView({ pdf }: { pdf: SavedFile }): ReactElement {
  return (
    <WebView
      // A fresh copy has the address of the one before.
      key={pdf.savedAt}
      aria-label={strings.reportPdf.title}
      source={{ uri: pdf.uri }}
      // Local files are not allowed by default. Any other link in the PDF goes to the browser.
      originWhitelist={["file://*"]}
      allowsLinkPreview={false}
      incognito
      style={{ backgroundColor: colors.canvas }}
    />
  );
}
