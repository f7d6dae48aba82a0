import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { ErrorNotice } from "@/components/common/Notice";
import { useDraft, useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { isUnsaved } from "@/services/draft/sync";

export function DiscardDialog({ onClose }: { onClose(): void }): ReactElement {
  const { publishing, common } = useWords();
  const { draft } = useReview();
  const version = useDraft(({ saved }) => saved.version);
  const discarding = useMutation({
    mutationFn: () => draft.end(version, "discard"),
    onSuccess: onClose,
  });
  return (
    <Dialog
      title={publishing.discardTitle}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={common.cancel} onPress={onClose} />
          <Button
            label={publishing.discard}
            isPending={useDraft(isUnsaved) || discarding.isPending}
            onPress={() => discarding.mutate()}
          />
        </>
      }
    >
      <p>{publishing.discardHint}</p>
      <ErrorNotice error={discarding.error} />
    </Dialog>
  );
}
