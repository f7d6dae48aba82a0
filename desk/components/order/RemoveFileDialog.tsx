import type { UploadedDocument } from "@bidcheck/contract";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { removeFile } from "@/api/endpoints/orders";
import { ChangeDialog } from "@/components/common/ChangeDialog";
import { Notice } from "@/components/common/Notice";
import { QueryState } from "@/components/common/QueryState";
import { queryKeys } from "@/constants/queryKeys";
import { useWords } from "@/hooks/useWords";

export function RemoveFileDialog({
  file,
  onClose,
}: {
  file: UploadedDocument;
  onClose(): void;
}): ReactElement {
  const { attaching } = useWords();
  const effect = useQuery({
    queryKey: queryKeys.document(file.id, "removal"),
    queryFn: () => removeFile(file.id, true),
    gcTime: 0,
  });
  return (
    <ChangeDialog
      action={attaching.remove}
      run={() => removeFile(file.id)}
      isDisabled={!effect.data}
      onClose={onClose}
    >
      <p className="font-semibold">{file.fileName}</p>
      <p>{attaching.removeHint}</p>
      <QueryState query={effect}>
        {({ citedBy, openedByBidder }) => (
          <>
            {citedBy.length > 0 && (
              <Notice
                tone="waiting"
                title={attaching.citedBy({ numbers: citedBy.join(", ") })}
              />
            )}
            <Notice
              tone={openedByBidder ? "waiting" : "neutral"}
              title={openedByBidder ? attaching.opened : attaching.notOpened}
            />
          </>
        )}
      </QueryState>
    </ChangeDialog>
  );
}
