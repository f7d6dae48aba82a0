import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { ErrorNotice } from "@/components/common/Notice";
import { useDraft, useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { isUnsaved } from "@/services/draft/sync";

export function DiscardDialog({ onClose }: { onClose(): void }): ReactElement {
  const { publishing, common } = useWords();
  const { draft } = useReview();
  const atRest = useDraft((state) =>
    isUnsaved(state) ? "" : state.saved.version,
  );
  // The first saved version stays, so that what a colleague saves meanwhile is not discarded unseen.
  const [version, setVersion] = useState(atRest);
  if (!version && atRest) setVersion(atRest);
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
            isPending={!version || discarding.isPending}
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
