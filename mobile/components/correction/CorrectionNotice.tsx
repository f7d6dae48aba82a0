import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { strings } from "@/constants/strings";
import { useAnnouncement } from "@/hooks/useAnnouncement";

/** Under a list that still shows the revision before. */
export function CorrectionNotice({
  onShow,
}: {
  onShow: () => void;
}): ReactElement {
  const text = strings.correction;
  useAnnouncement(text.arrived);
  return (
    <Notice
      tone="progress"
      icon="edit-2"
      title={text.arrived}
      action={{ label: text.show, onPress: onShow }}
    />
  );
}
