import { PDF_TYPE, type UploadedDocument } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Image } from "react-native";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { useWords } from "@/hooks/useWords";

/** What is shown of an envelope is the document inside. */
const ENVELOPE = /(\.p7[sm])+$/i;

interface Props {
  file: UploadedDocument;
  uri: string;
}

export function FileView({ file, uri }: Props): ReactElement {
  const text = useWords().upload;
  const { fileName, mimeType } = file;
  if (mimeType.startsWith("image/")) {
    return (
      <Image
        accessibilityLabel={fileName}
        source={{ uri }}
        resizeMode="contain"
        style={{ flex: 1, margin: 16 }}
      />
    );
  }
  if (mimeType === PDF_TYPE && navigator.pdfViewerEnabled) {
    return <iframe title={fileName} src={uri} style={{ flex: 1, border: 0 }} />;
  }
  const link = { href: uri, download: fileName.replace(ENVELOPE, "") };
  return (
    <EmptyState
      icon="download"
      tone="progress"
      title={text.noViewer}
      message={text.noViewerHint}
    >
      <Button
        label={text.download}
        onPress={() => Object.assign(document.createElement("a"), link).click()}
      />
    </EmptyState>
  );
}
