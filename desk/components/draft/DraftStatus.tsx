import { CloudCheck } from "lucide-react";
import type { ReactElement } from "react";
import { describeError, isTransient } from "@/api/errors";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { Spinner } from "@/components/common/Spinner";
import { useDraft, useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { isUnsaved } from "@/services/draft/sync";

/** Whether the draft is saved, and what others have done to it. */
export function DraftStatus(): ReactElement {
  const words = useWords();
  const { saving } = words;
  const { store } = useReview().draft;
  const state = useDraft((whole) => whole);
  const { saved, failure, news, changedBy } = state;
  const unsaved = isUnsaved(state);
  const atRest = saved.stored
    ? saving.saved
    : saved.revision > 0
      ? saving.asPublished(saved)
      : saving.savesItself;
  return (
    <div className="flex flex-col gap-2 px-3 pb-2">
      {news && (
        <Notice
          tone={news === "published" ? "done" : "progress"}
          title={saving.news[news]}
        >
          {news === "draftChanged" &&
            changedBy &&
            saving.changedBy({ name: changedBy })}
          <Button
            variant="small"
            label={saving.understood}
            onPress={() => store.setState({ news: null })}
          />
        </Notice>
      )}
      {unsaved && failure ? (
        <Notice tone="accent" title={saving.notConfirmed}>
          {isTransient(failure)
            ? saving.willRetry
            : describeError(words, failure)}
        </Notice>
      ) : (
        <p className="-mt-1 flex items-center justify-center gap-1.5 text-xs text-muted">
          {unsaved ? <Spinner size={14} /> : <CloudCheck size={14} />}
          {unsaved ? saving.underWay : atRest}
        </p>
      )}
    </div>
  );
}
