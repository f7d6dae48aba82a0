import { hasExcerpt, isMarkedByReviewer } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ExcerptView } from "@/components/excerpt/ExcerptView";
import { useRemoval } from "@/hooks/queries/useDocumentPart";
import { useWords } from "@/hooks/useWords";
import type { Cited } from "@/utils/citations";
import { QuotePreview } from "./QuotePreview";
import { Verdicts } from "./Verdicts";

interface Props {
  checkId: string;
  cited: Cited;
  /** Left out where the page stands beside the finding. */
  onOpen?: () => void;
}

/** A finding that cites one place has the room to show it, under the recommendation. */
export function EvidenceCard({
  checkId,
  cited,
  onOpen,
}: Props): ReactElement | null {
  const text = useWords().finding;
  const { citation } = cited;
  const { evidence, quote, page } = citation;
  const removal = useRemoval(checkId, evidence?.documentId ?? "");
  const open = removal ? undefined : onOpen;
  const hasPages = open && evidence && evidence.pageCount > 0;
  const hasText = open && hasExcerpt(evidence);
  const verdicts = <Verdicts citation={citation} removal={removal} />;
  if (!hasPages && !hasText) {
    const says = quote || removal || isMarkedByReviewer(citation);
    return says ? <View className="gap-3">{verdicts}</View> : null;
  }

  return (
    <Card className="gap-3">
      {verdicts}
      {hasText && <ExcerptView checkId={checkId} cited={cited} />}
      {hasPages && evidence.boxes.length > 0 && (
        <QuotePreview
          checkId={checkId}
          citation={citation}
          evidence={evidence}
          onOpen={open}
        />
      )}
      {hasPages && (
        <Button
          variant="secondary"
          icon="maximize-2"
          label={page === null ? text.seeDocument : text.seeOnPage}
          onPress={open}
        />
      )}
    </Card>
  );
}
