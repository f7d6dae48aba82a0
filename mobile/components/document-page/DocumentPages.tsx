import type { Citation, Evidence } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { hasCode } from "@/api/errors";
import { Screen } from "@/components/common/Screen";
import { usePageView } from "@/hooks/usePageView";
import { useWide } from "@/hooks/useWide";
import { useWords } from "@/hooks/useWords";
import { PageCanvas } from "./PageCanvas";
import { PageActions, PageControls, QuotePlaces } from "./PageControls";

interface Props {
  checkId: string;
  citation: Citation;
  evidence: Evidence;
}

export function DocumentPages({
  checkId,
  citation,
  evidence,
}: Props): ReactElement {
  const words = useWords();
  const view = usePageView(checkId, citation, evidence);
  const there = !hasCode(view.error, "removed");
  return (
    <Screen
      title={words.finding.pageTitle}
      subtitle={citation.documentName}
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
