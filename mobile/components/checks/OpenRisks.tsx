import { type Check, isOver } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Chip } from "@/components/common/Chip";
import { strings } from "@/constants/strings";
import { useNow } from "@/hooks/useNow";
import { useOpenRejections } from "@/hooks/useReportProgress";

export function OpenRisks({ check }: { check: Check }): ReactElement {
  const { openRisks, noOpenRisks } = strings.checks;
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
