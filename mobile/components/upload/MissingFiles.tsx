import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { useOutbox } from "@/hooks/useOutbox";
import { useWords } from "@/hooks/useWords";
import { dismissMissing } from "@/services/uploads/outbox";
import { whyNotAdded } from "@/services/uploads/refusal";

export function MissingFiles({
  requestId,
}: {
  requestId: string;
}): ReactElement {
  const words = useWords();
  const text = words.upload;
  const { missing = [] } = useOutbox(requestId) ?? {};
  return (
    <>
      {missing.map((file) => (
        <Banner
          key={file.id}
          announce
          tone="accent"
          icon="alert-circle"
          title={
            file.reason
              ? text.notAdded({ name: file.name })
              : text.lost({ name: file.name })
          }
          message={file.reason ? whyNotAdded(words, file) : text.lostHint}
          action={{
            label: text.dismiss,
            onPress: () => dismissMissing(requestId, file),
          }}
        />
      ))}
    </>
  );
}
