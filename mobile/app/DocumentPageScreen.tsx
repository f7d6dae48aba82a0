import type { ReactElement } from "react";
import {
  citationOf,
  DocumentPages,
} from "@/components/document-page/DocumentPages";
import { PageSkeleton } from "@/components/document-page/PageSkeleton";
import { NoFinding } from "@/components/finding/NoFinding";
import type { ScreenProps } from "@/constants/routes";
import { strings } from "@/constants/strings";
import { useFinding } from "@/hooks/queries/useReport";

export function DocumentPageScreen({
  route,
}: ScreenProps<"DocumentPage">): ReactElement {
  const text = strings.finding;
  const { checkId } = route.params;
  const { query, finding } = useFinding(route.params);
  if (!finding?.evidence?.pageCount) {
    const absent = finding ? text.noPages : text.missing;
    return (
      <NoFinding
        title={text.pageTitle}
        absent={absent}
        query={query}
        skeleton={<PageSkeleton />}
      />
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
