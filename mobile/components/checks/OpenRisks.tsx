import type { Check } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Chip } from "@/components/common/Chip";
import { strings } from "@/constants/strings";
import { useOpenRejections } from "@/hooks/useReportProgress";

export function OpenRisks({ check }: { check: Check }): ReactElement {
  const { openRisks, noOpenRisks } = strings.checks;
  const open = useOpenRejections(check);
  return open > 0 ? (
    <Chip tone="accent" icon="alert-octagon" label={openRisks(open)} />
  ) : (
    <Chip label={noOpenRisks} />
  );
}
