import type { CheckStatus } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Chip } from "@/components/common/Chip";
import type { IconName } from "@/components/common/Icon";
import type { Tone } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";

export const STATUS_LOOKS: Record<CheckStatus, { tone: Tone; icon: IconName }> =
  {
    waiting_for_documents: { tone: "waiting", icon: "upload" },
    being_checked: { tone: "progress", icon: "search" },
    report_ready: { tone: "done", icon: "check" },
    refunded: { tone: "neutral", icon: "rotate-ccw" },
  };

export function StatusChip({ status }: { status: CheckStatus }): ReactElement {
  const words = useWords();
  return <Chip label={words.checks.status[status]} {...STATUS_LOOKS[status]} />;
}
