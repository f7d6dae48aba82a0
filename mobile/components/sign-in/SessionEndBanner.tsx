import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { strings } from "@/constants/strings";
import type { SessionEnd } from "@/services/session/state";
import { ExpiryBanner } from "./ExpiryBanner";

export function SessionEndBanner({
  email,
  ended,
}: {
  email: string;
  ended: SessionEnd;
}): ReactElement {
  const text = strings.signIn;
  return ended.reason === "expiry" ? (
    <ExpiryBanner email={email} unsent={ended.unsent} />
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
