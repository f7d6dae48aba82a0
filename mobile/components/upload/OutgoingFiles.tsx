import type { ReactElement } from "react";
import { View } from "react-native";
import { FileRow } from "@/components/check-detail/FileRow";
import { IconButton } from "@/components/common/IconButton";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Group } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { useWords } from "@/hooks/useWords";
import { type OutgoingFile, removeFile } from "@/services/uploads/outbox";
import { formatSize } from "@/utils/formatSize";

interface Props {
  title: string;
  requestId: string;
  files: OutgoingFile[];
  sending: boolean;
}

export function OutgoingFiles({
  title,
  requestId,
  files,
  sending,
}: Props): ReactElement | null {
  const words = useWords();
  const text = words.upload;
  if (files.length === 0) return null;
  return (
    <Group title={title}>
      {files.map((file) => {
        const { id, name, progress, refusal } = file;
        const size = formatSize(words, file.sizeBytes);
        const underWay = progress !== undefined;
        return (
          <FileRow
            key={id}
            name={name}
            picture={file.isPicture ? file.uri : undefined}
            hint={
              underWay
                ? text.percentOf({ percent: Math.round(progress * 100), size })
                : size
            }
            tone={refusal ? "accent" : "progress"}
            action={
              !sending && (
                <IconButton
                  icon="x"
                  variant="bare"
                  label={text.remove({ name })}
                  onPress={() => removeFile(requestId, file)}
                />
              )
            }
          >
            {underWay && (
              <View className="pt-1">
                <ProgressBar
                  tone="progress"
                  value={progress}
                  label={text.progressOf({ name })}
                />
              </View>
            )}
            {refusal && (
              <Text variant="small" tone="accent">
                {refusal(words)}
              </Text>
            )}
          </FileRow>
        );
      })}
    </Group>
  );
}
