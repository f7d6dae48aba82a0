import type { ReactElement } from "react";
import { DocumentPages } from "@/components/document-page/DocumentPages";
import { NoFinding } from "@/components/finding/NoFinding";
import type { ScreenProps } from "@/constants/routes";
import { strings } from "@/constants/strings";
import { useFinding } from "@/hooks/queries/useReport";

export function DocumentPageScreen({
  route,
}: ScreenProps<"DocumentPage">): ReactElement {
  const text = strings.finding;
  const { checkId, findingId } = route.params;
  const { query, finding } = useFinding(checkId, findingId);
  if (!finding?.evidence?.pageCount) {
    const absent = finding ? text.noPages : text.missing;
    return <NoFinding title={text.pageTitle} absent={absent} query={query} />;
  }
  return (
    <DocumentPages
      key={findingId}
      checkId={checkId}
      finding={finding}
      evidence={finding.evidence}
    />
  );
}
