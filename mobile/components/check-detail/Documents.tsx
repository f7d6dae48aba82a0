import type { UploadedDocument } from "@bidcheck/contract";
import { type ReactElement, useState } from "react";
import { describeError } from "@/api/errors";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Group } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { strings } from "@/constants/strings";
import { useDeleteDocument } from "@/hooks/queries/useDeleteDocument";
import { formatDate } from "@/utils/dates";
import { formatSize } from "@/utils/formatSize";
import { FileRow } from "./FileRow";

interface Props {
  title: string;
  checkId: string;
  documents: UploadedDocument[];
}

/** Files that the server holds or held, each with a way to delete it. */
export function Documents({
  title,
  checkId,
  documents,
}: Props): ReactElement | null {
  const text = strings.checks;
  const deletion = useDeleteDocument(checkId);
  // The file stays chosen while its sheet fades out.
  const [chosen, choose] = useState<UploadedDocument>();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const ask = (document: UploadedDocument): void => {
    deletion.reset();
    choose(document);
    setAsking(true);
  };

  if (documents.length === 0) return null;
  return (
    <>
      <Group title={title}>
        {documents.map((document) => {
          const { id, fileName, sizeBytes, deleteAfter } = document;
          return document.deletedAt ? (
            <FileRow
              key={id}
              icon="slash"
              name={fileName}
              hint={
                strings.errors.removed[document.removalReason ?? "retention"]
              }
            />
          ) : (
            <FileRow
              key={id}
              name={fileName}
              hint={text.keptUntil(
                formatSize(sizeBytes),
                formatDate(deleteAfter),
              )}
              action={
                <IconButton
                  icon="trash-2"
                  variant="bare"
                  label={text.deleteNamed(fileName)}
                  onPress={() => ask(document)}
                />
              }
            />
          );
        })}
      </Group>
      {chosen && (
        <Sheet visible={asking} title={text.deleteFileTitle} onClose={close}>
          <Text variant="label">{chosen.fileName}</Text>
          <Text tone="muted" className="mb-1">
            {text.deleteFileHint}
          </Text>
          {deletion.error && (
            <Banner
              announce
              tone="accent"
              icon="alert-circle"
              title={describeError(deletion.error)}
            />
          )}
          <Button
            label={text.deleteFile}
            busy={deletion.isPending}
            onPress={() => deletion.mutate(chosen.id, { onSuccess: close })}
          />
          <Button variant="secondary" label={text.keepFile} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
