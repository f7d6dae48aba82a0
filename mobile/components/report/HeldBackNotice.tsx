import type { Finding } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useWords } from "@/hooks/useWords";
import type { ItemKey } from "@/services/reports/listItems";

interface Props {
  corrected: boolean;
  held: readonly ItemKey[];
  /** What the list would show if it were not held. */
  latest: Finding[];
  onShow: () => void;
}

/** Under a held list: the correction, or else the findings that Hide fixed would no longer hide. */
export function HeldBackNotice({
  corrected,
  held,
  latest,
  onShow,
}: Props): ReactElement | null {
  const { correction, report, common } = useWords();
  useAnnouncement(corrected ? correction.arrived : undefined);
  const listed = new Set(held);
  const count = latest.filter(({ number }) => !listed.has(number)).length;
  if (!corrected && count === 0) return null;
  return (
    <Notice
      tone="progress"
      icon={corrected ? "edit-2" : "rotate-ccw"}
      title={corrected ? correction.arrived : report.reopened({ count })}
      action={{ label: common.show, onPress: onShow }}
    />
  );
}
