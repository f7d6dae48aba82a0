import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { useWords } from "@/hooks/useWords";
import { openSystemSettings } from "@/services/systemSettings";

export function BlockedBanner(): ReactElement {
  const text = useWords().notifications;
  return (
    <Banner
      icon="bell-off"
      title={text.denied}
      message={text.deniedHint}
      action={{ label: text.openSettings, onPress: openSystemSettings }}
    />
  );
}
