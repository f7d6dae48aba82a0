import type { UploadedDocument } from "@bidcheck/contract";
import { useNavigation } from "@react-navigation/native";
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
import { cachedDetail } from "@/services/checkQueries";
import { formatDate } from "@/utils/dates";
import { formatSize } from "@/utils/formatSize";
import { effectOfDeleting } from "@/utils/requestFiles";
import { FileRow } from "./FileRow";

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
  const text = strings.checks;
  const navigation = useNavigation();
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

  const effect = chosen && effectOfDeleting(cachedDetail(checkId), chosen);

  if (documents.length === 0) return null;
  return (
    <>
      <Group title={title}>
        {documents.map((document) => {
          const { id, fileName, sizeBytes, deleteAfter, problem } = document;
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
              tone={problem ? "accent" : undefined}
              onOpen={() =>
                navigation.navigate("SentFile", { checkId, documentId: id })
              }
              action={
                <IconButton
                  icon="trash-2"
                  variant="bare"
                  label={text.deleteNamed(fileName)}
                  onPress={() => ask(document)}
                />
              }
            >
              {problem && (
                <Text variant="small" tone="accent">
                  {strings.upload.problems[problem]}
                </Text>
              )}
            </FileRow>
          );
        })}
      </Group>
      {chosen && (
        <Sheet visible={asking} title={text.deleteFileTitle} onClose={close}>
          <Text variant="label">{chosen.fileName}</Text>
          {effect && (
            <Banner
              tone="waiting"
              icon="alert-triangle"
              title={text.deleteFileEffect[effect]}
            />
          )}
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
