import type { Citation, Evidence } from "@bidcheck/contract";
import type { ReactElement, ReactNode } from "react";
import { hasCode } from "@/api/errors";
import { Screen } from "@/components/common/Screen";
import { usePageView } from "@/hooks/usePageView";
import { useWide } from "@/hooks/useWide";
import { PageCanvas } from "./PageCanvas";
import { PageActions, PageControls, QuotePlaces } from "./PageControls";

interface Props {
  title: string;
  /** These stand beside the viewer's own. */
  action?: ReactNode;
  notice?: ReactNode;
  checkId: string;
  citation: Citation;
  evidence: Evidence;
}

export function DocumentPages({
  title,
  action,
  notice,
  checkId,
  citation,
  evidence,
}: Props): ReactElement {
  const view = usePageView(checkId, citation, evidence);
  const there = !hasCode(view.error, "removed");
  return (
    <Screen
      title={title}
      subtitle={citation.documentName}
      scroll={false}
      wide={useWide()}
      action={
        there && (
          <PageActions view={view} variant="tile">
            {action}
          </PageActions>
        )
      }
      notice={
        there && (
          <>
            <QuotePlaces view={view} />
            {notice}
          </>
        )
      }
      footer={there && <PageControls view={view} />}
    >
      <PageCanvas view={view} />
    </Screen>
  );
}
