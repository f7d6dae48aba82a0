import type { Evidence, Finding } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { hasCode } from "@/api/errors";
import { Screen } from "@/components/common/Screen";
import { usePageView } from "@/hooks/usePageView";
import { useWide } from "@/hooks/useWide";
import { useWords } from "@/hooks/useWords";
import { PageCanvas } from "./PageCanvas";
import { PageActions, PageControls, QuotePlaces } from "./PageControls";

export interface PagesProps {
  checkId: string;
  finding: Finding;
  evidence: Evidence;
}

/** The `key` of a viewer, which starts anew when the finding points elsewhere. */
export function citationOf({ number, evidence, page }: Finding): string {
  return `${number} ${evidence?.documentId} ${page}`;
}

export function DocumentPages({
  checkId,
  finding,
  evidence,
}: PagesProps): ReactElement {
  const words = useWords();
  const view = usePageView(checkId, finding, evidence);
  const there = !hasCode(view.error, "removed");
  return (
    <Screen
      title={words.finding.pageTitle}
      subtitle={finding.documentName}
      scroll={false}
      wide={useWide()}
      action={there && <PageActions view={view} variant="tile" />}
      notice={there && <QuotePlaces view={view} />}
      footer={there && <PageControls view={view} />}
    >
      <PageCanvas view={view} />
    </Screen>
  );
}
