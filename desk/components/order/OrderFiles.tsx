import { documentRoleSchema, type UploadedDocument } from "@bidcheck/contract";
import type { ProviderCheckDetail } from "@bidcheck/contract/desk/checks";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { Section } from "@/components/common/Section";
import { useWords } from "@/hooks/useWords";
import { unattached } from "@/services/attachments";
import { FileDrop } from "./FileDrop";
import { FileRow } from "./FileRow";
import { RemoveFileDialog } from "./RemoveFileDialog";
import { UnattachedRow } from "./UnattachedRow";

export function OrderFiles({
  check,
}: {
  check: ProviderCheckDetail;
}): ReactElement {
  const { attaching } = useWords();
  const [removing, setRemoving] = useState<UploadedDocument>();
  const coming = useStore(unattached).filter(
    ({ checkId }) => checkId === check.id,
  );
  return (
    <Section title={attaching.title}>
      {check.email && check.status !== "refunded" && (
        <>
          <div className="flex gap-3">
            {documentRoleSchema.options.map((role) => (
              <FileDrop key={role} checkId={check.id} role={role} />
            ))}
          </div>
          <p className="text-xs text-muted">
            {attaching.seenAtOnce({ email: check.email })}
          </p>
        </>
      )}
      <ul className="divide-y empty:hidden">
        {coming.map((entry) => (
          <UnattachedRow key={entry.key} entry={entry} />
        ))}
        {check.documents.map((file) => (
          <FileRow
            key={file.id}
            file={file}
            onRemove={() => setRemoving(file)}
          />
        ))}
      </ul>
      {removing && (
        <RemoveFileDialog
          file={removing}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Section>
  );
}
