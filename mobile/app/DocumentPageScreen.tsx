import type { ReactElement } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import {
  citationOf,
  DocumentPages,
} from "@/components/document-page/DocumentPages";
import { PageSkeleton } from "@/components/document-page/PageSkeleton";
import { NoFinding } from "@/components/finding/NoFinding";
import type { ScreenProps } from "@/constants/routes";
import { useFinding } from "@/hooks/queries/useReport";
import { useWords } from "@/hooks/useWords";

export function DocumentPageScreen({
  route,
}: ScreenProps<"DocumentPage">): ReactElement {
  const text = useWords().finding;
  const { checkId } = route.params;
  const { query, finding } = useFinding(route.params);
  if (!finding) {
    return (
      <NoFinding
        title={text.pageTitle}
        finding={route.params.finding}
        query={query}
        skeleton={<PageSkeleton />}
      />
    );
  }
  if (!finding.evidence?.pageCount) {
    return (
      <Screen title={text.pageTitle}>
        <EmptyState icon="slash" title={text.noPages} />
      </Screen>
    );
  }
  return (
    <DocumentPages
      key={citationOf(finding)}
      checkId={checkId}
      finding={finding}
      evidence={finding.evidence}
    />
  );
}
