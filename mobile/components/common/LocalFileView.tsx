import { type ReactElement, useState } from "react";
import { WebView } from "react-native-webview";
import { colors } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** A process that ends again this soon was ended by the file, and reopening it would never stop. */
const SOON_MS = 10_000;

interface Props {
  uri: string;
  label: string;
}

/** The system's web view shows PDFs, pictures and office files. It has no web version. */
export function LocalFileView({ uri, label }: Props): ReactElement {
  const words = useWords();
  const [reopenedAt, setReopenedAt] = useState(0);
  const [failure, setFailure] = useState<
    "viewerStoppedHint" | "viewerFailedHint"
  >();

  if (failure) {
    return (
      <EmptyState
        icon="alert-triangle"
        title={words.common.viewerStopped}
        message={words.common[failure]}
      >
        <Button
          variant="secondary"
          icon="refresh-cw"
          label={words.common.retry}
          onPress={() => setFailure(undefined)}
        />
      </EmptyState>
    );
  }
  return (
    <WebView
      // iOS ends the view's process when memory is short, which leaves the view blank.
      key={reopenedAt}
      onContentProcessDidTerminate={() => {
        if (Date.now() - reopenedAt < SOON_MS) setFailure("viewerStoppedHint");
        setReopenedAt(Date.now());
      }}
      onError={() => setFailure("viewerFailedHint")}
      accessibilityLabel={label}
      source={{ uri }}
      // Local files are not allowed by default. Any other link in the file goes to the browser.
      originWhitelist={["file://*"]}
      allowsLinkPreview={false}
      incognito
      style={{ backgroundColor: colors.canvas }}
    />
  );
}
