import { removalReasonOf } from "@bidcheck/contract";
import type { ProviderCheckDetail } from "@bidcheck/contract/desk/checks";
import { useQuery } from "@tanstack/react-query";
import { Link, useBlocker, useParams } from "@tanstack/react-router";
import { Ban, FolderOpen } from "lucide-react";
import { type ReactElement, useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { describeError } from "@/api/errors";
import { CheckHeader } from "@/components/checks/CheckHeader";
import { BUTTON_LOOKS } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryState } from "@/components/common/QueryState";
import { UnsavedDialog } from "@/components/common/UnsavedDialog";
import { DocumentPanes } from "@/components/documents/DocumentPanes";
import { DraftPanel } from "@/components/draft/DraftPanel";
import { FilesPanel } from "@/components/files/FilesPanel";
import { queryKeys } from "@/constants/queryKeys";
import { useCheck } from "@/hooks/queries/useChecks";
import { ReviewContext } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { endOf } from "@/services/draft/sync";
import {
  forgetReviews,
  openReview,
  type Review,
  saveReviews,
} from "@/services/reviews";

const shouldBlockFn = async (): Promise<boolean> => !(await saveReviews());

function Workspace({
  review,
  check,
}: {
  review: Review;
  check: ProviderCheckDetail;
}): ReactElement {
  const words = useWords();
  const end = useStore(review.draft.store, endOf);
  const leaving = useBlocker({
    shouldBlockFn,
    withResolver: true,
    enableBeforeUnload: false,
  });
  const open = useMemo(() => {
    const files = check.documents.filter(
      (file) => !removalReasonOf(file, Date.now()),
    );
    return { ...review, check, files };
  }, [review, check]);

  useEffect(() => review.verdicts.setFiles(open.files), [review, open]);
  useEffect(() => review.watch(), [review]);

  if (end) return <EmptyState icon={Ban} title={describeError(words, end)} />;
  return (
    <ReviewContext value={open}>
      <FilesPanel />
      <DocumentPanes />
      <DraftPanel />
      {leaving.status === "blocked" && (
        <UnsavedDialog
          onStay={leaving.reset}
          onLeave={() => {
            forgetReviews();
            leaving.proceed();
          }}
        />
      )}
    </ReviewContext>
  );
}

export function ReviewScreen(): ReactElement {
  const { checkId } = useParams({ from: "/checks/$checkId" });
  const check = useCheck(checkId);
  const review = useQuery({
    queryKey: queryKeys.review(checkId),
    queryFn: () => openReview(checkId),
    staleTime: "static",
    gcTime: 0,
    structuralSharing: false,
  });
  return (
    <>
      <CheckHeader check={check.data}>
        <Link
          to="/checks/$checkId/order"
          params={{ checkId }}
          className={BUTTON_LOOKS.secondary}
        >
          <FolderOpen size={16} />
          {useWords().order.title}
        </Link>
      </CheckHeader>
      <main className="flex min-h-0 flex-1 gap-2 px-3 pb-3">
        <QueryState query={check}>
          {(loaded) => (
            <QueryState query={review}>
              {(opened) => (
                <Workspace key={checkId} review={opened} check={loaded} />
              )}
            </QueryState>
          )}
        </QueryState>
      </main>
    </>
  );
}
