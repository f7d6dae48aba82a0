import type { UploadedDocument } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { WebView } from "react-native-webview";
import { colors } from "@/constants/theme";

interface Props {
  file: UploadedDocument;
  uri: string;
}

/** The system's web view shows PDFs, pictures and office files. */
export function FileView({ file, uri }: Props): ReactElement {
  return (
    <WebView
      aria-label={file.fileName}
      source={{ uri }}
      originWhitelist={["file://*"]}
      allowsLinkPreview={false}
      incognito
      style={{ backgroundColor: colors.canvas }}
    />
  );
}
