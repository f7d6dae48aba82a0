import type { Category } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { useReportView } from "@/hooks/useReportView";
import { useWords } from "@/hooks/useWords";
import { setFilter } from "@/services/reports/view";
import { CATEGORY_LOOKS } from "./categoryLooks";

interface Props {
  checkId: string;
  category: Category;
  /** The tab has findings, and the filter hides them all. */
  filtered: boolean;
}

export function NoFindings({
  checkId,
  category,
  filtered,
}: Props): ReactElement {
  const text = useWords().report;
  const { search, hideFixed } = useReportView(checkId);
  if (!filtered) {
    const { empty, emptyHint } = text.categories[category];
    const { icon } = CATEGORY_LOOKS[category];
    return <EmptyState icon={icon} title={empty} message={emptyHint} />;
  }
  const searching = search.trim() !== "";
  return (
    <EmptyState
      icon={searching ? "search" : "check"}
      tone={searching ? "neutral" : "done"}
      title={searching ? text.noMatches : text.allHidden}
      message={searching ? text.noMatchesHint : undefined}
    >
      {searching && (
        <Button
          variant="secondary"
          label={text.clearSearch}
          onPress={() => setFilter(checkId, { search: "" })}
        />
      )}
      {hideFixed && (
        <Button
          variant="secondary"
          label={text.showFixed}
          onPress={() => setFilter(checkId, { hideFixed: false })}
        />
      )}
    </EmptyState>
  );
}
