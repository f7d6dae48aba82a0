import { type Check, isOver } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Chip } from "@/components/common/Chip";
import { useNow } from "@/hooks/useNow";
import { useOpenRejections } from "@/hooks/useReportProgress";
import { useWords } from "@/hooks/useWords";

export function OpenRisks({ check }: { check: Check }): ReactElement {
  const { openRisks, noOpenRisks } = useWords().checks;
  const open = useOpenRejections(check);
  const over = isOver(check, useNow());
  return open > 0 ? (
    <Chip
      tone={over ? "neutral" : "accent"}
      icon="alert-octagon"
      label={openRisks({ count: open })}
    />
  ) : (
    <Chip label={noOpenRisks} />
  );
}
