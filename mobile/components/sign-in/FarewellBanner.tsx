import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { strings } from "@/constants/strings";
import type { Farewell } from "@/services/session/state";

export function FarewellBanner({
  farewell,
}: {
  farewell: Farewell;
}): ReactElement {
  const text = strings.signIn;
  return farewell.reason === "expiry" ? (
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
        farewell.receipt
          ? text.deletedSummary(farewell.receipt)
          : text.deletedUnseen
      }
    />
  );
}
