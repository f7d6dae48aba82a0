import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { useWords } from "@/hooks/useWords";

export function OfflineBanner(): ReactElement {
  const words = useWords();
  return (
    <Banner
      announce
      icon="wifi-off"
      title={words.common.noConnection}
      message={words.signIn.offlineHint}
    />
  );
}
