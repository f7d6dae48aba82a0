import type { UploadedDocument } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { useWords } from "@/hooks/useWords";
import { cachedDetail } from "@/services/checks/queries";
import { deleteFile } from "@/services/deletion";
import { effectOfDeleting } from "@/utils/requestFiles";

interface Props {
  visible: boolean;
  checkId: string;
  file: UploadedDocument;
  onClose: () => void;
}

/** Closes as the deletion leaves: from then on "Keep file" would be a false promise. */
export function DeleteFileSheet({
  visible,
  checkId,
  file,
  onClose,
}: Props): ReactElement {
  const text = useWords().checks;
  const effect = effectOfDeleting(cachedDetail(checkId), file);
  return (
    <Sheet visible={visible} title={text.deleteFileTitle} onClose={onClose}>
      <Text variant="label">{file.fileName}</Text>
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
      <Button
        label={text.deleteFile}
        onPress={() => {
          onClose();
          void deleteFile(checkId, file.id);
        }}
      />
      <Button variant="secondary" label={text.keepFile} onPress={onClose} />
    </Sheet>
  );
}
