import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { strings } from "@/constants/strings";
import type { SessionEnd } from "@/services/session/state";

export function SessionEndBanner({
  ended,
}: {
  ended: SessionEnd;
}): ReactElement {
  const text = strings.signIn;
  return ended.reason === "expiry" ? (
    <Banner
      announce
      icon="lock"
      tone="progress"
      title={text.expired}
      message={text.expiredHint}
    />
  ) : (
    <Banner
      announce
      icon="check-circle"
      tone="done"
      title={text.deleted}
      message={
        ended.receipt ? text.deletedSummary(ended.receipt) : text.deletedUnseen
      }
    />
  );
}
