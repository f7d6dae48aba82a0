import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { strings } from "@/constants/strings";
import type { Outbox } from "@/services/uploads/outbox";

export function OutboxNotices({ outbox }: { outbox: Outbox }): ReactElement {
  const text = strings.upload;
  const problem = {
    announce: true,
    tone: "accent",
    icon: "alert-circle",
  } as const;
  return (
    <>
      {outbox.transfer && (
        <Banner announce tone="progress" icon="upload" title={text.sending} />
      )}
      {outbox.failure && (
        <Banner {...problem} title={text.failed} message={outbox.failure} />
      )}
      {outbox.notAdded.map(({ id, name, reason }) => (
        <Banner
          key={id}
          {...problem}
          title={text.notAdded(name)}
          message={reason}
        />
      ))}
    </>
  );
}
