import { removalReasonOf, type UploadedDocument } from "@bidcheck/contract";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/common/IconButton";
import { Group } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { DeleteFileSheet } from "@/components/deletion/DeleteFileSheet";
import { useDeletion } from "@/hooks/useDeletion";
import { useNow } from "@/hooks/useNow";
import { useWords } from "@/hooks/useWords";
import { formatDate } from "@/utils/dates";
import { formatSize } from "@/utils/formatSize";
import { FileRow } from "./FileRow";
import { Signatures } from "./Signatures";

interface RowProps {
  checkId: string;
  document: UploadedDocument;
  now: number;
  onDelete: () => void;
}

function DocumentRow({
  checkId,
  document,
  now,
  onDelete,
}: RowProps): ReactElement {
  const words = useWords();
  const text = words.checks;
  const navigation = useNavigation();
  const {
    id: documentId,
    fileName,
    sizeBytes,
    deleteAfter,
    problem,
  } = document;
  const phase = useDeletion({ kind: "file", checkId, documentId })?.phase;
  const removal = removalReasonOf(document, now);

  if (removal) {
    return (
      <FileRow
        icon="slash"
        name={fileName}
        hint={words.errors.removed[removal]}
      />
    );
  }
  if (phase === "sending" || phase === "unknown") {
    const { deleting, fileUnconfirmed } = words.deletion;
    const hint = phase === "sending" ? deleting : fileUnconfirmed;
    return <FileRow icon="clock" tone="waiting" name={fileName} hint={hint} />;
  }
  return (
    <FileRow
      name={fileName}
      hint={text.keptUntil({
        size: formatSize(words, sizeBytes),
        date: formatDate(words, deleteAfter),
      })}
      tone={problem ? "accent" : undefined}
      onOpen={() => navigation.navigate("SentFile", { checkId, documentId })}
      action={
        <IconButton
          icon="trash-2"
          variant="bare"
          label={text.deleteNamed({ name: fileName })}
          onPress={onDelete}
        />
      }
    >
      <Signatures signatures={document.signatures} />
      {problem && (
        <Text variant="small" tone="accent">
          {words.upload.problems[problem]}
        </Text>
      )}
    </FileRow>
  );
}

interface Props {
  title: string;
  checkId: string;
  documents: UploadedDocument[];
}

/** Files that the server holds or held, each with a way to open and to delete it. */
export function Documents({
  title,
  checkId,
  documents,
}: Props): ReactElement | null {
  const text = useWords().checks;
  const now = useNow();
  // The file stays chosen while its sheet fades out.
  const [sheet, setSheet] = useState<{ id: string; visible: boolean }>();
  const chosen = documents.find(({ id }) => id === sheet?.id);

  if (documents.length === 0) return null;
  const signed = documents.some(
    (file) => file.signatures.length > 0 && !removalReasonOf(file, now),
  );
  return (
    <>
      <Group
        title={title}
        footnote={signed ? text.certificateUnchecked : undefined}
      >
        {documents.map((file) => (
          <DocumentRow
            key={file.id}
            checkId={checkId}
            document={file}
            now={now}
            onDelete={() => setSheet({ id: file.id, visible: true })}
          />
        ))}
      </Group>
      {sheet && chosen && (
        <DeleteFileSheet
          visible={sheet.visible && !removalReasonOf(chosen, now)}
          file={chosen}
          checkId={checkId}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </>
  );
}
