import type { Report } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { Text } from "@/components/common/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useWords } from "@/hooks/useWords";
import { CorrectionNote } from "./CorrectionNote";

interface Props {
  report: Report;
  /** As the address names it. */
  finding: string;
}

/** In place of a finding that the report does not hold: one that was withdrawn, or never there. */
export function AbsentFinding({ report, finding }: Props): ReactElement {
  const words = useWords();
  const text = words.correction;
  const withdrawn = report.withdrawn.find(
    ({ number }) => String(number) === finding,
  );
  useAnnouncement(withdrawn && text.withdrawn);
  return (
    <>
      <CorrectionNote revisedAt={report.revisedAt} note={report.note} />
      {withdrawn ? (
        <EmptyState
          icon="slash"
          title={text.withdrawn}
          message={text.withdrawnHint}
        >
          <Text variant="smallStrong" className="text-center">
            {words.report.numbered(withdrawn)}
          </Text>
        </EmptyState>
      ) : (
        <EmptyState icon="slash" title={words.finding.missing} />
      )}
    </>
  );
}
