import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useWords } from "@/hooks/useWords";

/** Under a list that still shows the revision before. */
export function CorrectionNotice({
  onShow,
}: {
  onShow: () => void;
}): ReactElement {
  const text = useWords().correction;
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
