import { hasExcerpt } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { Text } from "@/components/common/Text";
import { DocumentPages } from "@/components/document-page/DocumentPages";
import { PageSkeleton } from "@/components/document-page/PageSkeleton";
import { ExcerptView } from "@/components/excerpt/ExcerptView";
import { NoFinding } from "@/components/finding/NoFinding";
import type { ScreenProps } from "@/constants/routes";
import { useFinding } from "@/hooks/queries/useReport";
import { useWords } from "@/hooks/useWords";
import { placeOf } from "@/services/reports/place";
import { inReadingOrder, viewerKey } from "@/utils/citations";

export function DocumentPageScreen({
  route,
}: ScreenProps<"DocumentPage">): ReactElement {
  const words = useWords();
  const text = words.finding;
  const { checkId, reference } = route.params;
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

  const cited = inReadingOrder(finding).find(
    (one) => one.reference?.toString() === reference,
  );
  const evidence = cited?.citation.evidence ?? null;
  if (cited && evidence?.pageCount) {
    return (
      <DocumentPages
        key={viewerKey(cited)}
        title={text.pageTitle}
        checkId={checkId}
        citation={cited.citation}
        evidence={evidence}
      />
    );
  }
  if (cited && hasExcerpt(evidence)) {
    const excerpt = <ExcerptView checkId={checkId} cited={cited} />;
    return (
      <Screen
        title={words.excerpt.title}
        subtitle={cited.citation.documentName}
      >
        {evidence?.cell ? (
          <>
            <Text variant="label" className="-mb-2 px-1">
              {placeOf(words, cited.citation)}
            </Text>
            {excerpt}
          </>
        ) : (
          <Card>{excerpt}</Card>
        )}
      </Screen>
    );
  }
  return (
    <Screen title={text.pageTitle}>
      <EmptyState
        icon="slash"
        title={
          cited?.citation.fileRemoved ? words.terms.removedFile : text.noPages
        }
      />
    </Screen>
  );
}
