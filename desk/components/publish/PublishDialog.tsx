import { type DraftFinding, gapOf } from "@bidcheck/contract/desk/drafts";
import { Send } from "lucide-react";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { describeError, isRefusal, isTransient } from "@/api/errors";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { ErrorNotice, Notice } from "@/components/common/Notice";
import { Loading, QueryState } from "@/components/common/QueryState";
import { usePublishing } from "@/hooks/queries/usePublishing";
import { useCitationPlaces } from "@/hooks/useCitationPlaces";
import {
  useDraft,
  useFindings,
  useIsCorrection,
  useReview,
} from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { isUnsaved } from "@/services/draft/sync";
import { withRemarks } from "@/utils/findingLabels";
import { PreviewFacts } from "./PreviewFacts";
import { Remarks } from "./Remarks";

export function PublishDialog({ onClose }: { onClose(): void }): ReactElement {
  const words = useWords();
  const { publishing, saving, verdicts } = words;
  const { check, draft } = useReview();
  const { open } = useCitationPlaces();
  const findings = useFindings();
  const unsaved = useDraft(isUnsaved);
  const failure = useDraft((state) => state.failure);
  const news = useDraft((state) => state.news);
  const unfinished = findings.filter(({ finding }) => gapOf(finding));
  const isWaiting = check.status === "waiting_for_documents";
  const isReady = !unsaved && !isWaiting && unfinished.length === 0;
  const { preview, publish, start } = usePublishing(isReady);
  const problems =
    isRefusal(preview.error, "quote_mismatch") && preview.error.body.problems;
  const showsPreview = !isWaiting && unfinished.length === 0 && !problems;
  const label = useIsCorrection() ? publishing.correct : publishing.publish;

  // Also where the answer was lost, or someone else was faster. The draft then says which.
  useEffect(
    () =>
      draft.store.subscribe(
        ({ saved }, before) =>
          saved.revision !== before.saved.revision && onClose(),
      ),
    [draft, onClose],
  );

  function onOpen(finding: DraftFinding): void {
    onClose();
    open(finding);
  }

  function body(): ReactNode {
    if (unfinished.length > 0)
      return (
        <Remarks
          title={publishing.unfinished}
          rows={unfinished}
          onOpen={onOpen}
        />
      );
    if (problems)
      return (
        <Remarks
          title={publishing.mismatched}
          rows={withRemarks(words, findings, problems, verdicts.problems)}
          onOpen={onOpen}
        />
      );
    if (isWaiting)
      return (
        <Notice tone="waiting" title={publishing.stillWaiting}>
          <Button
            variant="small"
            label={publishing.stopWaiting}
            isPending={start.isPending}
            onPress={() => start.mutate()}
          />
          <ErrorNotice error={start.error} />
        </Notice>
      );
    if (unsaved)
      return failure ? (
        <ErrorNotice error={failure} />
      ) : (
        <Loading label={saving.underWay} />
      );
    if (preview.isPending) return <Loading label={publishing.preparing} />;
    return (
      <QueryState query={preview}>
        {(data) => <PreviewFacts preview={data} onOpen={onOpen} />}
      </QueryState>
    );
  }

  return (
    <Dialog
      large={showsPreview}
      title={publishing.title}
      onClose={onClose}
      actions={
        <>
          {showsPreview && (
            <p className="mr-auto text-muted">
              {publishing.goesTo({ email: check.email ?? "—" })}
            </p>
          )}
          <Button
            variant="secondary"
            label={publishing.back}
            onPress={onClose}
          />
          {showsPreview && (
            <Button
              icon={Send}
              label={label}
              isDisabled={!isReady || !preview.isSuccess}
              isPending={publish.isPending}
              onPress={() => publish.mutate(undefined, { onSuccess: onClose })}
            />
          )}
        </>
      }
    >
      {news && news !== "published" && (
        <Notice tone="progress" title={saving.news[news]} />
      )}
      {body()}
      {publish.error && (
        <Notice
          tone="accent"
          title={
            isTransient(publish.error)
              ? publishing.notConfirmed
              : describeError(words, publish.error)
          }
        />
      )}
    </Dialog>
  );
}
