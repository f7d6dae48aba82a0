import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { strings } from "@/constants/strings";
import { useOutbox } from "@/hooks/useOutbox";
import { dismissMissing } from "@/services/uploads/outbox";
import { whyNotAdded } from "@/services/uploads/refusal";

export function MissingFiles({
  requestId,
}: {
  requestId: string;
}): ReactElement {
  const text = strings.upload;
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
          message={file.reason ? whyNotAdded(file) : text.lostHint}
          action={{
            label: text.dismiss,
            onPress: () => dismissMissing(requestId, file),
          }}
        />
      ))}
    </>
  );
}
