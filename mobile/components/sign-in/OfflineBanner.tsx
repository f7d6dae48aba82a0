import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { strings } from "@/constants/strings";

export function OfflineBanner(): ReactElement {
  return (
    <Banner
      announce
      icon="wifi-off"
      title={strings.common.noConnection}
      message={strings.signIn.offlineHint}
    />
  );
}
