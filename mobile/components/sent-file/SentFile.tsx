import type {
  CheckDetail,
  Evidence,
  UploadedDocument,
} from "@bidcheck/contract";
import { type ReactElement, useMemo } from "react";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { DocumentPages } from "@/components/document-page/DocumentPages";
import { CLIENT } from "@/constants/client";
import { useFileSaving } from "@/hooks/useFileSaving";
import { useWords } from "@/hooks/useWords";
import { FileView } from "./FileView";
import { SavingNotice } from "./SavingNotice";

const NOTHING_MARKED: Omit<Evidence, "documentId" | "pageCount"> = {
  verified: false,
  boxes: [],
  nextPageBoxes: [],
  sheet: null,
  cell: null,
};

interface Props {
  check: CheckDetail;
  file: UploadedDocument;
}

export function SentFile({ check, file }: Props): ReactElement {
  const text = useWords().upload;
  const { id: documentId, fileName, pageCount } = file;
  const saving = useFileSaving(check.id, file);
  const evidence = useMemo(
    () => ({ ...NOTHING_MARKED, documentId, pageCount }),
    [documentId, pageCount],
  );
  const frame = {
    title: text.sentFile,
    action: (
      <IconButton
        icon={CLIENT === "web" ? "download" : "share"}
        label={text.save[CLIENT]}
        disabled={saving.bytes !== undefined}
        onPress={saving.start}
      />
    ),
    notice: <SavingNotice saving={saving} sizeBytes={file.sizeBytes} />,
  };
  // The device keeps no page pictures of a refunded check.
  return pageCount > 0 && check.status !== "refunded" ? (
    <DocumentPages
      {...frame}
      checkId={check.id}
      citation={{ documentName: fileName, page: 1, quote: null, evidence }}
      evidence={evidence}
    />
  ) : (
    <Screen {...frame} subtitle={fileName} scroll={false}>
      <FileView checkId={check.id} file={file} saving={saving} />
    </Screen>
  );
}
